import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Text, Touchable } from '../../components/ui';
import type { Tournament } from '../../lib/api/types';
import { createStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';

const OPTION_HEIGHT = 36;
const HIT_SLOP = (MIN_TOUCH_SIZE - OPTION_HEIGHT) / 2;

interface Props {
  tournaments: Tournament[];
  selectedId: string;
  onSelect: (tournamentId: string) => void;
}

export function TournamentPicker({ tournaments, selectedId, onSelect }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('live.pickerLabel')}
      showsHorizontalScrollIndicator={false}
      style={styles.picker}
      contentContainerStyle={styles.options}
    >
      {tournaments.map(({ id, title }) => (
        <Touchable
          key={id}
          role="radio"
          aria-checked={id === selectedId}
          hitSlop={{ top: HIT_SLOP, bottom: HIT_SLOP }}
          onPress={() => onSelect(id)}
          style={[styles.option, id === selectedId && styles.selectedOption]}
        >
          <Text
            variant="caption"
            weight="semibold"
            color={id === selectedId ? 'brandFill' : 'onGradient'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  picker: { flexGrow: 0, flexShrink: 0, marginTop: -spacing.md, marginBottom: spacing.xs },
  options: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingVertical: HIT_SLOP },
  option: {
    height: OPTION_HEIGHT,
    maxWidth: 200,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radii.full,
    backgroundColor: colors.gradientOverlay,
  },
  selectedOption: { backgroundColor: colors.white },
}));
