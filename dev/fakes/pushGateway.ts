import axios from 'axios';
import { Platform } from 'react-native';

import type { PushGateway } from '../../src/adapters/types';
import { logFakeCall } from './log';
import type { NotificationCenter, NotificationContent } from './notificationCenter';
import type { FakePermission } from './permission';

const pollIntervalMs = 1000;

interface SentPushes {
  items: (NotificationContent & { id: number })[];
}

/** Polls the dev server's fake sender, and presents each push that it sent to this device. */
export function createFakePushGateway(
  apiUrl: string,
  center: NotificationCenter,
  permission: FakePermission,
): PushGateway {
  // A token for each launch keeps earlier launches' pushes from being presented again.
  const deviceToken = `fake-${Date.now()}-${Math.random().toString(36).slice(2)}`;
  let registeredToken: string | null = null;
  let lastPushId = 0;

  async function pollPushes() {
    const response = await axios
      .get<SentPushes>(`${apiUrl}/dev/pushes`, {
        params: { token: registeredToken, after: lastPushId },
        timeout: 15_000,
      })
      // Like a real push, one that was sent while the device was offline arrives later.
      .catch(() => null);
    for (const { id, title, body, data } of response?.data.items ?? []) {
      lastPushId = id;
      logFakeCall('push.receive', { title, body, data });
      center.present({ title, body, data });
    }
    setTimeout(pollPushes, pollIntervalMs);
  }

  return {
    ...permission,
    async setChannels() {},
    async getDeviceToken() {
      return { token: deviceToken, platform: Platform.OS === 'android' ? 'android' : 'ios' };
    },
    async register(token) {
      logFakeCall('push.register', token);
      const isPolling = registeredToken !== null;
      registeredToken = token;
      if (!isPolling) void pollPushes();
    },
    dismissAll: async () => center.dismiss(),
    onReceive: center.subscribe,
  };
}
