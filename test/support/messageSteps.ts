import { openTab, press, typeText, waitUntilIdle } from './renderApp';
import type { TestPhone } from './testPhone';

/** A rendered test has no viewport, so the list is at its end and loads older pages at once. */
export async function openMessagesTab(phone: TestPhone) {
  await openTab('Messages');
  await waitUntilIdle(phone);
}

/** Opens Compose from the Messages tab, and fills in every field. */
export async function writeMessage(
  phone: TestPhone,
  recipientName: string,
  subject: string,
  text: string,
) {
  await openMessagesTab(phone);
  await press('New message');
  await press('To, Choose recipients');
  await press(new RegExp(`^${recipientName}`), 'checkbox');
  await press('Done · 1');
  await typeText('Subject', subject);
  await typeText('Message', text);
}
