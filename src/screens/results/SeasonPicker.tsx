import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, Icon, RadioRow, Sheet, Text, Touchable } from '../../components/ui';
import { createStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { formatSeason } from './seasonName';

const BUTTON_HEIGHT = 28;

interface Props {
  /** Most recently published first. */
  seasons: string[];
  /** Null stands for the first of `seasons`, here and in `onSelect`. */
  season: string | null;
  onSelect(season: string | null): void;
}

export function SeasonPicker({ seasons, season, onSelect }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const [latestSeason] = seasons;
  if (latestSeason === undefined) return null;

  const selectedSeason = season ?? latestSeason;
  const label = formatSeason(t, selectedSeason);
  if (seasons.every((other) => other === selectedSeason)) return <Chip label={label} />;

  return (
    <>
      <Touchable
        aria-label={t('results.chooseSeasonLabel', { season: label })}
        aria-expanded={isOpen}
        hitSlop={(MIN_TOUCH_SIZE - BUTTON_HEIGHT) / 2}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text
          variant="footnote"
          weight="semibold"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.label}
        >
          {label}
        </Text>
        <Icon name="chevron-down" size={13} color="textSecondary" />
      </Touchable>
      <Sheet isOpen={isOpen} title={t('results.chooseSeason')} onClose={() => setIsOpen(false)}>
        <View role="radiogroup">
          {seasons.map((option) => (
            <RadioRow
              key={option}
              title={formatSeason(t, option)}
              isSelected={option === selectedSeason}
              onPress={() => {
                onSelect(option === latestSeason ? null : option);
                setIsOpen(false);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    minHeight: BUTTON_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceVariant,
  },
  label: { flexShrink: 1 },
}));
