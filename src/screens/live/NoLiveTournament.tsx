import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SeeScheduleButton } from '../../components/SeeScheduleButton';
import { Icon, StateMessage, Text, Touchable } from '../../components/ui';
import { useFormatters } from '../../i18n/format';
import type { Tournament } from '../../lib/api/types';
import { createStyles, radii, spacing } from '../../theme';

/** `tournaments` are the club's upcoming ones, soonest first. */
export function NoLiveTournament({ tournaments }: { tournaments: Tournament[] }) {
  const { t } = useTranslation();
  const nextTournament = tournaments.find(
    ({ status }) => status === 'scheduled' || status === 'registering',
  );

  return (
    <StateMessage
      icon="timer-outline"
      tone="onGradient"
      title={t('live.emptyTitle')}
      message={t('live.emptyMessage')}
    >
      {nextTournament ? <NextTournamentCard tournament={nextTournament} /> : <SeeScheduleButton />}
    </StateMessage>
  );
}

function NextTournamentCard({ tournament }: { tournament: Tournament }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { formatDay, formatTime } = useFormatters();
  const { id: tournamentId, clubId, title, startsAt } = tournament;

  return (
    <Touchable
      pressedScale={0.98}
      onPress={() => navigation.navigate('TournamentDetail', { clubId, tournamentId })}
      style={styles.card}
    >
      <View style={styles.text}>
        <Text variant="overline" color="highlight">
          {t('live.nextTournament')}
        </Text>
        <Text variant="cardTitle" color="onGradient">
          {title}
        </Text>
        <Text variant="caption" color="onGradientSecondary">
          {`${formatDay(startsAt)} · ${formatTime(startsAt)}`}
        </Text>
      </View>
      <Icon name="chevron-forward" color="onGradientSecondary" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.gradientOverlay,
  },
  text: { flex: 1, gap: spacing.xxs },
}));
