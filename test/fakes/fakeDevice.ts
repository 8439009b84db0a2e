import type { CloudBackend } from '../../src/platform/cloud/cloudBackend';
import type { DeviceServices } from '../../src/platform/deviceServices';
import type { SendRequest } from '../../src/platform/network/sendRequest';
import { createFakeAppEnvironment } from './fakeAppEnvironment';
import { createFakeBackgroundScheduler } from './fakeBackgroundScheduler';
import { createFakeClipboard } from './fakeClipboard';
import { createFakeConnectivity } from './fakeConnectivity';
import { createFakeFileStorage } from './fakeFileStorage';
import { createFakeHaptics } from './fakeHaptics';
import { createFakeKeyValueStorage } from './fakeKeyValueStorage';
import { createFakeLinks } from './fakeLinks';
import { createFakeNotificationGateway } from './fakeNotificationGateway';
import { createFakeSecureStorage } from './fakeSecureStorage';
import { createFakeWidgetHost } from './fakeWidgetHost';
import { createNodeCryptography } from './nodeCryptography';

export interface FakeDeviceOptions {
  journals: { sendRequest: SendRequest };
  cloud?: CloudBackend | null;
  languageCodes?: string[];
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/** Loads without React Native. A test that renders adds the components of `fakeComponents.tsx`. */
export function createFakeDevice({
  journals,
  cloud = null,
  languageCodes = ['en'],
}: FakeDeviceOptions) {
  const connectivity = createFakeConnectivity();

  const sendRequest: SendRequest = async (request, options) => {
    if (!(await connectivity.checkIsOnline())) throw new Error('The device is offline');
    return journals.sendRequest(request, options);
  };

  return {
    environment: createFakeAppEnvironment(languageCodes),
    keyValueStorage: createFakeKeyValueStorage(),
    secureStorage: createFakeSecureStorage(),
    sendRequest,
    connectivity,
    cryptography: createNodeCryptography(),
    files: createFakeFileStorage(),
    notifications: createFakeNotificationGateway(),
    backgroundScheduler: createFakeBackgroundScheduler(),
    widgetHost: createFakeWidgetHost(),
    cloud,
    haptics: createFakeHaptics(),
    clipboard: createFakeClipboard(),
    links: createFakeLinks(),
  } satisfies Omit<DeviceServices, 'DateTimePicker' | 'LoginWebView'>;
}
