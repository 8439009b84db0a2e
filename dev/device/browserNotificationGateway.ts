import type {
  NotificationGateway,
  NotificationPermission,
} from '../../src/platform/notifications/notificationGateway';
import { createListenerSet } from '../../test/fakes/listenerSet';

function toPermission(permission: typeof Notification.permission): NotificationPermission {
  return permission === 'default' ? 'undetermined' : permission;
}

/** Desktop notifications stand in for the phone's. */
export function createBrowserNotificationGateway(): NotificationGateway {
  const tapListeners = createListenerSet<string>();

  return {
    async schedule(_type, title, body, silent, { identifier, deepLinkUrl }) {
      const notification = new Notification(title, { body, silent, tag: identifier });
      notification.addEventListener('click', () => {
        window.focus();
        tapListeners.emitValue(deepLinkUrl);
      });
    },
    registerDevice: async () => undefined,
    getPermission: async () => toPermission(Notification.permission),
    requestPermission: async () => toPermission(await Notification.requestPermission()),
    consumeInitialTapUrl: async () => null,
    subscribeToTaps: tapListeners.subscribe,
  };
}
