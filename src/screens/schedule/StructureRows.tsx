import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon, Text } from '../../components/ui';
import type { TextProps } from '../../components/ui/Text';
import { createStyles, spacing } from '../../theme';

/** Fixed columns grow less than other text, which leaves the blinds their room. */
const MAX_COLUMN_FONT_SCALE = 1.3;

const COLUMN_WIDTHS = { number: 32, minutes: 36, startTime: 54 };

interface RowProps {
  minutes: string;
  note: string | null;
  /** Null for a level that has already started. */
  startTime: string | null;
  isCurrent: boolean;
}

interface AnteProps {
  anteLabel: string;
  /** Without the column, an ante is shown under its blinds. */
  hasAnteColumn: boolean;
}

function Cell({ column, ...textProps }: TextProps & { column: keyof typeof COLUMN_WIDTHS }) {
  const scale = Math.min(useWindowDimensions().fontScale, MAX_COLUMN_FONT_SCALE);
  return (
    <Text
      variant="table"
      color="textSecondary"
      align={column === 'number' ? 'left' : 'right'}
      isTabular
      maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
      {...textProps}
      style={{ minWidth: COLUMN_WIDTHS[column] * scale }}
    />
  );
}

export function HeadingRow({ anteLabel, hasAnteColumn }: AnteProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const textProps = { variant: 'footnote', color: 'textTertiary' } as const;
  return (
    <View aria-hidden style={styles.row}>
      <Cell column="number" {...textProps}>
        {t('schedule.structure.level')}
      </Cell>
      <Text {...textProps} style={styles.fill}>
        {t('schedule.structure.blinds')}
      </Text>
      {hasAnteColumn && <Text {...textProps}>{anteLabel}</Text>}
      <Cell column="minutes" {...textProps}>
        {t('schedule.structure.minutes')}
      </Cell>
      <Cell column="startTime" {...textProps}>
        {t('schedule.starts')}
      </Cell>
    </View>
  );
}

interface LevelRowProps extends RowProps, AnteProps {
  number: number;
  blinds: string;
  ante: string | null;
}

export function LevelRow(props: LevelRowProps) {
  const { number, blinds, ante, anteLabel, hasAnteColumn, minutes, note, startTime, isCurrent } =
    props;
  const { t } = useTranslation();
  const styles = useStyles();
  const anteText = ante && `${anteLabel} ${ante}`;
  const detail = [!hasAnteColumn && anteText, note].filter(Boolean).join(' · ');
  const label = [
    isCurrent && t('schedule.structure.now'),
    t('schedule.structure.levelLabel', { number, blinds, minutes }),
    anteText,
    note,
    startTime && t('schedule.structure.startsLabel', { time: startTime }),
  ];

  return (
    <View
      accessible
      aria-label={label.filter(Boolean).join(', ')}
      style={[styles.row, isCurrent && styles.currentRow]}
    >
      <Cell column="number" weight="semibold" color="textPrimary">
        {number}
      </Cell>
      <View style={styles.fill}>
        <Text variant="table" weight="semibold">
          {blinds}
        </Text>
        {detail !== '' && (
          <Text variant="footnote" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
      {hasAnteColumn && (
        <Text variant="table" color="textSecondary" isTabular>
          {ante ?? '–'}
        </Text>
      )}
      <Cell column="minutes">{minutes}</Cell>
      <Cell column="startTime" {...(isCurrent && { color: 'brand', weight: 'bold' })}>
        {isCurrent ? t('schedule.structure.now') : (startTime ?? '–')}
      </Cell>
    </View>
  );
}

export function BreakRow({ minutes, note, startTime, isCurrent }: RowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible style={[styles.row, styles.breakRow]}>
      <Icon name="cafe" size={16} color="warning" />
      <Text variant="caption" weight="semibold" color="warning" style={styles.breakLabel}>
        {[t('schedule.structure.break', { minutes }), note].filter(Boolean).join(' · ')}
      </Text>
      <Cell column="startTime" color="warning" weight={isCurrent ? 'bold' : 'regular'}>
        {isCurrent ? t('schedule.structure.now') : (startTime ?? '–')}
      </Cell>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
  currentRow: { backgroundColor: colors.brandContainer },
  breakRow: { backgroundColor: colors.warningContainer },
  fill: { flex: 1 },
  breakLabel: { flex: 1, marginLeft: spacing.lg },
}));
