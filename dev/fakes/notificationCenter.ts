import { createStore } from 'zustand';

import type { PushNotification, Unsubscribe } from '../../src/adapters/types';

export type NotificationContent = Omit<PushNotification, 'isOpened'>;

type Handler = (notification: PushNotification) => void;

export type NotificationCenter = ReturnType<typeof createNotificationCenter>;

/** The operating system's part: holds the presented notification and reports it to the app. */
export function createNotificationCenter() {
  const handlers = new Set<Handler>();
  const store = createStore<{ presented: NotificationContent | null }>(() => ({ presented: null }));

  function dismiss() {
    store.setState({ presented: null });
  }

  return {
    store,
    dismiss,
    present(content: NotificationContent) {
      store.setState({ presented: content });
      handlers.forEach((handler) => handler({ ...content, isOpened: false }));
    },
    open(content: NotificationContent) {
      dismiss();
      handlers.forEach((handler) => handler({ ...content, isOpened: true }));
    },
    subscribe(handler: Handler): Unsubscribe {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
