import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { QueueEntry, Write } from '../write-queue/types';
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

/** With `isRelevant`, the caller renders again only when the entries that match it change. */
export function useQueueEntries(isRelevant: (write: Write) => boolean = () => true): QueueEntry[] {
  return useStore(
    useSession().writeQueue.store,
    useShallow(({ entries }) => entries.filter(({ write }) => isRelevant(write))),
  );
}

export function useLocalState<Value>(selectValue: (state: LocalState) => Value): Value {
  return useStore(useSession().localState, selectValue);
}
