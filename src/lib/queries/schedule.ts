import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';

import type { ApiClient } from '../api/client';
import type { CashNight, EventType, Page, Period, Tournament } from '../api/types';
import { useSession } from '../session/sessionContext';
import { keepNewerClocks } from './clock';
import { cursorPagination, getItems, mapItems } from './pagination';
import { queryKeys } from './queryKeys';
import type { QueryState } from './queryState';

export interface EventByType {
  tournament: Tournament;
  cash: CashNight;
}

export type ScheduleEvent = Tournament | CashNight;

export type EventPage<Event> = Page<Event> & { totalCount: number | null };

export interface EventReference<Type extends EventType = EventType> {
  clubId: string;
  eventType: Type;
  eventId: string;
}

const EVENT_PATHS = {
  tournament: { list: '/clubs/{id}/tournaments', detail: '/tournaments/{id}' },
  cash: { list: '/clubs/{id}/cash-nights', detail: '/cash-nights/{id}' },
} as const;

function getEventListKey(clubId: string, eventType: EventType, period: Period) {
  return queryKeys.club(clubId, 'schedule', eventType, 'list', period);
}

function getEventDetailKey({ clubId, eventType, eventId }: EventReference) {
  return queryKeys.club(clubId, 'schedule', eventType, 'detail', eventId);
}

export function getEventListOptions<Type extends EventType>(
  api: ApiClient,
  clubId: string,
  eventType: Type,
  period: Period,
) {
  return {
    ...cursorPagination,
    queryKey: getEventListKey(clubId, eventType, period),
    structuralSharing: eventType === 'tournament' && period === 'upcoming' ? keepNewerClocks : true,
    queryFn: ({ pageParam, signal }: { pageParam?: string; signal: AbortSignal }) =>
      api.get(EVENT_PATHS[eventType].list, {
        id: clubId,
        query: { period, cursor: pageParam },
        signal,
      }) as Promise<EventPage<EventByType[Type]>>,
  };
}

/** Upcoming tournaments carry their levels and clock, so this one query also serves Live. */
export function useEventList<Type extends EventType>(
  clubId: string,
  eventType: Type,
  period: Period,
) {
  return useInfiniteQuery(getEventListOptions(useSession().api, clubId, eventType, period));
}

/** Takes the event from the upcoming list, which is cached, and fetches any other by its ID. */
export function useEvent<Type extends EventType>(
  reference: EventReference<Type>,
): QueryState<EventByType[Type]> {
  const { clubId, eventType, eventId } = reference;
  const { api } = useSession();
  const listQuery = useEventList(clubId, eventType, 'upcoming');
  const listedEvent = getItems(listQuery.data).find(({ id }) => id === eventId);
  const detailQuery = useQuery({
    queryKey: getEventDetailKey(reference),
    queryFn: ({ signal }) =>
      api.get(EVENT_PATHS[eventType].detail, { id: eventId, signal }) as Promise<EventByType[Type]>,
    enabled: listedEvent === undefined,
  });
  return listedEvent ? { ...listQuery, data: listedEvent } : detailQuery;
}

export function updateCachedEvent<Type extends EventType>(
  queryClient: QueryClient,
  reference: EventReference<Type>,
  update: (event: EventByType[Type]) => EventByType[Type],
): void {
  type Event = EventByType[Type];
  const { clubId, eventType, eventId } = reference;
  queryClient.setQueryData<InfiniteData<EventPage<Event>>>(
    getEventListKey(clubId, eventType, 'upcoming'),
    (data) =>
      data && mapItems(data, (event: Event) => (event.id === eventId ? update(event) : event)),
  );
  queryClient.setQueryData<Event>(getEventDetailKey(reference), (event) => event && update(event));
}
