import { createRequestGuard } from './requestGuard';

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-11-17T08:00:00Z') }));
afterEach(() => jest.useRealTimers());

it.each(['60', 'Tue, 17 Nov 2026 08:01:00 GMT'])(
  'pauses requests for Retry-After: %s',
  async (retryAfter) => {
    const guard = createRequestGuard();
    const sendRequest = jest.fn(async () => ({
      status: 429,
      headers: { 'retry-after': retryAfter },
    }));
    await guard.send(sendRequest);

    jest.advanceTimersByTime(59_000);
    await expect(guard.send(sendRequest)).rejects.toMatchObject({ details: { statusCode: 429 } });
    jest.advanceTimersByTime(1_000);
    await guard.send(sendRequest);
    expect(sendRequest).toHaveBeenCalledTimes(2);
  },
);
