import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import serveStatic from 'serve-static';

import { LOOPBACK_HOST } from '../addresses';
import { DEV_DIRECTORY, EXPO_CLI_PATH, TOOL_ENVIRONMENT } from '../scripts/commands';

export interface AppServer {
  url: string;
  close(): Promise<void>;
}

async function exportDevEntry(outputDirectory: string): Promise<void> {
  await promisify(execFile)(
    EXPO_CLI_PATH,
    ['export', '--platform', 'web', '--output-dir', outputDirectory],
    { cwd: DEV_DIRECTORY, env: { ...TOOL_ENVIRONMENT, NODE_ENV: 'production' } },
  );
}

/** Uses the running server at `KAJET_APP_URL`, or else exports the dev entry and serves it. */
export async function startAppServer(): Promise<AppServer> {
  const runningServerUrl = process.env.KAJET_APP_URL;
  if (runningServerUrl) return { url: runningServerUrl, close: async () => undefined };

  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'kajet-web-'));
  await exportDevEntry(outputDirectory);

  const serveFile = serveStatic(outputDirectory);
  const server = createServer((request, response) =>
    serveFile(request, response, () => response.writeHead(404).end()),
  );
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    async close() {
      server.closeAllConnections();
      server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
