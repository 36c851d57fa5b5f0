import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { PushData } from '../adapters/types';
import { getErrorMessage } from '../lib/api/errorMessage';
import type { Me } from '../lib/api/types';
import { useAdapters, useShowNotice } from '../lib/appContext';
import { updateCachedMe, useMe } from '../lib/queries/me';
import { useSelectClub } from '../lib/queries/memberships';
import type { ScreenProps } from '../lib/routes';
import { useSession } from '../lib/session/sessionContext';

type HomeNavigation = ScreenProps<'Home'>['navigation'];

/** Replaces whatever is open, so that Back leads to the tab that the item belongs to. */
function navigateToTarget(navigation: HomeNavigation, { clubId, target, targetId }: PushData) {
  switch (target) {
    case 'live':
      navigation.popTo('Home', {
        screen: 'Live',
        params: targetId === null ? undefined : { tournamentId: targetId },
      });
      break;
    case 'news':
      navigation.popTo('Home', { screen: 'News', params: { postId: targetId ?? undefined } });
      break;
    case 'thread':
      navigation.popTo('Home', { screen: 'Messages' });
      navigation.navigate('Thread', { clubId });
      break;
    case 'results':
      navigation.popTo('Home', { screen: 'Me' });
      navigation.navigate('Results');
      break;
    // This includes an approved application, and a target that only a later version knows.
    default:
      navigation.popTo('Home', { screen: 'Schedule' });
      if (targetId === null) break;
      if (target === 'tournament') {
        navigation.navigate('TournamentDetail', { clubId, tournamentId: targetId });
      } else if (target === 'cashNight') {
        navigation.navigate('CashNightDetail', { clubId, cashNightId: targetId });
      }
  }
}

/** Opens the club and the item of a tapped notification. Call it in the Home screen. */
export function useNotificationTaps(): void {
  const { t } = useTranslation();
  const navigation = useNavigation<HomeNavigation>();
  const { push } = useAdapters();
  const { api, queryClient } = useSession();
  const cachedMe = useMe();
  const selectClub = useSelectClub();
  const showNotice = useShowNotice();

  /** Asks the server about a club that is not cached, which may just have approved the member. */
  async function checkMembership(clubId: string): Promise<boolean> {
    const isMember = (me: Me) => me.memberships.some((other) => other.clubId === clubId);
    if (isMember(cachedMe)) return true;
    const currentMe = await api.get('/me');
    updateCachedMe(queryClient, () => currentMe);
    return isMember(currentMe);
  }

  const openNotification = useEffectEvent(async (data: PushData) => {
    const showFailure = (message: string) =>
      showNotice({ tone: 'error', title: t('notifications.openFailed'), message });
    try {
      if (await checkMembership(data.clubId)) {
        selectClub(data.clubId);
        navigateToTarget(navigation, data);
      } else if (data.target === 'application') {
        navigation.popTo('Home', { screen: 'Me' });
      } else {
        showFailure(t('clubs.notMemberMessage'));
      }
    } catch (error) {
      showFailure(getErrorMessage(t, error));
    }
  });

  useEffect(
    () =>
      push.onReceive(({ data, isOpened }) => {
        if (isOpened) void openNotification(data);
      }),
    [push],
  );
}
