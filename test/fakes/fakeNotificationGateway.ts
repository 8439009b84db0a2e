import type {
  NotificationChannelNames,
  NotificationGateway,
  NotificationOptions,
  NotificationPermission,
  NotificationType,
} from '../../src/platform/notifications/notificationGateway';
import { createListenerSet } from './listenerSet';

export interface ScheduledNotification extends NotificationOptions {
  type: NotificationType;
  title: string;
  body: string;
  silent: boolean;
}

export interface FakeNotificationGateway extends NotificationGateway {
  /** Every successful `schedule` call, whatever the permission. */
  scheduled: ScheduledNotification[];
  channelNames: NotificationChannelNames | null;
  permission: NotificationPermission;
  /** What the user answers when an `undetermined` permission is requested. */
  permissionAnswer: 'granted' | 'denied';
  permissionRequestCount: number;
  /** Set it before the app starts to simulate a cold start from a notification. */
  initialTapUrl: string | null;
  shouldFailScheduling: boolean;
  tapNotification(deepLinkUrl: string): void;
}

export function createFakeNotificationGateway(): FakeNotificationGateway {
  const tapListeners = createListenerSet<string>();

  const gateway: FakeNotificationGateway = {
    scheduled: [],
    channelNames: null,
    permission: 'granted',
    permissionAnswer: 'granted',
    permissionRequestCount: 0,
    initialTapUrl: null,
    shouldFailScheduling: false,
    tapNotification: tapListeners.emitValue,
    async schedule(type, title, body, silent, options) {
      if (gateway.shouldFailScheduling) throw new Error('Scheduling the notification failed');
      gateway.scheduled.push({ type, title, body, silent, ...options });
    },
    async registerDevice(channelNames) {
      gateway.channelNames = channelNames;
    },
    getPermission: async () => gateway.permission,
    async requestPermission() {
      gateway.permissionRequestCount += 1;
      if (gateway.permission === 'undetermined') gateway.permission = gateway.permissionAnswer;
      return gateway.permission;
    },
    async consumeInitialTapUrl() {
      const url = gateway.initialTapUrl;
      gateway.initialTapUrl = null;
      return url;
    },
    subscribeToTaps: tapListeners.subscribe,
  };
  return gateway;
}
