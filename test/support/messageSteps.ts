import { openTab, pressControl, typeText, waitUntilIdle } from './renderApp';
import type { TestPhone } from './testPhone';

/** Opens Compose from the Messages tab, and fills in every field. */
export async function writeMessage(
  phone: TestPhone,
  recipientName: string,
  subject: string,
  text: string,
) {
  await openTab('Messages');
  await waitUntilIdle(phone);
  await pressControl('New message');
  await pressControl('To, Choose recipients');
  await pressControl(new RegExp(`^${recipientName}`), 'checkbox');
  await pressControl('Done · 1');
  await typeText('Subject', subject);
  await typeText('Message', text);
}
