import { createRequestRunner, LOST_WRITE_TIMEOUT_MS, REQUEST_TIMEOUT_MS } from './requestRunner';

const signIn = async () => 'uid';
const createPendingPromise = () => new Promise(() => {});
const getOutcome = (promise) =>
  promise.then(
    () => 'sent',
    ({ kind }) => kind,
  );
const respondAfter = (delayMs) => () => new Promise((resolve) => setTimeout(resolve, delayMs));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reports a request without a response as unreachable', async () => {
  const outcome = getOutcome(createRequestRunner(signIn).runRequest(createPendingPromise));

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await outcome).toBe('unreachable');
});

it('never sends a write whose sign-in finished after the timeout', async () => {
  const write = jest.fn();
  const outcome = getOutcome(
    createRequestRunner(respondAfter(REQUEST_TIMEOUT_MS + 1)).runWrite(write),
  );

  await jest.runAllTimersAsync();

  expect(await outcome).toBe('unreachable');
  expect(write).not.toHaveBeenCalled();
});

it('holds a write until an earlier one that timed out has finished', async () => {
  const { runWrite } = createRequestRunner(signIn);
  const secondWrite = jest.fn(async () => {});
  getOutcome(runWrite(respondAfter(REQUEST_TIMEOUT_MS + 5000)));
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  const outcome = getOutcome(runWrite(secondWrite));
  await jest.advanceTimersByTimeAsync(4999);
  expect(secondWrite).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(await outcome).toBe('sent');
});

it('never sends a write that timed out behind another', async () => {
  const { runWrite } = createRequestRunner(signIn);
  const secondWrite = jest.fn();
  getOutcome(runWrite(createPendingPromise));
  const outcome = getOutcome(runWrite(secondWrite));

  await jest.runAllTimersAsync();

  expect(await outcome).toBe('unreachable');
  expect(secondWrite).not.toHaveBeenCalled();
});

it('sends writes again once an unanswered one counts as lost', async () => {
  const { runWrite } = createRequestRunner(signIn);
  getOutcome(runWrite(createPendingPromise));
  await jest.advanceTimersByTimeAsync(LOST_WRITE_TIMEOUT_MS);

  expect(await getOutcome(runWrite(async () => {}))).toBe('sent');
});

it('sends the write after a refused one', async () => {
  const { runWrite } = createRequestRunner(signIn);

  const outcomes = await Promise.all([
    getOutcome(runWrite(() => Promise.reject({ code: 'permission-denied' }))),
    getOutcome(runWrite(async () => {})),
  ]);

  expect(outcomes).toEqual(['permissionDenied', 'sent']);
});
