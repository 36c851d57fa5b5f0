import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { KeyValueStorage } from '../adapters/types';

/** Returns a store that saves each change under `key`. Call `persist.rehydrate` before using it. */
export function createPersistedStore<State extends object>(
  storage: KeyValueStorage,
  key: string,
  initialState: State,
) {
  return createStore<State>()(
    persist(() => initialState, {
      name: key,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
}
