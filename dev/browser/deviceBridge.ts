import { fromUint8Array } from 'js-base64';
import type { BrowserContext } from 'playwright-core';

import type { CloudBackend } from '../../src/platform/cloud/cloudBackend';
import { CloudError } from '../../src/platform/cloud/cloudError';
import type { FakeDevice } from '../../test/fakes/fakeDevice';
import { JOURNAL_SERVER_URL } from '../addresses';
import { STORAGE_PREFIXES } from '../device/browserStorage';
import { performExchange } from '../server/exchange';
import type { BridgeSettings, CloudCallResult } from './pageBridge';

/** Returns what the device has stored, as the entries of the page's `localStorage`. */
function getLocalStorageEntries({ keyValueStorage, secureStorage, files }: FakeDevice) {
  const { keyValue, secure, files: filePrefix } = STORAGE_PREFIXES;
  return [
    ...[...keyValueStorage.values].map(([key, value]) => ({ name: keyValue + key, value })),
    ...[...secureStorage.values].map(([key, value]) => ({ name: secure + key, value })),
    ...[...files.bytesByPath].map(([path, bytes]) => ({
      name: filePrefix + path,
      value: fromUint8Array(bytes),
    })),
  ];
}

/**
 * Fills `localStorage` from `device` at the first page load. Playwright's `storageState` closes the
 * page that wrote the entries at once, and Chromium then sometimes drops the last of them.
 */
export async function seedLocalStorage(
  context: BrowserContext,
  origin: string,
  device: FakeDevice,
) {
  await context.addInitScript(
    `if (location.origin === ${JSON.stringify(origin)} && localStorage.length === 0) {
      const entries = ${JSON.stringify(getLocalStorageEntries(device))};
      for (const { name, value } of entries) localStorage.setItem(name, value);
    }`,
  );
}

async function callCloud(
  cloud: CloudBackend,
  methodName: keyof CloudBackend,
  parameters: unknown[],
): Promise<CloudCallResult> {
  const method = cloud[methodName] as (...parameters: unknown[]) => Promise<unknown>;
  try {
    return { value: await method.apply(cloud, parameters) };
  } catch (error) {
    if (!(error instanceof CloudError)) throw error;
    return { errorKind: error.kind, message: error.message };
  }
}

/** From the next page load, the app is offline while its own files still load. */
export async function disconnectApp(context: BrowserContext): Promise<void> {
  await context.addInitScript(`Object.defineProperty(navigator, 'onLine', { value: false })`);
}

/** Connects the pages of `context` to the journals, the cloud and the switches of `device`. */
export async function bridgeDevice(context: BrowserContext, device: FakeDevice): Promise<void> {
  const { cloud, notifications } = device;
  const settings: BridgeSettings = {
    notificationPermission: notifications.permission,
    permissionAnswer: notifications.permissionAnswer,
    browserPageUrl: cloud?.browserPageUrl ?? null,
  };
  await context.addInitScript(`globalThis.bridgeSettings = ${JSON.stringify(settings)}`);
  if (cloud) await context.exposeFunction('callBridgedCloud', callCloud.bind(null, cloud));
  if (!(await device.connectivity.checkIsOnline())) await disconnectApp(context);

  await context.route(JOURNAL_SERVER_URL, async (route) => {
    const exchange = route.request().postDataJSON();
    const { signal } = new AbortController();
    await route.fulfill({ json: await performExchange(device.sendRequest, exchange, signal) });
  });
}
