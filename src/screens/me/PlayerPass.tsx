import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Text } from '../../components/ui';
import type { Profile } from '../../lib/api/types';
import { createStyles, radii, shadows, spacing, useTheme } from '../../theme';

const QUIET_ZONE_MODULE_COUNT = 4;

/** The width of the smallest QR symbol. A larger one has smaller modules, and so a wider margin. */
const MIN_SYMBOL_MODULE_COUNT = 21;

/** Keeps the card's rounded corners out of the quiet zone. */
const CARD_PADDING = spacing.sm;

/** The share of the window's height that leaves the name and the code in view on a short phone. */
const MAX_HEIGHT_RATIO = 0.42;

/** The player code as a QR code and as text. Render it in the light theme. */
export function PlayerPass({ profile: { displayName, playerCode } }: { profile: Profile }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const size = Math.floor(
    Math.min(width - 2 * (spacing.xl + CARD_PADDING), height * MAX_HEIGHT_RATIO),
  );

  return (
    <View style={styles.card}>
      <View accessible role="img" aria-label={t('playerCode.imageLabel')}>
        <QRCode
          value={`pc:${playerCode}`}
          size={size}
          quietZone={(size * QUIET_ZONE_MODULE_COUNT) / MIN_SYMBOL_MODULE_COUNT}
          color={colors.black}
          backgroundColor={colors.white}
        />
      </View>
      <View style={styles.caption}>
        <Text variant="heading" align="center" maxFontSizeMultiplier={1.4}>
          {displayName}
        </Text>
        <Text
          aria-label={[...playerCode].join(' ')}
          variant="cardTitle"
          color="textSecondary"
          align="center"
          isTabular
          maxFontSizeMultiplier={1.2}
          style={styles.code}
        >
          {playerCode.match(/.{1,4}/g)?.join(' ')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    alignItems: 'center',
    padding: CARD_PADDING,
    borderRadius: radii.sheet,
    backgroundColor: colors.white,
    boxShadow: shadows.raised,
  },
  caption: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
  code: { letterSpacing: 3 },
}));
