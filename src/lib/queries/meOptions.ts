import { queryOptions } from '@tanstack/react-query';

import type { ApiClient } from '../api/client';
import { queryKeys } from './queryKeys';

export function getMeOptions(api: ApiClient) {
  return queryOptions({
    queryKey: queryKeys.me,
    queryFn: ({ signal }) => api.get('/me', { signal }),
  });
}
