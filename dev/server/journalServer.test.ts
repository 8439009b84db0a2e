import { once } from 'node:events';

import { ResponseTooLargeError } from '../../src/platform/network/sendRequest';
import { APP_URL, LOOPBACK_HOST } from '../addresses';
import { createJournalServer } from './journalServer';

const EXCHANGE = {
  request: { url: 'https://journal.test/', method: 'GET', headers: {}, responseType: 'text' },
  maxResponseBytes: 100,
};

const sendRequest = jest.fn();
const server = createJournalServer(sendRequest);

function postExchange({ origin = APP_URL, body = JSON.stringify(EXCHANGE) } = {}) {
  const url = `http://${LOOPBACK_HOST}:${server.address().port}/exchange`;
  return fetch(url, { method: 'POST', headers: { origin }, body });
}

beforeAll(() => once(server.listen(0, LOOPBACK_HOST), 'listening'));
afterEach(() => sendRequest.mockReset());
afterAll(() => {
  server.closeAllConnections();
  server.close();
});

it('returns a redirect and its cookies as data', async () => {
  const headers = { location: '/next', 'set-cookie': 'id=1' };
  sendRequest.mockResolvedValue({ status: 302, headers, body: 'ż' });

  const result = await (await postExchange()).json();

  expect(result).toEqual({ kind: 'response', status: 302, headers, base64Body: 'xbw=' });
});

it.each([
  ['responseTooLarge', new ResponseTooLargeError(100)],
  ['connectionError', new Error('The connection was dropped')],
])('reports a failed exchange as %s', async (kind, error) => {
  sendRequest.mockRejectedValue(error);

  expect(await (await postExchange()).json()).toMatchObject({ kind });
});

it('refuses a page from another origin', async () => {
  const response = await postExchange({ origin: 'https://other.test' });

  expect(response.status).toBe(403);
  expect(sendRequest).not.toHaveBeenCalled();
});

it('answers a body that is not JSON with status 400', async () => {
  expect((await postExchange({ body: '{' })).status).toBe(400);
});
