/**
 * Resolves `firebase/auth` to its React Native build, as Metro does.
 *
 * @jest-environment-options {"customExportConditions": ["react-native", "browser"]}
 */
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getReactNativePersistence, initializeAuth } from 'firebase/auth';

import { createSignIn } from '../../src/platform/cloud/anonymousSignIn';
import { createAuthStorage, REJECTION_GRACE_PERIOD_MS } from '../../src/platform/cloud/authStorage';
import { EMULATOR_PORTS } from '../../src/platform/cloud/firebaseProject';
import { createChunkedSecureStorage } from '../../src/platform/storage/chunkedSecureStorage';
import { createFakeSecureStorage } from '../fakes/fakeSecureStorage';

const fetchSpy = jest.spyOn(globalThis, 'fetch');

let secureStorage, uid;

/** Returns the uid of one launch of the app, or null when sign-in fails. */
async function launchAndSignIn(apiKey = 'demo-api-key') {
  const app = initializeApp({ apiKey, projectId: 'demo-kajet' });
  const authStorage = createAuthStorage(createChunkedSecureStorage(secureStorage));
  const auth = initializeAuth(app, { persistence: getReactNativePersistence(authStorage) });
  connectAuthEmulator(auth, `http://127.0.0.1:${EMULATOR_PORTS.auth}`, { disableWarnings: true });
  const signedInUid = await createSignIn(() => auth, authStorage.hasUser)().catch(() => null);
  await deleteApp(app);
  return signedInUid;
}

function launchWithErrorResponse(status, message) {
  fetchSpy.mockResolvedValueOnce(Response.json({ error: { message } }, { status }));
  return launchAndSignIn();
}

beforeEach(async () => {
  // Auth leaves a 30-second timer running after a network failure.
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  secureStorage = createFakeSecureStorage();
  uid = await launchAndSignIn();
  expect(uid).toEqual(expect.any(String));
});

afterEach(() => jest.useRealTimers());

it('keeps the uid across a restart', async () => {
  expect(await launchAndSignIn()).toBe(uid);
});

it('gets a new uid once secure storage is empty', async () => {
  secureStorage.values.clear();

  expect([uid, null]).not.toContain(await launchAndSignIn());
});

it('keeps the uid across an offline restart', async () => {
  fetchSpy.mockRejectedValueOnce(new TypeError('Network request failed'));

  expect(await launchAndSignIn()).toBe(uid);
});

it('keeps the uid when the API key changes', async () => {
  expect(await launchAndSignIn('rotated-api-key')).toBe(uid);
});

it('keeps the uid across separate server faults at start-up', async () => {
  expect(await launchWithErrorResponse(503, 'UNAVAILABLE')).toBeNull();
  await launchAndSignIn();
  jest.setSystemTime(Date.now() + REJECTION_GRACE_PERIOD_MS);
  await launchWithErrorResponse(503, 'UNAVAILABLE');

  expect(await launchAndSignIn()).toBe(uid);
});

it('creates no second user while secure storage is locked', async () => {
  Object.assign(secureStorage, { shouldFailReads: true, shouldFailWrites: true });

  expect(await launchAndSignIn()).toBeNull();
});

it('replaces a user that the server has rejected for a day', async () => {
  await launchWithErrorResponse(400, 'USER_NOT_FOUND');
  jest.setSystemTime(Date.now() + REJECTION_GRACE_PERIOD_MS);

  expect([uid, null]).not.toContain(await launchWithErrorResponse(400, 'USER_NOT_FOUND'));
});
