import type { QueryClient } from '@tanstack/react-query';

import type { ConfirmedWrite } from '../api/sendWrite';
import type { Me, Schemas, SocketEvent } from '../api/types';
import type { MemberSession } from '../session/memberSession';
import type { Write } from '../write-queue/types';
import { storeClock, storeLevels } from './clock';
import { storeMessage } from './messages';
import { getNewsKey, storePoll } from './news';
import { prefetchClubResource } from './prefetch';
import { refreshQueries } from './queryClient';
import { queryKeys } from './queryKeys';
import { updateCachedEvent } from './schedule';

export function applySocketEvent(session: MemberSession, event: SocketEvent): void {
  const { queryClient } = session;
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
      void refreshResource(session, event.data);
      break;
  }
}

async function refreshResource(
  session: MemberSession,
  { clubId, resource }: Schemas['Invalidation'],
) {
  const { queryClient } = session;
  if (resource === 'membership' || resource === 'threads') {
    void refreshQueries(queryClient, queryKeys.threads);
  }
  if (resource === 'membership') return refreshQueries(queryClient, queryKeys.me);

  await refreshQueries(queryClient, queryKeys.club(clubId, resource));
  // The change must be cached even while no screen shows it, so that it opens offline.
  const membership = queryClient
    .getQueryData<Me>(queryKeys.me)
    ?.memberships.find((candidate) => candidate.clubId === clubId);
  if (membership) prefetchClubResource(session, membership, resource);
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
