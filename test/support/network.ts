import type { Fault } from '../../dev/journals/faults';
import type { TestPhone } from './testPhone';

export function addFault({ journals }: TestPhone, urlPattern: RegExp, fault: Fault): void {
  journals.network.faultRules.push({ urlPattern, fault });
}

export function clearFaults({ journals }: TestPhone): void {
  journals.network.faultRules.length = 0;
}

/** Holds every request to the journals until the returned function is called. */
export function pauseRequests({ journals }: TestPhone): () => void {
  const { sendRequest } = journals;
  let resumeRequests = () => {};
  const resumption = new Promise<void>((resolve) => (resumeRequests = resolve));
  journals.sendRequest = (...parameters) => resumption.then(() => sendRequest(...parameters));
  return resumeRequests;
}
