import type { CloudErrorKind } from '../../src/platform/cloud/cloudError';
import type { NotificationPermission } from '../../src/platform/notifications/notificationGateway';

export type CloudCallResult = { value: unknown } | { errorKind: CloudErrorKind; message: string };

/** The state of the fake device in Node, which an automated page starts from. */
export interface BridgeSettings {
  notificationPermission: NotificationPermission;
  permissionAnswer: 'granted' | 'denied';
  /** Null when the device has no cloud. */
  browserPageUrl: string | null;
}

// Only screenshots and browser tests define these globals.
declare global {
  var bridgeSettings: BridgeSettings | undefined;
  function callBridgedCloud(methodName: string, parameters: unknown[]): Promise<CloudCallResult>;
}
