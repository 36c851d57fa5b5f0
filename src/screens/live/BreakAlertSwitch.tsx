import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, SwitchRow } from '../../components/ui';
import type { Tournament } from '../../lib/api/types';
import { useAppServices, useShowNotice } from '../../lib/appContext';
import { setLocalizedChannels } from '../../lib/push/channels';
import { usePushPermission } from '../../lib/push/usePushPermission';
import { useLocalState, useSession } from '../../lib/session/sessionContext';
import { createStyles, radii, spacing } from '../../theme';

/** The member plays one tournament at a time, so turning one's alert on turns another's off. */
export function BreakAlertSwitch({ tournament }: { tournament: Tournament }) {
  const { id: tournamentId, clubId } = tournament;
  const { t } = useTranslation();
  const styles = useStyles();
  const { adapters, pushPermission } = useAppServices();
  const { status, openSettings } = usePushPermission();
  const { localState } = useSession();
  const showNotice = useShowNotice();
  const isRequested = useLocalState((state) => state.breakAlert?.tournamentId === tournamentId);
  const isEnabled = isRequested && status === 'granted';

  // The request outlasts a denial, so the alert starts once the member allows notifications.
  async function requestAlert(): Promise<void> {
    await setLocalizedChannels(adapters.push, t);
    const answer = await pushPermission.getState().requestPermission();
    if (answer === 'granted') await adapters.localNotifications.requestExactDelivery();
    localState.setState({ breakAlert: { clubId, tournamentId } });
  }

  function handleChange(value: boolean): void {
    if (!value) localState.setState({ breakAlert: null });
    else
      requestAlert().catch(() => showNotice({ tone: 'error', title: t('live.breakAlert.failed') }));
  }

  return (
    <View style={styles.panel}>
      <SwitchRow
        title={t('live.breakAlert.label')}
        subtitle={isEnabled ? t('live.breakAlert.hint') : undefined}
        value={isEnabled}
        onChange={handleChange}
      />
      {isRequested && status === 'denied' && (
        <ListRow
          icon="notifications-off-outline"
          title={t('live.breakAlert.denied')}
          subtitle={t('common.openSettings')}
          onPress={openSettings}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    marginTop: spacing.sm,
    paddingHorizontal: 13,
    borderWidth: 1,
    borderRadius: radii.button,
    borderColor: colors.gradientOverlay,
    backgroundColor: colors.gradientInset,
  },
}));
