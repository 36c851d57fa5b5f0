import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/ui';
import { radii, spacing, useTheme, type ColorName } from '../../theme';

const SIZE = 30;

const MEDAL_FILLS = ['highlight', 'silver', 'bronze'] as const;

function getBadgeColors(rank: number, isMe: boolean): { text: ColorName; fill: ColorName } {
  const medalFill = MEDAL_FILLS[rank - 1];
  if (medalFill) return { text: 'onHighlight', fill: medalFill };
  return isMe
    ? { text: 'onGradient', fill: 'brandFill' }
    : { text: 'textPrimary', fill: 'surfaceVariant' };
}

/** A rank or a position in a circle, which widens for a long number. */
export function RankBadge({ rank, isMe }: { rank: number; isMe: boolean }) {
  const { colors } = useTheme();
  const { text, fill } = getBadgeColors(rank, isMe);
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      <Text variant="caption" weight="bold" color={text} isTabular maxFontSizeMultiplier={1.5}>
        {rank}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: SIZE,
    minHeight: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
  },
});
