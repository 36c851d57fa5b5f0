import * as Notifications from 'expo-notifications';

import type { LocalNotification, LocalNotifications } from '../types';
import { enableForegroundNotifications } from './foregroundNotifications';
import { createSerialQueue } from './serialQueue';

/** iOS keeps no more pending notifications than this. */
const maxScheduledCount = 64;

async function replaceScheduled(notifications: LocalNotification[]) {
  await Notifications.cancelAllScheduledNotificationsAsync();
  const earliest = [...notifications]
    .sort((first, second) => first.date.getTime() - second.date.getTime())
    .slice(0, maxScheduledCount);
  for (const { title, body, data, date } of earliest) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: { ...data }, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: data.category,
      },
    });
  }
}

export function createLocalNotifications(): LocalNotifications {
  enableForegroundNotifications();
  const enqueue = createSerialQueue();
  return {
    async requestExactDelivery() {
      await Notifications.requestExactAlarmPermissionsAsync();
    },
    replaceAll: (notifications) => enqueue(() => replaceScheduled(notifications)),
  };
}
