import type { QueryClient } from '@tanstack/react-query';

import type { ConfirmedWrite } from '../api/sendWrite';
import type { SocketEvent } from '../api/types';
import type { Write } from '../write-queue/types';
import { storeClock, storeLevels } from './clock';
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
    case 'invalidate': {
      const { clubId, resource } = event.data;
      const queryKey = resource === 'membership' ? queryKeys.me : queryKeys.club(clubId, resource);
      void refreshQueries(queryClient, queryKey);
      break;
    }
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
      break;
  }
  refetchWriteTarget(queryClient, write);
}

export function refetchWriteTarget(queryClient: QueryClient, write: Write): void {
  switch (write.kind) {
    case 'attendance':
      void refreshQueries(queryClient, queryKeys.club(write.clubId, 'schedule', write.eventType));
      break;
  }
}
