import { VULCAN_LOGINS } from '../../../dev/journals/vulcan/testLogins';
import { installSchoolDayClock } from '../../../test/support/clock';
import { createTestPhone } from '../../../test/support/testPhone';
import { MAX_DRAFTS_JSON_LENGTH, MAX_TEXT_LENGTH } from '../../domain/messages/draft';
import { profileRemoved } from '../../store/accounts/accountsSlice';
import { selectAllDrafts, selectDrafts } from '../../store/messages/draftSelectors';

const createContent = (text) => ({ recipients: [], subject: '', text, threadRef: null });
const listTexts = (phone, profileId) =>
  selectDrafts(phone.store.getState(), profileId).map(({ content }) => content.text);

async function createFamilyPhone() {
  const phone = await createTestPhone();
  const [profileId, siblingId] = await phone.addAccount(VULCAN_LOGINS.paidParent);
  return { phone, profileId, siblingId, saveDraft: phone.services.messages.saveDraft };
}

installSchoolDayClock();

describe('drafts', () => {
  it('are separate for each context, and survive a restart', async () => {
    const { phone, profileId, saveDraft } = await createFamilyPhone();
    const contexts = [
      {},
      { replyToMessageId: '1' },
      { replyToMessageId: '2' },
      { forwardMessageId: '1' },
      { initialValues: { recipientName: null, subject: 'Usprawiedliwienie', text: '11 stycznia' } },
      { initialValues: { recipientName: null, subject: 'Usprawiedliwienie', text: '12 stycznia' } },
    ];
    contexts.forEach((context, index) => saveDraft(profileId, context, createContent(`${index}`)));
    await phone.services.persistence.saveUserData();

    expect(listTexts(await phone.restart(), profileId)).toEqual(['5', '4', '3', '2', '1', '0']);
  });

  it('are separate for each profile', async () => {
    const { phone, profileId, siblingId, saveDraft } = await createFamilyPhone();
    saveDraft(profileId, {}, createContent('Lena'));
    saveDraft(siblingId, {}, createContent('Filip'));
    expect([listTexts(phone, profileId), listTexts(phone, siblingId)]).toEqual([
      ['Lena'],
      ['Filip'],
    ]);
  });

  it('are deleted with their profile, and cannot be saved afterwards', async () => {
    const { phone, profileId, saveDraft } = await createFamilyPhone();
    saveDraft(profileId, {}, createContent('before'));
    phone.store.dispatch(profileRemoved(profileId));
    saveDraft(profileId, {}, createContent('after'));
    expect(selectAllDrafts(phone.store.getState())).toEqual([]);
  });

  it('keep the last version that fitted the size limit', async () => {
    const { phone, profileId, saveDraft } = await createFamilyPhone();
    saveDraft(profileId, {}, createContent('short'));

    expect(saveDraft(profileId, {}, createContent('x'.repeat(MAX_DRAFTS_JSON_LENGTH)))).toBe(false);
    expect(listTexts(phone, profileId)).toEqual(['short']);
  });

  it('stay under 250 kB at the size limit', async () => {
    const { phone, profileId, saveDraft } = await createFamilyPhone();
    for (let index = 0; index < 100; index += 1) {
      saveDraft(
        profileId,
        { replyToMessageId: `${index}` },
        createContent('€'.repeat(MAX_TEXT_LENGTH)),
      );
    }
    await phone.services.persistence.saveUserData();

    const byteCount = Buffer.byteLength(phone.device.keyValueStorage.values.get('slice:drafts'));
    expect(byteCount).toBeGreaterThan(200_000);
    expect(byteCount).toBeLessThan(250_000);
  });
});
