import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import type { Page } from '../api/types';
import { patchQuery } from './queryClient';

/** How much of a list is kept in storage, and in memory once the member has left it. */
const MAX_KEPT_PAGE_COUNT = 2;

/** The options that make an infinite query follow the API's `nextCursor`. */
export const cursorPagination = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: Page<unknown>) => page.nextCursor ?? undefined,
};

export function getItems<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

export function mapItems<Item, ItemPage extends Page<Item>, Cursor>(
  data: InfiniteData<ItemPage & Page<Item>, Cursor>,
  mapItem: (item: Item) => Item,
): InfiniteData<ItemPage, Cursor> {
  return {
    ...data,
    pages: data.pages.map((page) => ({ ...page, items: page.items.map(mapItem) })),
  };
}

export function keepFirstPages<ItemPage>(data: InfiniteData<ItemPage>): InfiniteData<ItemPage> {
  return {
    pages: data.pages.slice(0, MAX_KEPT_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_KEPT_PAGE_COUNT),
  };
}

/** A refetch requests every cached page again, so this bounds the cost of the later ones. */
export function dropOlderPages(queryClient: QueryClient, queryKey: QueryKey): void {
  const pageCount = queryClient.getQueryData<InfiniteData<unknown>>(queryKey)?.pages.length ?? 0;
  if (pageCount <= MAX_KEPT_PAGE_COUNT) return;
  patchQuery<InfiniteData<unknown>>(queryClient, queryKey, keepFirstPages);
}
