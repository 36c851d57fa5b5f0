import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';

import { ClubLogo } from '../../components/ClubLogo';
import { IconTile, Text, useAnnouncement } from '../../components/ui';
import type { ClubRelation } from '../../lib/clubRelations';
import { spacing } from '../../theme';
import { ClubActions } from './ClubActions';
import { ClubLocation } from './ClubLocation';
import type { FinderClub } from './distance';

const MAX_LARGE_NAME_LENGTH = 30;

interface Props {
  club: FinderClub;
  relation: ClubRelation | null;
  onApply: () => void;
  /** Called for Android's back button. */
  onClose: () => void;
}

/** The map's panel for the selected pin. */
export function ClubCard({ club, relation, onApply, onClose }: Props) {
  useAnnouncement(club.name);
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  return (
    <>
      <View style={[styles.row, styles.identity]}>
        <ClubLogo club={club} size={52} />
        <View style={styles.text}>
          <Text
            role="heading"
            variant={club.name.length > MAX_LARGE_NAME_LENGTH ? 'cardTitle' : 'heading'}
            weight="bold"
            maxFontSizeMultiplier={1.4}
          >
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
