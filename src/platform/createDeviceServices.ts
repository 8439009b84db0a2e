import { Platform } from 'react-native';

import { deviceBackgroundScheduler } from './background/deviceBackgroundScheduler';
import { createDeviceCloud } from './cloud/deviceCloud';
import { deviceCryptography } from './crypto/deviceCryptography';
import type { DeviceServices } from './deviceServices';
import { deviceFileStorage } from './files/deviceFileStorage';
import { createDeviceConnectivity } from './network/deviceConnectivity';
import { deviceSendRequest } from './network/deviceSendRequest';
import { createDeviceNotificationGateway } from './notifications/deviceNotificationGateway';
import { DeviceAndroidPicker } from './pickers/DeviceAndroidPicker';
import { DeviceIosPicker } from './pickers/DeviceIosPicker';
import { createChunkedSecureStorage } from './storage/chunkedSecureStorage';
import { deviceKeyValueStorage } from './storage/deviceKeyValueStorage';
import { deviceSecureStorage } from './storage/deviceSecureStorage';
import { createDeviceAppEnvironment } from './system/deviceAppEnvironment';
import { deviceClipboard } from './system/deviceClipboard';
import { deviceHaptics } from './system/deviceHaptics';
import { deviceLinks } from './system/deviceLinks';
import { DeviceLoginWebView } from './webLogin/DeviceLoginWebView';
import { createDeviceWidgetHost, type RenderWidget } from './widget/deviceWidgetHost';

/** Loads every native module, so only the production entry point imports this file. */
export function createDeviceServices(renderWidget: RenderWidget): DeviceServices {
  const isAndroid = Platform.OS === 'android';

  return {
    environment: createDeviceAppEnvironment(),
    keyValueStorage: deviceKeyValueStorage,
    secureStorage: deviceSecureStorage,
    sendRequest: deviceSendRequest,
    connectivity: createDeviceConnectivity(),
    cryptography: deviceCryptography,
    files: deviceFileStorage,
    notifications: createDeviceNotificationGateway(),
    backgroundScheduler: deviceBackgroundScheduler,
    widgetHost: isAndroid ? createDeviceWidgetHost(renderWidget) : null,
    cloud: createDeviceCloud(deviceCryptography, createChunkedSecureStorage(deviceSecureStorage)),
    haptics: deviceHaptics,
    clipboard: deviceClipboard,
    links: deviceLinks,
    DateTimePicker: isAndroid ? DeviceAndroidPicker : DeviceIosPicker,
    LoginWebView: DeviceLoginWebView,
  };
}
