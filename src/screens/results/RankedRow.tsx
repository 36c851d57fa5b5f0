import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsTextLarge } from '../../components/ui';
import { createStyles, radii, spacing } from '../../theme';
import { RankBadge } from './RankBadge';

interface Props {
  rank: number;
  isMe?: boolean;
  /** What a screen reader says for the whole row. */
  label: string;
  /** Shown at the end of the row, or under `children` when the text is large. */
  figures: ReactNode;
  children: ReactNode;
}

export function RankedRow({ rank, isMe = false, label, figures, children }: Props) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <View accessible role="listitem" aria-label={label} style={[styles.row, isMe && styles.myRow]}>
      <RankBadge rank={rank} isMe={isMe} />
      <View style={styles.text}>
        {children}
        {isTextLarge && figures}
      </View>
      {!isTextLarge && <View style={styles.figures}>{figures}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radii.control,
  },
  myRow: { backgroundColor: colors.brandContainer },
  text: { flex: 1 },
  figures: { alignItems: 'flex-end', gap: spacing.xxs },
}));
