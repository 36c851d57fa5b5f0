import type { Page } from '../lib/api/types';

/** The API's default. */
export const PAGE_SIZE = 30;

/** Returns the page after the item whose ID is `cursor`. */
export function paginate<Item extends { id: string }>(
  items: Item[],
  cursor: string | undefined,
): Page<Item> {
  const start = items.findIndex(({ id }) => id === cursor) + 1;
  const pageItems = items.slice(start, start + PAGE_SIZE);
  const hasNextPage = start + PAGE_SIZE < items.length;
  return { items: pageItems, nextCursor: hasNextPage ? (pageItems.at(-1)?.id ?? null) : null };
}
