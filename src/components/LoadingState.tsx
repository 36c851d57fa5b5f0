import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { createStyles, radii, shadows, spacing, useTheme } from '../theme';
import { Skeleton } from './ui';
import { useContentInsets } from './useContentInsets';

const SPINNER_DELAY_MS = 1000;

interface Props {
  /** Draws the spinner without its disc, where the clock's digits will be. */
  isOnGradient?: boolean;
  children: ReactNode;
}

/** Pulses the placeholder shapes in `children`, and adds a spinner when loading is slow. */
export function LoadingState({ isOnGradient = false, children }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const contentInsets = useContentInsets();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.container}>
      <Skeleton style={[styles.skeleton, contentInsets]}>{children}</Skeleton>
      {isSlow && (
        <View testID="spinner" style={isOnGradient ? styles.gradientSpinner : styles.spinner}>
          <ActivityIndicator color={colors.brand} aria-hidden />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, overflow: 'hidden' },
  skeleton: { gap: spacing.md },
  gradientSpinner: { position: 'absolute', top: 100, alignSelf: 'center', padding: spacing.md },
  spinner: {
    position: 'absolute',
    top: '38%',
    alignSelf: 'center',
    padding: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
}));
