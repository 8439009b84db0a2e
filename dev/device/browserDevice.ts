import type { DeviceServices } from '../../src/platform/deviceServices';
import { createFakeBackgroundScheduler } from '../../test/fakes/fakeBackgroundScheduler';
import { createFakeHaptics } from '../../test/fakes/fakeHaptics';
import { createFakeNotificationGateway } from '../../test/fakes/fakeNotificationGateway';
import { createFakeWidgetHost } from '../../test/fakes/fakeWidgetHost';
import type { BridgeSettings } from '../browser/pageBridge';
import { createBridgedCloud } from './bridgedCloud';
import { browserAppEnvironment } from './browserAppEnvironment';
import { browserConnectivity } from './browserConnectivity';
import { browserCryptography } from './browserCryptography';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFileStorage } from './browserFileStorage';
import { browserLinks } from './browserLinks';
import { BrowserLoginWebView } from './BrowserLoginWebView';
import { createBrowserNotificationGateway } from './browserNotificationGateway';
import { browserSendRequest } from './browserSendRequest';
import { browserKeyValueStorage, browserSecureStorage } from './browserStorage';
import { createEmulatorCloud } from './emulatorCloud';

function createInteractiveServices() {
  return { notifications: createBrowserNotificationGateway(), cloud: createEmulatorCloud() };
}

/** An automated page needs no emulator and cannot answer the browser's permission dialog. */
function createBridgedServices(settings: BridgeSettings) {
  const notifications = createFakeNotificationGateway();
  notifications.permission = settings.notificationPermission;
  notifications.permissionAnswer = settings.permissionAnswer;
  const cloud = settings.browserPageUrl ? createBridgedCloud(settings.browserPageUrl) : null;
  return { notifications, cloud };
}

export function createBrowserDevice(): DeviceServices {
  const { bridgeSettings } = globalThis;

  return {
    ...(bridgeSettings ? createBridgedServices(bridgeSettings) : createInteractiveServices()),
    environment: browserAppEnvironment,
    keyValueStorage: browserKeyValueStorage,
    secureStorage: browserSecureStorage,
    sendRequest: browserSendRequest,
    connectivity: browserConnectivity,
    cryptography: browserCryptography,
    files: browserFileStorage,
    backgroundScheduler: createFakeBackgroundScheduler(),
    widgetHost: createFakeWidgetHost(),
    haptics: createFakeHaptics(),
    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    links: browserLinks,
    DateTimePicker: BrowserDateTimePicker,
    LoginWebView: BrowserLoginWebView,
  };
}
