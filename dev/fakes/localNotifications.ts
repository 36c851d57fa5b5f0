import type { LocalNotifications } from '../../src/adapters/types';
import { logFakeCall } from './log';
import type { NotificationCenter } from './notificationCenter';

export function createFakeLocalNotifications(center: NotificationCenter): LocalNotifications {
  let timers: ReturnType<typeof setTimeout>[] = [];

  return {
    requestExactDelivery: async () => logFakeCall('localNotifications.requestExactDelivery'),
    async replaceAll(notifications) {
      logFakeCall('localNotifications.replaceAll', notifications);
      timers.forEach(clearTimeout);
      timers = notifications.map(({ date, ...content }) =>
        setTimeout(() => center.present(content), date.getTime() - Date.now()),
      );
    },
  };
}
