import type { NotificationRequestInput } from 'expo-notifications';

import type { LocalNotification } from '../types';
import { createLocalNotifications } from './localNotifications';

let mockScheduled: NotificationRequestInput[] = [];

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  cancelAllScheduledNotificationsAsync: async () => (mockScheduled = []),
  scheduleNotificationAsync: async (request: NotificationRequestInput) =>
    mockScheduled.push(request),
}));

function createNotification(minute: number): LocalNotification {
  return {
    title: `Minute ${minute}`,
    body: 'The break ends soon',
    data: { category: 'live', clubId: 'club-id', target: 'live', targetId: null },
    date: new Date(2027, 0, 15, 20, minute),
  };
}

function getScheduledTitles() {
  return mockScheduled.map(({ content }) => content.title);
}

test("schedules a notification at its date, on its category's channel", async () => {
  const { date, ...content } = createNotification(10);

  await createLocalNotifications().replaceAll([{ ...content, date }]);

  expect(mockScheduled).toMatchObject([
    { content, trigger: { type: 'date', date, channelId: 'live' } },
  ]);
});

test('keeps only the last of two overlapping calls', async () => {
  const { replaceAll } = createLocalNotifications();

  await Promise.all([replaceAll([createNotification(1)]), replaceAll([createNotification(2)])]);

  expect(getScheduledTitles()).toEqual(['Minute 2']);
});

test('keeps the 64 earliest notifications', async () => {
  const latestFirst = Array.from({ length: 70 }, (_, index) => createNotification(69 - index));

  await createLocalNotifications().replaceAll(latestFirst);

  expect(getScheduledTitles()).toEqual(Array.from({ length: 64 }, (_, index) => `Minute ${index}`));
});
