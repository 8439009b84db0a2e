import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { AppState } from 'react-native';

import type { TestLogin } from '../../dev/journals/fakeJournal';
import { App } from '../../src/App';
import { formatDeepLink, type DeepLink } from '../../src/domain/deepLink';
import { fakeComponents } from '../fakes/fakeComponents';
import { createTestPhone, type TestPhone, type TestPhoneOptions } from './testPhone';

const FRAME_DURATION_MS = 16;

/** The mocked native animation takes one frame, the navigators two more, and the render one. */
const TRANSITION_FRAME_COUNT = 4;

/**
 * Lets timers and renders run. Each frame is its own timer, so a slow render delays the rest of the
 * wait instead of using it up. `waitFor` accepts updates from toasts and requests at any moment,
 * while an async `act` warns about those that arrive as it exits.
 */
export async function waitForTransition() {
  await waitFor(async () => {
    for (let frame = 0; frame < TRANSITION_FRAME_COUNT; frame += 1) await delay(FRAME_DURATION_MS);
  });
}

/** Runs `action` while the app is open, and returns its result once the screens have updated. */
export async function performAction<Result>(action: () => Result) {
  let result: Result | undefined;
  act(() => {
    result = action();
  });
  await waitFor(() => Promise.allSettled([result]));
  await waitForTransition();
  return result;
}

/** Resolves when no request of the phone is running, and the last one's render has started none. */
export async function waitUntilIdle({ services: { queryClient } }: TestPhone) {
  const countRequests = () => queryClient.isFetching() + queryClient.isMutating();
  do {
    await waitFor(() => expect(countRequests()).toBe(0));
    await waitForTransition();
  } while (countRequests() > 0);
}

/** Rejects unless a toast with `text` appears. */
export async function waitForToast(text: string | RegExp) {
  await screen.findAllByText(text);
  await waitForTransition();
}

/** Opens the whole app on `phone`, sharing its services, and waits for the launch sync. */
export async function renderApp(phone: TestPhone) {
  // `resumeApp` must not reach the listeners of an earlier render.
  jest.mocked(AppState.addEventListener).mockClear();
  // `openServices` finds the phone's services by the identity of the device object.
  const view = render(<App device={Object.assign(phone.device, fakeComponents)} />);
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());
  await waitUntilIdle(phone);
  return view;
}

/** Opens the app on a new phone, after the first sync of `login`. */
export async function renderSignedInApp(login: TestLogin, options?: TestPhoneOptions) {
  const phone = await createTestPhone(options);
  const [profileId] = await phone.signIn(login);
  await renderApp(phone);
  return { phone, profileId };
}

/** Presses the element with that role and accessible name, once it appears. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const element = await screen.findByRole(role, { name });
  await performAction(() => fireEvent.press(element));
}

export function openTab(name: 'Home' | 'Timetable' | 'Grades' | 'Agenda' | 'Messages') {
  return pressControl(new RegExp(`^${name}`), 'tab');
}

export async function typeText(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await performAction(() => fireEvent.changeText(field, text));
}

export async function openLink(phone: TestPhone, link: DeepLink) {
  await performAction(() => phone.device.links.receiveUrl(formatDeepLink(link)));
}

export async function setIsOnline(phone: TestPhone, isOnline: boolean) {
  await performAction(() => phone.device.connectivity.setIsOnline(isOnline));
}

/** Brings the app to the foreground as the system does, without letting any timer run. */
export function resumeApp() {
  const subscriptions = [...jest.mocked(AppState.addEventListener).mock.calls];
  act(() => {
    for (const [type, listener] of subscriptions) if (type === 'change') listener('active');
  });
}

/** Syncs every profile while the app is open. */
export async function syncApp(phone: TestPhone) {
  await performAction(() => phone.syncProfiles());
  await waitUntilIdle(phone);
}
