import type { InfiniteData } from '@tanstack/react-query';

import type { Page } from '../api/types';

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
