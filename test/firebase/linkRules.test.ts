import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  setDoc,
  Timestamp,
  where,
} from 'firebase/firestore';

import { setUpRulesEnvironment } from './rulesEnvironment';

const { getDatabase, seedDocument } = setUpRulesEnvironment();
const LINK = { phoneUid: 'phone', expiresAt: null };

const readDocument = (uid, path) => getDoc(doc(getDatabase(uid), path));
const listDocuments = (uid, path, ...constraints) =>
  getDocs(query(collection(getDatabase(uid), path), ...constraints));
const listPhoneLinks = (uid) => listDocuments(uid, 'links', where('phoneUid', '==', 'phone'));
const listItems = (uid, count = 50) =>
  listDocuments(uid, 'links/browser/relayedItems', limit(count));

beforeEach(async () => {
  await seedDocument('links/browser', LINK);
  await seedDocument('links/browser/relayedItems/item', { ciphertext: 'AAAA' });
});

describe('a link', () => {
  it('can be read by its browser', () => assertSucceeds(readDocument('browser', 'links/browser')));

  it('can be read by its browser before it exists', () =>
    assertSucceeds(readDocument('waiting', 'links/waiting')));

  it('can be listed by its phone', () => assertSucceeds(listPhoneLinks('phone')));

  it.each(['other', null])('cannot be read by user %s', (uid) =>
    assertFails(readDocument(uid, 'links/browser')),
  );

  it.each(['other', null])('cannot be listed by user %s', (uid) =>
    assertFails(listPhoneLinks(uid)),
  );

  it('cannot be listed without the phone filter', () =>
    assertFails(listDocuments('phone', 'links')));
});

describe('relayed items', () => {
  it('can be listed by their browser', () => assertSucceeds(listItems('browser')));

  it('can be listed until a temporary link expires', async () => {
    await seedDocument('links/browser', { ...LINK, expiresAt: new Date(Date.now() + 3_600_000) });
    await assertSucceeds(listItems('browser'));
  });

  it('cannot be listed after the link expired', async () => {
    await seedDocument('links/browser', { ...LINK, expiresAt: Timestamp.fromMillis(0) });
    await assertFails(listItems('browser'));
  });

  it.each(['phone', 'other', null])('cannot be listed by user %s', (uid) =>
    assertFails(listItems(uid)),
  );

  it('cannot be listed over the limit', () => assertFails(listItems('browser', 51)));

  it('cannot be queried across links', () =>
    assertFails(getDocs(query(collectionGroup(getDatabase('browser'), 'relayedItems'), limit(1)))));
});

describe.each(['browser', 'phone', null])('user %s', (uid) => {
  it.each([
    'links/browser',
    'links/phone',
    'links/browser/relayedItems/item',
    'links/browser/relayedItems/new',
    'linkCodes/ABCD2345',
    'linkAttempts/phone',
  ])('can neither write nor delete %s', async (path) => {
    await assertFails(setDoc(doc(getDatabase(uid), path), LINK));
    await assertFails(deleteDoc(doc(getDatabase(uid), path)));
  });

  it.each(['linkCodes', 'linkAttempts'])('cannot read %s', async (path) => {
    await assertFails(listDocuments(uid, path));
    await assertFails(readDocument(uid, `${path}/phone`));
  });
});
