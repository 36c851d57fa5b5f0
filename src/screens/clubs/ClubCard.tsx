import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClubLogo } from '../../components/ClubLogo';
import { IconTile, Text, useAnnouncement } from '../../components/ui';
import type { ClubRelation } from '../../lib/clubRelations';
import { spacing } from '../../theme';
import { ClubActions } from './ClubActions';
import { ClubLocation } from './ClubLocation';
import type { FinderClub } from './distance';

interface Props {
  club: FinderClub;
  relation: ClubRelation | null;
  onApply: () => void;
}

/** The map's panel for the selected pin. */
export function ClubCard({ club, relation, onApply }: Props) {
  useAnnouncement(club.name);
  return (
    <>
      <View style={[styles.row, styles.identity]}>
        <ClubLogo club={club} size={52} />
        <View style={styles.text}>
          <Text role="heading" variant="heading" maxFontSizeMultiplier={1.4}>
            {club.name}
          </Text>
          <ClubLocation club={club} />
        </View>
      </View>
      <ClubActions relation={relation} onApply={onApply} />
    </>
  );
}

/** The map's panel while no pin is selected. */
export function MapHint({ clubCount }: { clubCount: number }) {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.row}>
      <IconTile icon="map-outline" size={44} />
      <View style={styles.text}>
        <Text variant="cardTitle">{t('finder.clubCount', { count: clubCount })}</Text>
        <Text variant="caption" color="textTertiary">
          {t('finder.mapHint')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  identity: { marginBottom: spacing.xs },
  text: { flex: 1, gap: spacing.xxs },
});
