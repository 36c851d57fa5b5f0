import { useNavigation } from '@react-navigation/native';
import { differenceInDays } from 'date-fns/differenceInDays';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClubLogo } from '../../components/ClubLogo';
import { ClubRelationChip } from '../../components/ClubRelationStatus';
import { ListGroup, ListRow, Text, Touchable } from '../../components/ui';
import {
  findClubRelation,
  getRelationTimestamp,
  listClubRelations,
  type ClubRelation,
} from '../../lib/clubRelations';
import { useMe } from '../../lib/queries/me';
import { useSession } from '../../lib/session/sessionContext';
import { spacing } from '../../theme';
import { MyClubSheet } from './MyClubSheet';

/** A member cannot remove a rejected application, so it leaves the list by itself. */
const REJECTION_DISPLAY_DAYS = 30;

function isListed(relation: ClubRelation, nowMs: number): boolean {
  const ageDays = differenceInDays(nowMs, getRelationTimestamp(relation));
  return relation.status !== 'rejected' || ageDays < REJECTION_DISPLAY_DAYS;
}

/** The member's memberships and applications. */
export function MyClubs() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { serverTime } = useSession();
  const relations = listClubRelations(useMe()).filter((relation) =>
    isListed(relation, serverTime.now()),
  );
  const [pressedRelation, setPressedRelation] = useState<ClubRelation | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // The sheet follows the live relation. When that ends, it closes and shows the last one meanwhile.
  const liveRelation = pressedRelation && findClubRelation(relations, pressedRelation.club.id);
  if (isSheetOpen && !liveRelation) setIsSheetOpen(false);

  return (
    <>
      <ListGroup>
        {relations.map((relation) => (
          <MyClubRow
            key={relation.club.id}
            relation={relation}
            onPress={() => {
              setPressedRelation(relation);
              setIsSheetOpen(true);
            }}
          />
        ))}
        <ListRow
          icon="add"
          title={t(relations.length > 0 ? 'clubs.joinAnother' : 'account.joinFirstClub')}
          onPress={() => navigation.navigate('JoinClub')}
        />
      </ListGroup>
      {pressedRelation && (
        <MyClubSheet
          relation={liveRelation ?? pressedRelation}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function MyClubRow({ relation, onPress }: { relation: ClubRelation; onPress: () => void }) {
  return (
    <Touchable pressedScale={0.98} onPress={onPress} style={styles.row}>
      <ClubLogo club={relation.club} size={36} />
      <View style={styles.nameAndStatus}>
        <Text weight="semibold" style={styles.name}>
          {relation.club.name}
        </Text>
        <ClubRelationChip relation={relation} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  // The chip wraps under a name that leaves it no room.
  nameAndStatus: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  name: { flexShrink: 1 },
});
