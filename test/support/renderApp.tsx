import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { delay } from 'es-toolkit';

import { App } from '../../src/App';
import { formatDeepLink, type DeepLink } from '../../src/domain/deepLink';
import { fakeComponents } from '../fakes/fakeComponents';
import type { TestPhone } from './testPhone';

/** The mocked native animation ends after 16 ms, and the navigators update 32 ms after that. */
const TRANSITION_DURATION_MS = 60;

export async function waitForTransition() {
  await act(() => delay(TRANSITION_DURATION_MS));
}

/** Resolves when no sync, on-demand load or other request of the phone is running. */
export async function waitUntilIdle({ services: { queryClient } }: TestPhone) {
  await waitFor(() => expect(queryClient.isFetching() + queryClient.isMutating()).toBe(0));
  await waitForTransition();
}

/** Opens the whole app on `phone`, sharing its services, and waits for the launch sync. */
export async function renderApp(phone: TestPhone) {
  // `openServices` finds the phone's services by the identity of the device object.
  const view = render(<App device={Object.assign(phone.device, fakeComponents)} />);
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());
  await waitUntilIdle(phone);
  return view;
}

/** Presses the element with that role and accessible name, once it appears. */
export async function press(name: string | RegExp, role = 'button') {
  const element = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(element));
  await waitForTransition();
}

export function openTab(name: 'Home' | 'Timetable' | 'Grades' | 'Agenda' | 'Messages') {
  return press(new RegExp(`^${name}`), 'tab');
}

export async function typeText(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function openLink(phone: TestPhone, link: DeepLink) {
  await act(async () => phone.device.links.receiveUrl(formatDeepLink(link)));
  await waitForTransition();
}

export async function setIsOnline(phone: TestPhone, isOnline: boolean) {
  await act(async () => phone.device.connectivity.setIsOnline(isOnline));
}

/** Syncs every profile while the app is open. */
export async function syncApp(phone: TestPhone) {
  await act(() => phone.sync());
  await waitUntilIdle(phone);
}
