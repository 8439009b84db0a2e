import { createAuthorName } from '../../src/domain/events/authorName';
import { addDaysToDate, getToday } from '../../src/domain/schoolTime';
import type { TestPhone } from '../support/testPhone';

interface EventOptions {
  id: string;
  topic: string;
  isShared: boolean;
}

/** The fields of a quiz for tomorrow. */
export function createQuizContent(topic: string) {
  const date = addDaysToDate(getToday(), 1);
  return { type: 'quiz', date, slot: 2, subject: 'Chemia', topic, notes: 'Rozdział 2' } as const;
}

/** Resolves once the event is stored, which can be before it is published. */
export function saveEvent(phone: TestPhone, profileId: string, options: EventOptions) {
  const { id, topic, isShared } = options;
  const profile = phone.getProfile(profileId);
  const { classKey, className } = profile;
  const authorName = createAuthorName(profile, 'parent');
  const share = isShared && classKey ? { classKey, className, authorName } : null;
  return phone.services.events.saveEvent({ ...createQuizContent(topic), id, profileId, share });
}

/** Addresses the draft to the first person of the stored address book, if any. */
export async function saveDraft(phone: TestPhone, profileId: string, text: string, context = {}) {
  const recipients = phone.getRecords(profileId, 'recipients').slice(0, 1);
  const content = { recipients, subject: 'Wycieczka', text, threadRef: null };
  phone.services.messages.saveDraft(profileId, context, content);
  await phone.services.persistence.saveUserData();
}

/** Needs the address book. Resolves once the Sent folder has the message. */
export async function sendMessage(phone: TestPhone, profileId: string) {
  await saveDraft(phone, profileId, 'Dzień dobry');
  const outcome = await phone.services.messages.sendDraft({ profileId, key: 'new' });
  await phone.services.refresh.refreshProfiles([profileId]);
  return outcome;
}
