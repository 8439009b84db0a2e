import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { delay } from 'es-toolkit';

import { press, typeText, waitForTransition } from './renderApp';
import type { TestPhone } from './testPhone';

const POLL_DELAY_MS = 100;

/**
 * For a press whose render starts a request. With `press`, that request would end between two
 * `act` scopes, and React would warn about its updates.
 */
export async function pressAndAwaitRequests(
  phone: TestPhone,
  name: string | RegExp,
  role = 'button',
) {
  const { queryClient } = phone.services;
  fireEvent.press(await screen.findByRole(role, { name }));
  await waitFor(async () => {
    const wasIdle = queryClient.isFetching() + queryClient.isMutating() === 0;
    await delay(POLL_DELAY_MS);
    expect([wasIdle, queryClient.isFetching() + queryClient.isMutating()]).toEqual([true, 0]);
  });
  await waitForTransition();
}

/** A rendered test has no viewport, so the list is at its end and loads older pages at once. */
export function openMessagesTab(phone: TestPhone) {
  return pressAndAwaitRequests(phone, /^Messages/, 'tab');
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
