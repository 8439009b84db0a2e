import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type {
  NotificationChannelNames,
  NotificationGateway,
  NotificationPermission,
} from './notificationGateway';

// Android fixes a channel's sound at creation, so night silence needs a channel of its own.
const AUDIBLE_CHANNEL_ID = 'audible';
const SILENT_CHANNEL_ID = 'silent';

async function createChannels(channelNames: NotificationChannelNames): Promise<void> {
  await Notifications.setNotificationChannelAsync(AUDIBLE_CHANNEL_ID, {
    name: channelNames.audible,
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
  await Notifications.setNotificationChannelAsync(SILENT_CHANNEL_ID, {
    name: channelNames.silent,
    importance: Notifications.AndroidImportance.LOW,
    sound: null,
    enableVibrate: false,
  });
}

async function getPermission(): Promise<NotificationPermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  // Android 13 reports the status `denied` before the first request.
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Clears the stored tap, which would otherwise be reported again when the activity is recreated. */
function consumeTapUrl(response: Notifications.NotificationResponse | null): string | null {
  Notifications.clearLastNotificationResponse();
  const deepLinkUrl = response?.notification.request.content.data?.deepLinkUrl;
  return typeof deepLinkUrl === 'string' ? deepLinkUrl : null;
}

export function createDeviceNotificationGateway(): NotificationGateway {
  // Without a handler, the system drops notifications while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: request.content.data?.silent !== true,
      shouldSetBadge: false,
    }),
  });

  return {
    async schedule(type, title, body, silent, { identifier, deepLinkUrl }) {
      const channelId = silent ? SILENT_CHANNEL_ID : AUDIBLE_CHANNEL_ID;
      await Notifications.scheduleNotificationAsync({
        identifier,
        content: {
          title,
          body,
          sound: !silent,
          interruptionLevel: silent ? 'passive' : 'active',
          data: { type, silent, deepLinkUrl },
        },
        // A trigger with only a channel fires at once; iOS ignores the channel.
        trigger: { channelId },
      });
    },
    async registerDevice(channelNames) {
      if (Platform.OS === 'android') await createChannels(channelNames);
    },
    getPermission,
    async requestPermission() {
      const { status } = await Notifications.requestPermissionsAsync();
      return status === 'granted' ? 'granted' : 'denied';
    },
    consumeInitialTapUrl: async () => consumeTapUrl(Notifications.getLastNotificationResponse()),
    subscribeToTaps(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
        const deepLinkUrl = consumeTapUrl(response);
        if (deepLinkUrl) listener(deepLinkUrl);
      });
      return () => subscription.remove();
    },
  };
}
