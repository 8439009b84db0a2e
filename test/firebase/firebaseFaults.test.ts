import { getApps } from 'firebase/app';
import { disableNetwork, enableNetwork, getFirestore } from 'firebase/firestore';

import { waitUntil } from '../support/waitUntil';
import { database } from './adminDatabase';
import { createEmulatorBackend, deleteFirebaseApps } from './emulators';
import { createQuiz, QUIZ_FIELDS } from './sampleEvents';

// Auth keeps the `fetch` that it finds on import, so the spy has to exist before that.
jest.mock('firebase/auth', () => {
  jest.spyOn(globalThis, 'fetch');
  return jest.requireActual('firebase/auth');
});

const failNextRequest = () =>
  jest.mocked(fetch).mockRejectedValueOnce(new TypeError('Network request failed'));

const answerNextRequest = (status, message) =>
  jest.mocked(fetch).mockResolvedValueOnce(Response.json({ error: { message } }, { status }));

let backend;

beforeEach(() => {
  backend = createEmulatorBackend();
});

afterEach(deleteFirebaseApps);
afterAll(() => database.terminate());

it('starts no Firebase app before the first call', () => {
  expect(getApps()).toEqual([]);
});

describe('sign-in', () => {
  // Auth leaves a 30-second timer running after a network failure.
  beforeEach(() =>
    jest.useFakeTimers({
      advanceTimers: true,
      doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
    }),
  );
  afterEach(() => jest.useRealTimers());

  it('is unreachable while offline, and works afterwards', async () => {
    failNextRequest();

    await expect(backend.signIn()).rejects.toMatchObject({ kind: 'unreachable' });
    expect(await backend.signIn()).toEqual(expect.any(String));
  });

  it.each([
    [400, 'ADMIN_ONLY_OPERATION', 'signInRefused'],
    [400, 'OPERATION_NOT_ALLOWED', 'signInRefused'],
    [400, 'API key not valid. Please pass a valid API key.', 'signInRefused'],
    [400, 'TOO_MANY_ATTEMPTS_TRY_LATER', 'unreachable'],
    [503, 'The service is currently unavailable.', 'unreachable'],
  ])('reports status %i with "%s" as %s', async (status, message, kind) => {
    answerNextRequest(status, message);

    await expect(backend.signIn()).rejects.toMatchObject({ kind });
  });

  it('reports its refusal to a subscriber', async () => {
    const listener = { onEvents: jest.fn(), onError: jest.fn() };
    answerNextRequest(400, 'ADMIN_ONLY_OPERATION');

    backend.subscribeToClass(createQuiz().classKey, listener);

    await waitUntil(() =>
      expect(listener.onError.mock.calls).toMatchObject([[{ kind: 'signInRefused' }]]),
    );
  });
});

describe('after sign-in', () => {
  beforeEach(() => backend.signIn());

  it('never sends a publication that failed offline', async () => {
    const offlineQuiz = createQuiz();
    const onlineQuiz = createQuiz({ classKey: offlineQuiz.classKey });
    failNextRequest();

    await expect(backend.publishEvent(offlineQuiz)).rejects.toMatchObject({ kind: 'unreachable' });
    await backend.publishEvent(onlineQuiz);

    expect(await backend.fetchClassEvents(offlineQuiz.classKey)).toMatchObject([onlineQuiz]);
  });

  it.each([
    ['fetchClassEvents', createQuiz().classKey],
    ['deleteMySharedData', undefined],
    ['linkBrowser', 'ABCD2345'],
  ])('reports %s as unreachable while offline', async (method, argument) => {
    failNextRequest();

    await expect(backend[method](argument)).rejects.toMatchObject({ kind: 'unreachable' });
  });

  it('does not deliver the empty snapshot of an offline cache', async () => {
    const quiz = createQuiz();
    const listener = { onEvents: jest.fn(), onError: jest.fn() };
    const firestore = getFirestore(getApps()[0]);
    await backend.publishEvent(quiz);
    await disableNetwork(firestore);

    const unsubscribe = backend.subscribeToClass(quiz.classKey, listener);
    await backend.fetchClassEvents(quiz.classKey);
    await enableNetwork(firestore);
    await waitUntil(() => expect(listener.onEvents).toHaveBeenCalled());

    expect(listener.onEvents.mock.calls[0]).toMatchObject([[quiz]]);
    unsubscribe();
  });

  it('leaves out a malformed document and keeps the others', async () => {
    const quiz = createQuiz();
    await backend.publishEvent(quiz);
    await database.collection(`classes/${quiz.classKey}/events`).add({ ...QUIZ_FIELDS, topic: 5 });

    expect(await backend.fetchClassEvents(quiz.classKey)).toMatchObject([quiz]);
  });
});
