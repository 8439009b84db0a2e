import { delay } from 'es-toolkit';

const TIMEOUT_MS = 30_000;

/** Repeats `assertCondition` until it stops throwing; rethrows its error after the timeout. */
export async function waitUntil(
  assertCondition: () => unknown,
  pollIntervalMs = 50,
): Promise<void> {
  const deadline = performance.now() + TIMEOUT_MS;
  for (;;) {
    try {
      await assertCondition();
      return;
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await delay(pollIntervalMs);
    }
  }
}
