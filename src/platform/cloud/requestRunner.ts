import { noop } from 'es-toolkit';

import { CloudError } from './cloudError';
import { toCloudError } from './firebaseErrors';

export const REQUEST_TIMEOUT_MS = 20_000;

/** The SDK cannot abort a request. One that is unanswered for this long is taken as lost. */
export const LOST_WRITE_TIMEOUT_MS = 120_000;

function addTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new CloudError('unreachable', `No response within ${timeoutMs} ms`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Gives each request a signed-in user, a timeout and a `CloudError`. */
export function createRequestRunner(signIn: () => Promise<string>) {
  let earlierWrites: Promise<unknown> = Promise.resolve();

  async function runRequest<Result>(request: (uid: string) => Promise<Result>): Promise<Result> {
    try {
      return await addTimeout(signIn().then(request), REQUEST_TIMEOUT_MS);
    } catch (error) {
      throw toCloudError(error);
    }
  }

  /**
   * A write waits for earlier ones, including those that timed out but are still in flight, so a
   * slow publication cannot undo the deletion after it. One that times out waiting is never sent.
   */
  function runWrite<Result>(write: (uid: string) => Promise<Result>): Promise<Result> {
    const precedingWrites = earlierWrites;
    let writeInFlight: Promise<unknown> | undefined;
    let isTimedOut = false;

    const result = runRequest(async (uid) => {
      await precedingWrites;
      if (isTimedOut) throw new CloudError('unreachable', 'The write timed out before it was sent');
      const response = write(uid);
      writeInFlight = addTimeout(response, LOST_WRITE_TIMEOUT_MS).catch(noop);
      return response;
    });
    earlierWrites = result.catch(() => {
      isTimedOut = true;
      return Promise.all([precedingWrites, writeInFlight]);
    });
    return result;
  }

  return { runRequest, runWrite };
}
