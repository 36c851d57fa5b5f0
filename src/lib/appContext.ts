import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Adapters } from '../adapters/types';
import type { AppServices } from './appServices';
import type { Notice } from './notices';
import type { Preferences } from './preferences';

export const AppContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const services = use(AppContext);
  if (!services) throw new Error('useAppServices needs an enclosing AppContext.');
  return services;
}

export function useAdapters(): Adapters {
  return useAppServices().adapters;
}

export function usePreference<Key extends keyof Preferences>(key: Key): Preferences[Key] {
  return useStore(useAppServices().preferences, (preferences) => preferences[key]);
}

export function useShowNotice(): (notice: Notice) => void {
  return useStore(useAppServices().notices, (state) => state.showNotice);
}
