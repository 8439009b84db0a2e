import { delay } from 'es-toolkit';

import {
  ResponseTooLargeError,
  type HttpRequest,
  type SendRequest,
} from '../../src/platform/network/sendRequest';
import type { FakeJournalOptions } from './fakeJournal';
import { applyFault, type FaultRule } from './faults';
import { createFakeLibrus } from './librus/fakeLibrus';
import { createFakeVulcan } from './vulcan/fakeVulcan';

export type FakeJournals = ReturnType<typeof createFakeJournals>;

/** Both fake journals behind one `sendRequest`, with switches for latency and faults. */
export function createFakeJournals(options: Partial<FakeJournalOptions> = {}) {
  const journalOptions = { getNow: () => Date.now(), seed: 1, scale: 1, ...options };
  const librus = createFakeLibrus(journalOptions);
  const vulcan = createFakeVulcan(journalOptions);
  const network = { latencyMs: 0, faultRules: [] as FaultRule[], requests: [] as HttpRequest[] };

  const sendRequest: SendRequest = async (request, { signal, maxResponseBytes, onProgress }) => {
    const { hostname } = new URL(request.url);
    const journal = [librus, vulcan].find((candidate) => candidate.isHostSimulated(hostname));
    if (!journal) throw new Error(`The host ${hostname} is not simulated`);

    network.requests.push(request);
    if (network.latencyMs > 0) await delay(network.latencyMs, { signal });

    const handleRequest = async () => journal.handleRequest(request);
    const rule = network.faultRules.find(({ urlPattern }) => urlPattern.test(request.url));
    const response = await (rule ? applyFault(rule.fault, handleRequest, signal) : handleRequest());

    const bytes = Buffer.from(response.body);
    if (bytes.length > maxResponseBytes) throw new ResponseTooLargeError(maxResponseBytes);
    onProgress?.({ receivedBytes: bytes.length, totalBytes: bytes.length });
    const body = request.responseType === 'text' ? bytes.toString() : new Uint8Array(bytes);
    return { ...response, body };
  };

  return { librus, vulcan, network, sendRequest };
}
