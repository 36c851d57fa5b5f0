import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { QueueEntry } from '../write-queue/types';
import type { LocalState } from './localState';
import type { MemberSession } from './memberSession';

export const SessionContext = createContext<MemberSession | null>(null);

export function useSession(): MemberSession {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession needs an enclosing SessionContext.');
  return session;
}

export function useIsOffline(): boolean {
  return useStore(useSession().connectivity.store, (state) => state.isOffline);
}

export function useQueueEntries(): QueueEntry[] {
  return useStore(useSession().writeQueue.store, (state) => state.entries);
}

export function useLocalState<Value>(selectValue: (state: LocalState) => Value): Value {
  return useStore(useSession().localState, selectValue);
}
