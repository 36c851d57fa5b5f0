import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClubLogo } from '../../components/ClubLogo';
import { ClubRelationChip } from '../../components/ClubRelationStatus';
import { PagedList } from '../../components/PagedList';
import { ScrollContent } from '../../components/ScrollContent';
import {
  Button,
  Card,
  ListGroup,
  ListRow,
  SectionLabel,
  SkeletonShape,
  StateMessage,
  Text,
  useIsTextLarge,
} from '../../components/ui';
import { findClubRelation, type ClubRelation } from '../../lib/clubRelations';
import { radii, spacing } from '../../theme';
import { ClubLocation } from './ClubLocation';
import type { FinderClub } from './distance';

const LOGO_SIZE = 48;
const SKELETON_ROW_COUNT = 6;

interface Props {
  clubs: FinderClub[];
  relations: ClubRelation[];
  hasPosition: boolean;
  onLocate: () => void;
  onSelectClub: (clubId: string) => void;
  onRefresh: () => Promise<unknown>;
}

export function ClubList({ clubs, relations, hasPosition, ...handlers }: Props) {
  const { t } = useTranslation();
  const { onLocate, onSelectClub, onRefresh } = handlers;
  if (clubs.length === 0) return <NoListedClubs onRefresh={onRefresh} />;

  const countLabel = t('finder.clubCount', { count: clubs.length });
  const header = (
    <View style={styles.header}>
      {!hasPosition && (
        <ListGroup>
          <ListRow
            icon="navigate-outline"
            title={t('finder.locate')}
            subtitle={t('finder.locateHint')}
            onPress={onLocate}
          />
        </ListGroup>
      )}
      <SectionLabel
        label={hasPosition ? `${countLabel} · ${t('finder.nearestFirst')}` : countLabel}
      />
    </View>
  );

  return (
    <PagedList
      // A new order starts at the top of the list.
      key={hasPosition ? 'byDistance' : 'byName'}
      data={clubs}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={header}
      renderItem={({ item: club }) => (
        <ClubRow
          club={club}
          relation={findClubRelation(relations, club.id)}
          onPress={() => onSelectClub(club.id)}
        />
      )}
      onRefresh={onRefresh}
    />
  );
}

interface RowProps {
  club: FinderClub;
  relation: ClubRelation | null;
  onPress: () => void;
}

function ClubRow({ club, relation, onPress }: RowProps) {
  const isTextLarge = useIsTextLarge();
  return (
    <Card onPress={onPress} style={styles.row}>
      {!isTextLarge && <ClubLogo club={club} size={LOGO_SIZE} />}
      <View style={styles.text}>
        <Text variant="cardTitle">{club.name}</Text>
        <ClubLocation club={club} />
        {relation && (
          <View style={styles.status}>
            <ClubRelationChip relation={relation} />
          </View>
        )}
      </View>
    </Card>
  );
}

export function ClubListSkeleton() {
  return Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
    <Card key={index} style={styles.row}>
      <SkeletonShape width={LOGO_SIZE} height={LOGO_SIZE} radius={radii.full} />
      <View style={[styles.text, styles.skeletonText]}>
        <SkeletonShape width="70%" height={16} />
        <SkeletonShape width="40%" height={12} />
      </View>
    </Card>
  ));
}

function NoListedClubs({ onRefresh }: Pick<Props, 'onRefresh'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollContent onRefresh={onRefresh}>
      <StateMessage
        icon="map-outline"
        title={t('finder.emptyTitle')}
        message={t('finder.emptyMessage')}
      >
        <Button
          label={t('clubs.joinByCode')}
          icon="key-outline"
          onPress={() => navigation.navigate('JoinClub', undefined, { pop: true, merge: true })}
        />
      </StateMessage>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
  status: { flexDirection: 'row' },
  skeletonText: { gap: spacing.sm },
});
