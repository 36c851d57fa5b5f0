import { useMutation, useQuery, type QueryClient } from '@tanstack/react-query';

import type { Me, Schemas } from '../api/types';
import { useSession } from '../session/sessionContext';
import { getMeOptions } from './meOptions';
import { refreshQueries } from './queryClient';
import { queryKeys } from './queryKeys';

export function useMeQuery() {
  return useQuery(getMeOptions(useSession().api));
}

/** For screens after onboarding, which the navigator shows only once `GET /me` has data. */
export function useMe(): Me {
  const { data } = useQuery({ ...getMeOptions(useSession().api), refetchOnMount: false });
  if (!data) throw new Error('useMe was called before GET /me had data.');
  return data;
}

/** Shows a change that the server has confirmed at once, and refetches the rest behind it. */
export function updateCachedMe(queryClient: QueryClient, update: (me: Me) => Me): void {
  queryClient.setQueryData<Me>(queryKeys.me, (me) => me && update(me));
  void refreshQueries(queryClient, queryKeys.me);
}

export function useUpdateProfile() {
  const { api, queryClient } = useSession();
  return useMutation({
    mutationFn: (body: Schemas['ProfileUpdate']) => api.patch('/me', { body }),
    onSuccess: (profile) => updateCachedMe(queryClient, (me) => ({ ...me, profile })),
  });
}

export function useRegeneratePlayerCode() {
  const { api, queryClient } = useSession();
  return useMutation({
    mutationFn: () => api.post('/me/player-code'),
    onSuccess: (profile) => updateCachedMe(queryClient, (me) => ({ ...me, profile })),
  });
}
