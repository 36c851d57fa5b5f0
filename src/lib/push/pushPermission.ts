import { createStore } from 'zustand/vanilla';

import type { PermissionStatus, PushGateway } from '../../adapters/types';

interface PushPermissionState {
  /** Null until the system has reported it. */
  status: PermissionStatus | null;
  /** Reads the status without prompting. A failure keeps the last known one. */
  refreshStatus(): Promise<void>;
  requestPermission(): Promise<PermissionStatus>;
}

export function createPushPermissionStore(push: PushGateway) {
  return createStore<PushPermissionState>((set, get) => ({
    status: null,
    async refreshStatus() {
      set({ status: await push.getPermission().catch(() => get().status) });
    },
    async requestPermission() {
      const status = await push.requestPermission();
      set({ status });
      return status;
    },
  }));
}
