import type { KeyValueStorage } from '../../adapters/types';
import { createPersistedStore } from '../persistedStore';

/** What the phone remembers for one profile, apart from the query cache and the write queue. */
export interface LocalState {
  profileId: string;
  selectedClubId: string | null;
  /** True from Profile setup until the member has left Join club. */
  isJoinStepPending: boolean;
  /** Unsent text, by thread ID. */
  drafts: Record<string, string>;
  /** The ID of the last message that the member has read, by thread ID, until the server has it. */
  unsentReadMarks: Record<string, string>;
  /** The tournament whose breaks the member wants alerts for. */
  breakAlert: { clubId: string; tournamentId: string } | null;
  hasSeenPushPrompt: boolean;
}

export type LocalStateStore = ReturnType<typeof createLocalStateStore>;

export function createLocalStateStore(storage: KeyValueStorage, profileId: string) {
  return createPersistedStore<LocalState>(storage, 'klover.localState', {
    profileId,
    selectedClubId: null,
    isJoinStepPending: false,
    drafts: {},
    unsentReadMarks: {},
    breakAlert: null,
    hasSeenPushPrompt: false,
  });
}

/** Restores the stored state, unless it belongs to another profile. */
export async function loadLocalState(store: LocalStateStore): Promise<void> {
  const initialState = store.getInitialState();
  await store.persist.rehydrate();
  if (store.getState().profileId !== initialState.profileId) store.setState(initialState, true);
}
