import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClubHeader } from '../../components/ClubHeader';
import { Screen } from '../../components/Screen';
import { useSelectedMembership } from '../../lib/queries/memberships';
import { RankingsGate } from './RankingsGate';
import { ResultList } from './ResultList';
import { ResultStats } from './ResultStats';

export function ResultsScreen() {
  const { t } = useTranslation();
  const membership = useSelectedMembership();
  const [seasonByClubId, setSeasonByClubId] = useState<Record<string, string | null>>({});
  const season = (membership && seasonByClubId[membership.clubId]) ?? null;
  const hasAccess = membership?.status === 'active' && membership.club.publishesRankings;

  return (
    <Screen>
      <ClubHeader title={t('results.title')} hasBackButton>
        {hasAccess && <ResultStats clubId={membership.clubId} season={season} />}
      </ClubHeader>
      <RankingsGate membership={membership}>
        {(clubId) => (
          <ResultList
            clubId={clubId}
            season={season}
            onSelectSeason={(selectedSeason) =>
              setSeasonByClubId({ ...seasonByClubId, [clubId]: selectedSeason })
            }
          />
        )}
      </RankingsGate>
    </Screen>
  );
}
