import {
  infiniteQueryOptions,
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';

import type { ApiClient } from '../api/client';
import type { NewsPost, Page, Poll } from '../api/types';
import { useSession } from '../session/sessionContext';
import { cursorPagination, mapItems } from './pagination';
import { patchQuery } from './queryClient';
import { queryKeys } from './queryKeys';

export function getNewsKey(clubId: string) {
  return queryKeys.club(clubId, 'news');
}

export function getNewsOptions(api: ApiClient, clubId: string) {
  return infiniteQueryOptions({
    ...cursorPagination,
    queryKey: getNewsKey(clubId),
    queryFn: ({ pageParam, signal }) =>
      api.get('/clubs/{id}/news', { id: clubId, query: { cursor: pageParam }, signal }),
  });
}

export function useNews(clubId: string) {
  return useInfiniteQuery(getNewsOptions(useSession().api, clubId));
}

export function storePoll(queryClient: QueryClient, clubId: string, poll: Poll): void {
  patchQuery<InfiniteData<Page<NewsPost>>>(queryClient, getNewsKey(clubId), (data) =>
    mapItems(data, (post: NewsPost) => (post.poll?.id === poll.id ? { ...post, poll } : post)),
  );
}
