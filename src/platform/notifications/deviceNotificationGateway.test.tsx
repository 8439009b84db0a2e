import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceNotificationGateway } from './deviceNotificationGateway';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4, HIGH: 6 },
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const DEEP_LINK_URL = 'kajet://grades';

async function scheduleGrade(silent) {
  jest.replaceProperty(Platform, 'OS', 'android');
  const gateway = createDeviceNotificationGateway();
  await gateway.registerDevice({ audible: 'News', silent: 'Night' });
  await gateway.schedule('grade', 'Zofia', '5', silent, {
    identifier: 'grade-1',
    deepLinkUrl: DEEP_LINK_URL,
  });

  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  const channels = new Map(Notifications.setNotificationChannelAsync.mock.calls);
  return { request, channel: channels.get(request.trigger.channelId) };
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

it('posts a silent notification to a channel without sound or vibration', async () => {
  const { request, channel } = await scheduleGrade(true);

  expect(request.content.sound).toBe(false);
  expect(channel).toMatchObject({ name: 'Night', sound: null, enableVibrate: false });
});

it('posts an audible notification to a channel with the default sound', async () => {
  const { request, channel } = await scheduleGrade(false);

  expect(request.content.sound).toBe(true);
  expect(channel).not.toHaveProperty('sound');
});

it('plays no sound for a silent notification in the foreground', async () => {
  const { request } = await scheduleGrade(true);
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification({ request })).toMatchObject({ shouldPlaySound: false });
});

it('returns the link of the tap that started the app, and clears the tap', async () => {
  const { request } = await scheduleGrade(false);
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });

  expect(await createDeviceNotificationGateway().consumeInitialTapUrl()).toBe(DEEP_LINK_URL);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it.each([
  ['granted', true, 'granted'],
  ['denied', true, 'undetermined'],
  ['denied', false, 'denied'],
])('maps status %s with canAskAgain %s to %s', async (status, canAskAgain, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });

  expect(await createDeviceNotificationGateway().getPermission()).toBe(expectedPermission);
});
