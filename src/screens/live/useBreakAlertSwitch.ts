import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tournament } from '../../lib/api/types';
import { useAdapters, useShowNotice } from '../../lib/appContext';
import { useLocalState, useSession } from '../../lib/session/sessionContext';

/** The member plays one tournament at a time, so turning one's alert on turns another's off. */
export function useBreakAlertSwitch({ id: tournamentId, clubId }: Tournament) {
  const { t } = useTranslation();
  const { push, localNotifications, systemApps } = useAdapters();
  const { localState } = useSession();
  const showNotice = useShowNotice();
  const isEnabled = useLocalState((state) => state.breakAlert?.tournamentId === tournamentId);
  const [isDenied, setIsDenied] = useState(false);

  const showFailure = () => showNotice({ tone: 'error', title: t('live.breakAlert.failed') });

  async function enableAlert(): Promise<void> {
    const isGranted = (await push.requestPermission()) === 'granted';
    setIsDenied(!isGranted);
    if (!isGranted) return;
    await localNotifications.requestExactDelivery();
    localState.setState({ breakAlert: { clubId, tournamentId } });
  }

  return {
    isEnabled,
    isDenied,
    setIsEnabled(value: boolean): void {
      if (value) enableAlert().catch(showFailure);
      else localState.setState({ breakAlert: null });
    },
    openSettings(): void {
      systemApps.openSettings().then(() => setIsDenied(false), showFailure);
    },
  };
}
