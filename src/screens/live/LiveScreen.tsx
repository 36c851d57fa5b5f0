import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ClubHeader } from '../../components/ClubHeader';
import { MembershipGate } from '../../components/MembershipGate';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Gradient } from '../../components/ui';
import { isLive } from '../../lib/queries/clock';
import { useSelectedMembership } from '../../lib/queries/memberships';
import { getItems } from '../../lib/queries/pagination';
import { useEventList } from '../../lib/queries/schedule';
import type { TabParamList } from '../../lib/routes';
import { useQueueEntries } from '../../lib/session/sessionContext';
import { applyPendingAttendance } from '../../lib/write-queue/applyPending';
import { ThemeProvider } from '../../theme';
import { LiveClock } from './LiveClock';
import { LiveSkeleton } from './LiveSkeleton';
import { NoLiveTournament } from './NoLiveTournament';
import { TournamentPicker } from './TournamentPicker';

export function LiveScreen({ route, navigation }: BottomTabScreenProps<TabParamList, 'Live'>) {
  const { t } = useTranslation();
  const membership = useSelectedMembership();
  return (
    <Screen>
      <MembershipGate membership={membership} header={<ClubHeader title={t('common.tabs.Live')} />}>
        {({ club }) => (
          <ThemeProvider scheme="dark" brandColor={club.brandColor}>
            <LiveContent
              clubId={club.id}
              selectedId={route.params?.tournamentId}
              onSelect={(tournamentId) => navigation.setParams({ tournamentId })}
            />
          </ThemeProvider>
        )}
      </MembershipGate>
    </Screen>
  );
}

interface ContentProps {
  clubId: string;
  selectedId: string | undefined;
  onSelect: (tournamentId: string) => void;
}

function LiveContent({ clubId, selectedId, onSelect }: ContentProps) {
  const { t } = useTranslation();
  const query = useEventList(clubId, 'tournament', 'upcoming');
  const entries = useQueueEntries((write) => write.kind === 'attendance');

  const tournaments = getItems(query.data);
  const liveTournaments = tournaments.filter(isLive);
  const tournament =
    liveTournaments.find(({ id }) => id === selectedId) ??
    liveTournaments.find((candidate) => applyPendingAttendance(candidate, entries).isAttending) ??
    liveTournaments[0];
  const hasPicker = tournament !== undefined && liveTournaments.length > 1;

  return (
    <Gradient variant="live" style={styles.screen}>
      <ClubHeader isTransparent title={tournament?.title ?? t('common.tabs.Live')} />
      {hasPicker && (
        <TournamentPicker
          tournaments={liveTournaments}
          selectedId={tournament.id}
          onSelect={onSelect}
        />
      )}
      <QueryContent query={query} skeleton={<LiveSkeleton />} isOnGradient>
        {() => (
          <ScrollContent onRefresh={query.refetch}>
            {tournament ? (
              <LiveClock key={tournament.id} tournament={tournament} />
            ) : (
              <NoLiveTournament tournaments={tournaments} />
            )}
          </ScrollContent>
        )}
      </QueryContent>
    </Gradient>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
