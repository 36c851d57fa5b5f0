import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text } from '../../components/ui';
import { createStyles, radii, spacing } from '../../theme';

export function ReconnectingBadge() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Icon name="sync" size={13} color="onGradient" />
      <Text variant="footnote" weight="semibold" color="onGradient" maxFontSizeMultiplier={1.2}>
        {t('live.statuses.reconnecting')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.gradientOverlay,
  },
}));
