import type { QueryClient } from '@tanstack/react-query';

import type { ConfirmedWrite } from '../api/sendWrite';
import type { Schemas, SocketEvent } from '../api/types';
import type { Write } from '../write-queue/types';
import { storeClock, storeLevels } from './clock';
import { storeMessage } from './messages';
import { getNewsKey, storePoll } from './news';
import { refreshQueries } from './queryClient';
import { queryKeys } from './queryKeys';
import { updateCachedEvent } from './schedule';

export function applySocketEvent(queryClient: QueryClient, event: SocketEvent): void {
  switch (event.type) {
    case 'clock':
      storeClock(queryClient, event.data);
      break;
    case 'levels':
      storeLevels(queryClient, event.data.tournamentId, event.data.levels);
      break;
    case 'message':
      storeMessage(queryClient, event.data);
      break;
    case 'invalidate':
      refreshResource(queryClient, event.data);
      break;
  }
}

function refreshResource(queryClient: QueryClient, { clubId, resource }: Schemas['Invalidation']) {
  const queryKey = resource === 'membership' ? queryKeys.me : queryKeys.club(clubId, resource);
  // A new post must be cached even while no screen shows it, so that it opens offline.
  void refreshQueries(queryClient, queryKey, resource === 'news' ? 'all' : 'active');
  if (resource === 'membership' || resource === 'threads') {
    void refreshQueries(queryClient, queryKeys.threads);
  }
}

/**
 * Caches the server's answer before the write leaves the queue, so that the screen never returns to
 * the old state. The refetch discards any response that was requested before the write.
 */
export function applyConfirmedWrite(queryClient: QueryClient, write: ConfirmedWrite): void {
  switch (write.kind) {
    case 'attendance':
      updateCachedEvent(queryClient, write, (event) => ({ ...event, ...write.attendance }));
      refetchWriteTarget(queryClient, write);
      break;
    case 'vote':
      storePoll(queryClient, write.clubId, write.poll);
      break;
    case 'message':
      storeMessage(queryClient, write.message);
      break;
  }
}

export function refetchWriteTarget(queryClient: QueryClient, write: Write): void {
  switch (write.kind) {
    case 'attendance':
      void refreshQueries(queryClient, queryKeys.club(write.clubId, 'schedule', write.eventType));
      break;
    case 'vote':
      void refreshQueries(queryClient, getNewsKey(write.clubId));
      break;
    case 'message':
      // A refused message means that the thread is muted or that the membership has changed.
      void refreshQueries(queryClient, queryKeys.me);
      break;
  }
}
