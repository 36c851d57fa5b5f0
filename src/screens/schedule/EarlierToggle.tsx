import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '../../components/ui';
import { useFormatters } from '../../i18n/format';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';

interface Props {
  /** Null when it is unknown. */
  count: number | null;
  isExpanded: boolean;
  onChange(isExpanded: boolean): void;
}

export function EarlierToggle({ count, isExpanded, onChange }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <Touchable
      aria-expanded={isExpanded}
      pressedScale={0.99}
      onPress={() => onChange(!isExpanded)}
      style={styles.row}
    >
      <Text variant="label" color="textSecondary" style={styles.label}>
        {t('schedule.earlier')}
      </Text>
      {count !== null && (
        <Text variant="caption" color="textTertiary">
          {formatNumber(count)}
        </Text>
      )}
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  label: { flex: 1 },
});
