import { useMutation, useMutationState } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../api/errorMessage';
import type { NotificationPreferences } from '../api/types';
import { useShowNotice } from '../appContext';
import { useSession } from '../session/sessionContext';
import { updateCachedMe, useMe } from './me';
import { getMeOptions } from './meOptions';

type PreferenceChange = Partial<NotificationPreferences>;

const MUTATION_ID = 'notificationPreferences';

/** Returns the stored preferences, with the changes that are still being saved applied. */
export function useNotificationPreferences(): NotificationPreferences {
  const { notificationPreferences } = useMe();
  const pendingChanges = useMutationState({
    filters: { mutationKey: [MUTATION_ID], status: 'pending' },
    select: ({ state }) => state.variables as PreferenceChange,
  });
  return pendingChanges.reduce<NotificationPreferences>(
    (preferences, change) => ({ ...preferences, ...change }),
    notificationPreferences,
  );
}

export function useChangeNotificationPreferences() {
  const { t } = useTranslation();
  const { api, queryClient } = useSession();
  const showNotice = useShowNotice();

  return useMutation({
    mutationKey: [MUTATION_ID],
    // A request replaces every preference, so each one waits for the answer to the one before it.
    scope: { id: MUTATION_ID },
    mutationFn: async (change: PreferenceChange) => {
      const { notificationPreferences } = await queryClient.ensureQueryData(getMeOptions(api));
      const body = { ...notificationPreferences, ...change };
      return api.put('/me/notification-preferences', { body });
    },
    onSuccess: (notificationPreferences) =>
      updateCachedMe(queryClient, (me) => ({ ...me, notificationPreferences })),
    onError: (error) =>
      showNotice({
        tone: 'error',
        title: t('notifications.saveFailed'),
        message: getErrorMessage(t, error),
      }),
  });
}
