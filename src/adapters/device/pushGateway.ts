import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushData, PushGateway, PushNotification } from '../types';
import { enableForegroundNotifications } from './foregroundNotifications';
import { toPermissionStatus, toRequestResult } from './permissionStatus';

const urgentCategories = ['live', 'messages'];

/** Returns null for a notification that names no club and target, such as a console test. */
function parseNotification(
  { request: { content } }: Notifications.Notification,
  isOpened: boolean,
): PushNotification | null {
  const { category, clubId, target, targetId = null } = (content.data ?? {}) as Partial<PushData>;
  if (!category || !clubId || !target) return null;
  return {
    title: content.title ?? '',
    body: content.body ?? '',
    data: { category, clubId, target, targetId },
    isOpened,
  };
}

export const pushGateway: PushGateway = {
  getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),

  requestPermission: async () => toRequestResult(await Notifications.requestPermissionsAsync()),

  async setChannels(names) {
    if (Platform.OS !== 'android') return;
    const { HIGH, DEFAULT } = Notifications.AndroidImportance;
    for (const [category, name] of Object.entries(names)) {
      const importance = urgentCategories.includes(category) ? HIGH : DEFAULT;
      await Notifications.setNotificationChannelAsync(category, { name, importance });
    }
  },

  async getDeviceToken() {
    const devicePushToken = await Notifications.getDevicePushTokenAsync();
    return {
      token: devicePushToken.data as string,
      platform: Platform.OS === 'ios' ? 'ios' : 'android',
    };
  },

  // The system already routes the token's notifications to the app.
  register: async () => enableForegroundNotifications(),

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  onReceive(handler) {
    function reportNotification(notification: Notifications.Notification, isOpened: boolean) {
      const parsed = parseNotification(notification, isOpened);
      if (parsed) handler(parsed);
    }

    function reportTap(response: Notifications.NotificationResponse) {
      // Otherwise the next subscriber would take this tap for the one that launched the app.
      Notifications.clearLastNotificationResponse();
      reportNotification(response.notification, true);
    }

    const subscriptions = [
      Notifications.addNotificationReceivedListener((event) => reportNotification(event, false)),
      Notifications.addNotificationResponseReceivedListener(reportTap),
    ];
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
