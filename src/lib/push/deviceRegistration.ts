import type { PushGateway, Unsubscribe } from '../../adapters/types';
import type { ApiClient } from '../api/client';
import { getBackoffDelayMs } from '../backoff';

/** A build without push credentials fails every attempt, so the retries must end. */
const MAX_RETRY_COUNT = 6;

interface RegistrationOptions {
  push: PushGateway;
  api: ApiClient;
  /** The language of the pushes that the server sends to this device. */
  locale: string;
}

/**
 * Sends the device's token to the server, and retries a failure with backoff. Returns the function
 * that cancels it, after which no request is sent, even if the system delivers the token later.
 */
export function startDeviceRegistration({ push, api, locale }: RegistrationOptions): Unsubscribe {
  const controller = new AbortController();
  const { signal } = controller;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function registerDevice(retryCount: number): Promise<void> {
    try {
      const { token, platform } = await push.getDeviceToken();
      await api.post('/devices', { body: { token, platform, locale }, signal });
      await push.register(token);
    } catch {
      if (signal.aborted || retryCount === MAX_RETRY_COUNT) return;
      retryTimer = setTimeout(() => registerDevice(retryCount + 1), getBackoffDelayMs(retryCount));
    }
  }

  void registerDevice(0);
  return () => {
    controller.abort();
    clearTimeout(retryTimer);
  };
}
