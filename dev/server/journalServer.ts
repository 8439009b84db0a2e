import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';

import type { SendRequest } from '../../src/platform/network/sendRequest';
import { performExchange, type ExchangeRequest } from './exchange';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(127\.0\.0\.1|localhost):\d+$/;

/** Serves the exchanges of the dev entry. Only pages on this computer may call it. */
export function createJournalServer(sendRequest: SendRequest): Server {
  async function handleRequest(request: IncomingMessage, response: ServerResponse) {
    const origin = request.headers.origin ?? '';
    if (!LOOPBACK_ORIGIN_PATTERN.test(origin)) {
      response.writeHead(403).end(`The origin "${origin}" is not a loopback origin`);
      return;
    }

    const controller = new AbortController();
    response.on('close', () => controller.abort());
    const exchange = (await json(request)) as ExchangeRequest;
    const result = await performExchange(sendRequest, exchange, controller.signal);
    response
      .writeHead(200, { 'access-control-allow-origin': origin, 'content-type': 'application/json' })
      .end(JSON.stringify(result));
  }

  return createServer((request, response) => {
    handleRequest(request, response).catch((error) => response.writeHead(400).end(String(error)));
  });
}
