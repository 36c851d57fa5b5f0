import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Countdown } from '../../components/Countdown';
import { useLevelText } from '../../components/useLevelText';
import { useFormatters } from '../../i18n/format';
import {
  estimateLevelStartTime,
  findNextLevel,
  findPlayingLevel,
  getAverageStack,
} from '../../lib/live/clock';
import { spacing } from '../../theme';
import { ClockTile, type TileSize } from './ClockTile';
import type { ClockProps } from './types';

const TILE_GAP = spacing.sm;

interface Props extends ClockProps {
  width: number;
  columnCount: number;
  /** A tile with long figures then shrinks them. Otherwise it grows, and the other tiles wrap. */
  hasFixedColumns?: boolean;
}

/** What comes next, and how the field stands. */
export function ClockStats({
  tournament,
  position,
  width,
  columnCount,
  hasFixedColumns = false,
}: Props) {
  const minWidth = Math.floor((width - (columnCount - 1) * TILE_GAP) / columnCount);
  const tileProps = {
    tournament,
    position,
    size: { minWidth, maxWidth: hasFixedColumns ? minWidth : width },
  };
  return (
    <View style={styles.tiles}>
      {position.level.kind === 'level' && (
        <>
          <NextLevelTile {...tileProps} />
          <NextBreakTile {...tileProps} />
        </>
      )}
      <PlayersTile {...tileProps} />
      <AverageStackTile {...tileProps} />
    </View>
  );
}

type TileProps = ClockProps & { size: TileSize };

function NextLevelTile({ tournament, position, size }: TileProps) {
  const { t } = useTranslation();
  const { formatName, formatBlinds, formatAnte } = useLevelText(tournament);
  const level = findNextLevel(tournament.levels ?? [], position.level.index, 'level');
  return (
    <ClockTile
      size={size}
      label={t('live.nextLevel')}
      value={level ? formatBlinds(level) : t('live.noneLeft')}
      detail={level && (formatAnte(level) ?? formatName(level))}
    />
  );
}

function NextBreakTile({ tournament, position, size }: TileProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const levels = tournament.levels ?? [];
  const nextBreak = findNextLevel(levels, position.level.index, 'break');
  const label = t('live.nextBreak');
  if (!nextBreak) return <ClockTile size={size} label={label} value={t('live.noneLeft')} />;

  const time = formatTime(estimateLevelStartTime(position, levels, nextBreak.index));
  return (
    <ClockTile
      size={size}
      label={label}
      value={(textStyle) => (
        <Countdown {...textStyle} tournament={tournament} endIndex={nextBreak.index} />
      )}
      detail={position.isPaused ? null : t('live.atTime', { time })}
    />
  );
}

function PlayersTile({ tournament: { clock }, size }: TileProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  if (!clock || clock.remainingPlayerCount === null) return null;
  const { remainingPlayerCount, entryCount } = clock;
  return (
    <ClockTile
      size={size}
      label={t('live.playersLeft')}
      value={formatNumber(remainingPlayerCount)}
      detail={entryCount ? t('live.ofEntries', { entryCount: formatNumber(entryCount) }) : null}
    />
  );
}

function AverageStackTile({ tournament: { clock, levels }, position, size }: TileProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const bigBlind = findPlayingLevel(levels ?? [], position.level)?.bigBlind ?? null;
  const stack = clock && getAverageStack(clock, bigBlind);
  if (!stack) return null;
  const { chipCount, bigBlindCount } = stack;
  return (
    <ClockTile
      size={size}
      label={t('live.averageStack')}
      value={formatNumber(chipCount)}
      detail={
        bigBlindCount === null
          ? null
          : t('live.bigBlinds', { bigBlindCount: formatNumber(bigBlindCount) })
      }
    />
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: TILE_GAP },
});
