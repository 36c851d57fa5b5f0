import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CloverMark, Gradient, IconButton, Text, Watermark } from '../../components/ui';
import { createStyles, radii, spacing } from '../../theme';

/** On a shorter screen the logo sits beside the name, to keep the form in view. */
const MIN_TALL_HEIGHT = 720;

/** The app's name on the brand gradient, above a panel that holds `children`. */
export function BrandLayout({ onBack, children }: { onBack?: () => void; children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTall = useWindowDimensions().height >= MIN_TALL_HEIGHT;

  return (
    <Gradient style={[styles.screen, { paddingTop: insets.top }]}>
      <Watermark size={480} position={{ top: 20, right: -220 }} />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        {onBack && (
          <View style={styles.backButton}>
            <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />
          </View>
        )}
        <View style={styles.brand}>
          <View style={[styles.wordmark, !isTall && styles.wordmarkRow]}>
            <View style={styles.appIcon}>
              <CloverMark size={42} color="highlight" />
            </View>
            <Text role="heading" variant="display" color="onGradient" maxFontSizeMultiplier={1.2}>
              {t('common.appName')}
            </Text>
          </View>
          {isTall && (
            <Text
              variant="cardTitle"
              weight="regular"
              color="onGradientSecondary"
              style={styles.tagline}
            >
              {t('onboarding.tagline')}
            </Text>
          )}
        </View>
        <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}>
          {children}
        </View>
      </ScrollView>
    </Gradient>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden' },
  content: { flexGrow: 1 },
  backButton: { paddingHorizontal: spacing.xl, paddingTop: 10 },
  brand: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs, padding: spacing.xxl },
  wordmark: { gap: spacing.lg },
  wordmarkRow: { flexDirection: 'row', alignItems: 'center' },
  appIcon: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.appIconBackground,
  },
  tagline: { lineHeight: 26 },
  panel: {
    gap: spacing.sm,
    padding: spacing.xxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));
