import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '../../components/ui';
import { useFormatters } from '../../i18n/format';
import { spacing } from '../../theme';
import type { FinderClub } from './distance';

/** The club's city, and its distance when that is known. */
export function ClubLocation({ club: { city, distanceKm } }: { club: FinderClub }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  function formatDistance(kilometers: number) {
    if (kilometers < 1) return t('finder.nearby');
    return t('finder.distance', { distance: formatNumber(Math.round(kilometers)) });
  }

  return (
    <View style={styles.row}>
      <Icon name="location-outline" size={14} />
      <Text variant="caption" color="textTertiary" style={styles.text}>
        {distanceKm === null ? city : `${city} · ${formatDistance(distanceKm)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
