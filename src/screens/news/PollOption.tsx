import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon, Text, Touchable, useIsTextLarge } from '../../components/ui';
import { createStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';

/** Reanimated skips the animation when the system asks for reduced motion. */
const BAR_TIMING = { duration: 450 };

interface Props {
  label: string;
  /** Null while the results are withheld. */
  percentage: number | null;
  isSelected: boolean;
  /** True for the member's choice while the poll is open, and for the winners once it is closed. */
  isHighlighted: boolean;
  isClosed: boolean;
  onPress: () => void;
}

export function PollOption({
  label,
  percentage,
  isSelected,
  isHighlighted,
  isClosed,
  onPress,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const percentageText =
    percentage === null ? null : t('news.poll.percentage', { value: percentage });
  const barStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percentage ?? 0}%` as const, BAR_TIMING),
  }));

  return (
    <Touchable
      role="radio"
      aria-label={percentageText === null ? label : `${label}, ${percentageText}`}
      aria-checked={isSelected}
      disabled={isClosed}
      pressedScale={0.98}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <Animated.View style={[styles.bar, isHighlighted && styles.highlightedBar, barStyle]} />
      <View style={styles.content}>
        {isSelected && <Icon name="checkmark-circle" color="brand" />}
        {!isSelected && !isClosed && <Icon name="ellipse-outline" />}
        <View style={[styles.texts, !isTextLarge && styles.inlineTexts]}>
          <Text weight="semibold" style={styles.label}>
            {label}
          </Text>
          {percentageText !== null && (
            <Text weight="semibold" color={isHighlighted ? 'brand' : 'textSecondary'} isTabular>
              {percentageText}
            </Text>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, scheme }) => ({
  option: {
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selectedOption: { borderColor: colors.brand },
  bar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    backgroundColor: scheme === 'dark' ? colors.outline : colors.surfaceVariant,
  },
  highlightedBar: { backgroundColor: colors.brandContainer },
  content: {
    minHeight: MIN_TOUCH_SIZE - 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  inlineTexts: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 10,
  },
  label: { flexShrink: 1 },
}));
