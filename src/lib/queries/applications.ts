import { useMutation, type QueryClient } from '@tanstack/react-query';

import type { Application, Schemas } from '../api/types';
import { useSession } from '../session/sessionContext';
import { updateCachedMe } from './me';
import { queryKeys } from './queryKeys';

function storeApplication(queryClient: QueryClient, application: Application): void {
  updateCachedMe(queryClient, (me) => ({
    ...me,
    applications: [
      application,
      ...me.applications.filter(({ clubId }) => clubId !== application.clubId),
    ],
  }));
}

export function useApplyToClub() {
  const { api, queryClient } = useSession();
  return useMutation({
    mutationFn: (body: Schemas['ApplicationInput']) => api.post('/applications', { body }),
    onSuccess: (application) => storeApplication(queryClient, application),
    // A refusal means that the cached applications or memberships may be out of date.
    onError: () => void queryClient.invalidateQueries({ queryKey: queryKeys.me }),
  });
}

export function useWithdrawApplication(application: Application) {
  const { api, queryClient } = useSession();
  return useMutation({
    mutationFn: () => api.delete('/applications/{id}', { id: application.id }),
    onSuccess: () => storeApplication(queryClient, { ...application, status: 'withdrawn' }),
    onError: () => void queryClient.invalidateQueries({ queryKey: queryKeys.me }),
  });
}
