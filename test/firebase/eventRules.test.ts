import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { omit } from 'es-toolkit';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDocs,
  limit,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';

import { MAX_CLASS_EVENT_COUNT } from '../../src/platform/cloud/eventDocument';
import { setUpRulesEnvironment } from './rulesEnvironment';
import { createUniqueClassKey, QUIZ_FIELDS } from './sampleEvents';

const { getDatabase } = setUpRulesEnvironment();
const EVENT = { ...QUIZ_FIELDS, authorUid: 'author', updatedAt: serverTimestamp() };

let eventsPath;

const getEventReference = (uid) => doc(getDatabase(uid), eventsPath, 'quiz');
const writeEvent = (uid, fields = {}) => setDoc(getEventReference(uid), { ...EVENT, ...fields });
const listEvents = (uid, ...constraints) =>
  getDocs(query(collection(getDatabase(uid), eventsPath), ...constraints));

beforeEach(() => {
  eventsPath = `classes/${createUniqueClassKey()}/events`;
});

describe('creating an event', () => {
  it.each([
    ['every field', { notes: 'Strony 10–12' }],
    ['null optional fields', { slot: null, subject: null, notes: null }],
    ['slot 0', { slot: 0 }],
    ['Polish text of the maximum length', { topic: 'ż'.repeat(200), notes: 'ą'.repeat(2000) }],
    ['emoji of the maximum length', { topic: '📚'.repeat(100) }],
  ])('accepts %s', (_description, fields) => assertSucceeds(writeEvent('author', fields)));

  it('refuses a signed-out user', () => assertFails(writeEvent(null)));

  it('refuses a forged authorUid', () => assertFails(writeEvent('classmate')));

  it.each(Object.keys(EVENT))('refuses an event without %s', (field) =>
    assertFails(setDoc(getEventReference('author'), omit(EVENT, [field]))),
  );

  it.each([
    ['a role field', { role: 'admin' }],
    ['a paid flag', { isPaid: true }],
    ['an unknown type', { type: 'exam' }],
    ['a date in another format', { date: '15.01.2027' }],
    ['a date with a suffix', { date: '2027-01-15T10:00' }],
    ['a date in month 13', { date: '2027-13-01' }],
    ['a numeric date', { date: 20270115 }],
    ['a text slot', { slot: '3' }],
    ['a fractional slot', { slot: 1.5 }],
    ['a negative slot', { slot: -1 }],
    ['slot 31', { slot: 31 }],
    ['a numeric subject', { subject: 5 }],
    ['a subject of 201 characters', { subject: 'a'.repeat(201) }],
    ['a null topic', { topic: null }],
    ['a blank topic', { topic: '  ' }],
    ['a topic of 201 characters', { topic: 'a'.repeat(201) }],
    ['notes that are a list', { notes: ['a'] }],
    ['notes of 2,001 characters', { notes: 'a'.repeat(2001) }],
    ['an empty author name', { authorName: '' }],
    ['an author name of 61 characters', { authorName: 'a'.repeat(61) }],
    ['a client-set timestamp', { updatedAt: Timestamp.fromMillis(0) }],
  ])('refuses %s', (_description, fields) => assertFails(writeEvent('author', fields)));

  it('refuses a class key that is not a SHA-256 hash', () =>
    assertFails(setDoc(doc(getDatabase('author'), 'classes/7b/events/quiz'), EVENT)));

  it('refuses an id of 129 characters', () =>
    assertFails(setDoc(doc(getDatabase('author'), eventsPath, 'a'.repeat(129)), EVENT)));
});

describe('a published event', () => {
  beforeEach(() => writeEvent('author'));

  it('can be edited by its author', () => assertSucceeds(writeEvent('author', { slot: 4 })));

  it('can be deleted by its author', () => assertSucceeds(deleteDoc(getEventReference('author'))));

  it('cannot be given another authorUid', () =>
    assertFails(writeEvent('author', { authorUid: 'classmate' })));

  it('cannot gain an unknown field', () => assertFails(writeEvent('author', { role: 'admin' })));

  it('cannot be edited without a new server timestamp', () =>
    assertFails(updateDoc(getEventReference('author'), { slot: 4 })));

  it('cannot be taken over by another user', () =>
    assertFails(writeEvent('classmate', { authorUid: 'classmate' })));

  it.each(['classmate', null])('cannot be edited by user %s', (uid) =>
    assertFails(writeEvent(uid, { slot: 4 })),
  );

  it.each(['classmate', null])('cannot be deleted by user %s', (uid) =>
    assertFails(deleteDoc(getEventReference(uid))),
  );
});

describe('reading', () => {
  it('lets a signed-in user with the class key list its events', () =>
    assertSucceeds(listEvents('classmate', limit(MAX_CLASS_EVENT_COUNT))));

  it('refuses a signed-out user', () => assertFails(listEvents(null, limit(1))));

  it('refuses a query without a limit', () => assertFails(listEvents('classmate')));

  it('refuses a query over the limit', () =>
    assertFails(listEvents('classmate', limit(MAX_CLASS_EVENT_COUNT + 1))));

  it('refuses listing classes', () =>
    assertFails(getDocs(query(collection(getDatabase('author'), 'classes'), limit(1)))));

  it("refuses a collection-group query, even for the user's own events", () => {
    const events = collectionGroup(getDatabase('author'), 'events');
    return assertFails(getDocs(query(events, where('authorUid', '==', 'author'), limit(1))));
  });
});

it.each(['users/author', 'classes/7b'])('refuses a write to %s', (path) =>
  assertFails(setDoc(doc(getDatabase('author'), path), { role: 'admin' })),
);
