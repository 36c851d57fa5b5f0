import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { pushGateway } from './pushGateway';

let mockLastResponse: Notifications.NotificationResponse | null = null;
const mockRemove = jest.fn();

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 'default', HIGH: 'high' },
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: 'raw-token' }),
  addNotificationReceivedListener: jest.fn(() => ({ remove: mockRemove })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: mockRemove })),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse: () => (mockLastResponse = null),
}));

const notifications = jest.mocked(Notifications);
const content = {
  title: 'Oslo Pokerklubb',
  body: 'New message',
  data: { category: 'messages', clubId: 'club-id', target: 'thread', targetId: 'thread-id' },
};
const handler = jest.fn();

function createNotification(data: object = content.data) {
  return { request: { content: { ...content, data } } } as Notifications.Notification;
}

function createResponse() {
  return { notification: createNotification(), actionIdentifier: 'default' };
}

beforeEach(() => jest.clearAllMocks());

test('returns the raw device token with the platform', async () => {
  await expect(pushGateway.getDeviceToken()).resolves.toEqual({
    token: 'raw-token',
    platform: Platform.OS,
  });
});

test('creates a channel for each category on Android only', async () => {
  await pushGateway.setChannels({
    schedule: 'Program',
    live: 'Live',
    news: 'Nyheter',
    messages: 'Meldinger',
    application: 'Søknader',
  });

  expect(notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({
      ios: [],
      android: [
        ['schedule', { name: 'Program', importance: 'default' }],
        ['live', { name: 'Live', importance: 'high' }],
        ['news', { name: 'Nyheter', importance: 'default' }],
        ['messages', { name: 'Meldinger', importance: 'high' }],
        ['application', { name: 'Søknader', importance: 'default' }],
      ],
    }),
  );
});

test('presents notifications in the foreground after registration', async () => {
  await pushGateway.register('raw-token');

  const notificationHandler = notifications.setNotificationHandler.mock.lastCall?.[0];
  expect(await notificationHandler?.handleNotification(createNotification())).toMatchObject({
    shouldShowBanner: true,
  });
});

test('reports an arriving notification as not opened', () => {
  pushGateway.onReceive(handler);

  notifications.addNotificationReceivedListener.mock.lastCall?.[0](createNotification());

  expect(handler.mock.calls).toEqual([[{ ...content, isOpened: false }]]);
});

test('reports a tap as opened', () => {
  pushGateway.onReceive(handler);

  notifications.addNotificationResponseReceivedListener.mock.lastCall?.[0](createResponse());

  expect(handler.mock.calls).toEqual([[{ ...content, isOpened: true }]]);
});

test('reports the tap that launched the app once', () => {
  mockLastResponse = createResponse();

  pushGateway.onReceive(handler);
  pushGateway.onReceive(handler);

  expect(handler.mock.calls).toEqual([[{ ...content, isOpened: true }]]);
});

test('ignores a notification without push data', () => {
  pushGateway.onReceive(handler);

  notifications.addNotificationReceivedListener.mock.lastCall?.[0](createNotification({}));

  expect(handler).not.toHaveBeenCalled();
});

test('removes both listeners on unsubscribe', () => {
  pushGateway.onReceive(handler)();

  expect(mockRemove).toHaveBeenCalledTimes(2);
});
