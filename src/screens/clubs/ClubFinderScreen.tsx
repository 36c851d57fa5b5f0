import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { StatusBanner } from '../../components/StatusBanner';
import { useAdapters } from '../../lib/appContext';
import { findClubRelation, listClubRelations } from '../../lib/clubRelations';
import { useListedClubs } from '../../lib/queries/listedClubs';
import { useMe } from '../../lib/queries/me';
import type { ScreenProps } from '../../lib/routes';
import { ClubCard, MapHint } from './ClubCard';
import { ClubList, ClubListSkeleton } from './ClubList';
import { ClubSheet } from './ClubSheet';
import { orderByDistance } from './distance';
import { FinderMap } from './FinderMap';
import { FinderToolbar, type FinderMode } from './FinderToolbar';
import { LocationDeniedSheet } from './LocationDeniedSheet';
import { useUserPosition } from './useUserPosition';

export function ClubFinderScreen({ route }: ScreenProps<'ClubFinder'>) {
  const { t } = useTranslation();
  const { ClubMap } = useAdapters();
  const clubsQuery = useListedClubs();
  const relations = listClubRelations(useMe());
  const [mode, setMode] = useState<FinderMode>('map');
  const [selectedClubId, setSelectedClubId] = useState(route.params?.clubId ?? null);
  const [openSheet, setOpenSheet] = useState<'club' | 'locationDenied' | null>(null);
  const { position, locate } = useUserPosition({ onDenied: () => setOpenSheet('locationDenied') });

  const clubs = orderByDistance(clubsQuery.data ?? [], position);
  const club = clubs.find(({ id }) => id === selectedClubId) ?? null;
  const relation = club && findClubRelation(relations, club.id);
  // A map without pins would hide the loading, error and empty states.
  const isMapShown = ClubMap !== null && mode === 'map' && clubs.length > 0;
  const closeSheet = () => setOpenSheet(null);

  function openClubSheet(clubId: string) {
    setSelectedClubId(clubId);
    setOpenSheet('club');
  }

  return (
    <Screen>
      {ClubMap ? (
        <FinderToolbar
          mode={mode}
          isOverMap={isMapShown}
          onChangeMode={setMode}
          onLocate={locate}
        />
      ) : (
        <StackHeader title={t('finder.title')} />
      )}
      {isMapShown ? (
        <FinderMap
          ClubMap={ClubMap}
          clubs={clubs}
          selectedPinId={selectedClubId}
          userPosition={position}
          onSelectPin={setSelectedClubId}
        >
          <StatusBanner query={clubsQuery} isRounded />
          {club ? (
            <ClubCard
              club={club}
              relation={relation}
              onApply={() => openClubSheet(club.id)}
              onClose={() => setSelectedClubId(null)}
            />
          ) : (
            <MapHint clubCount={clubs.length} />
          )}
        </FinderMap>
      ) : (
        <QueryContent query={clubsQuery} skeleton={<ClubListSkeleton />}>
          {() => (
            <ClubList
              clubs={clubs}
              relations={relations}
              hasPosition={position !== null}
              onLocate={locate}
              onSelectClub={openClubSheet}
              onRefresh={clubsQuery.refetch}
            />
          )}
        </QueryContent>
      )}
      <ClubSheet
        club={club}
        relation={relation}
        isOpen={openSheet === 'club'}
        onClose={closeSheet}
      />
      <LocationDeniedSheet isOpen={openSheet === 'locationDenied'} onClose={closeSheet} />
    </Screen>
  );
}
