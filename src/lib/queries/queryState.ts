/** The part of a query's result that screens need in order to show its state. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  dataUpdatedAt: number;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

export interface PaginationState {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
}

/** For a list that has items from another source: a first page that has not loaded is its next. */
export function getPaginationState(query: QueryState<unknown> & PaginationState): PaginationState {
  if (query.data !== undefined) return query;
  return {
    hasNextPage: true,
    isFetching: query.isFetching,
    isFetchingNextPage: query.isFetching,
    isFetchNextPageError: query.error !== null,
    fetchNextPage: query.refetch,
  };
}
