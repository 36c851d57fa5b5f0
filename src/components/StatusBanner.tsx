import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../i18n/format';
import { ApiError } from '../lib/api/apiError';
import type { QueryState } from '../lib/queries/queryState';
import { useIsOffline } from '../lib/session/sessionContext';
import { createStyles, radii, spacing } from '../theme';
import { Icon, Text } from './ui';

interface Props {
  query: QueryState<unknown>;
  /** For a banner among cards instead of under a header. */
  isRounded?: boolean;
  /** For a screen with a gradient background, in the dark theme. */
  isOnGradient?: boolean;
}

/** Says that the content on screen is from the cache, when offline or after a failed refetch. */
export function StatusBanner({ query, isRounded = false, isOnGradient = false }: Props) {
  const { t } = useTranslation();
  const { formatTime, formatDate } = useFormatters();
  const styles = useStyles();
  const isOffline = useIsOffline();
  const hasData = query.data !== undefined;
  const hasServerError = query.error instanceof ApiError && query.error.status !== null;
  if (!isOffline && !(hasData && hasServerError)) return null;

  const updatedAt = query.dataUpdatedAt;
  const time = isToday(updatedAt) ? formatTime(updatedAt) : formatDate(updatedAt, 'shortDayMonth');
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      style={[styles.banner, isRounded && styles.rounded, isOnGradient && styles.onGradient]}
    >
      <Icon
        name={isOffline ? 'cloud-offline-outline' : 'warning-outline'}
        size={16}
        color="warning"
      />
      <Text variant="caption" weight="semibold" color="warning" maxFontSizeMultiplier={1.4}>
        {t(isOffline ? 'common.offline' : 'common.refreshFailed')}
      </Text>
      {hasData && (
        <Text variant="caption" color="warning" maxFontSizeMultiplier={1.4}>
          {`· ${t('common.lastUpdated', { time })}`}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 5,
    paddingHorizontal: spacing.lg,
    paddingVertical: 7,
    backgroundColor: colors.warningContainer,
  },
  rounded: { borderRadius: radii.control },
  onGradient: {
    marginHorizontal: spacing.xl,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.gradientInset,
  },
}));
