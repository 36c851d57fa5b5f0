import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';

import { Text } from '../../components/ui';
import { useFormatters } from '../../i18n/format';
import type { Result } from '../../lib/api/types';
import { spacing, useTheme } from '../../theme';
import { getPlacementTrend, type TrendPoint } from './placementTrend';
import { useDescribePlacement } from './useDescribePlacement';

const PLOT_HEIGHT = 88;

/** Keeps the dots inside the plot, and centers each guide line on its label. */
const PLOT_INSET = 8;

/** Takes at least two placements, newest first. */
export function PlacementChart({ placements }: { placements: Result[] }) {
  const { t } = useTranslation();
  const { formatOrdinal } = useFormatters();
  const describePlacement = useDescribePlacement();
  const [plotWidth, setPlotWidth] = useState(0);
  const { points, best, latest, averageScore } = getPlacementTrend(placements);

  const summary = t('results.chartSummary', {
    total: points.length,
    best: describePlacement(best.placement),
    latest: describePlacement(latest.placement),
    percentage: Math.round(averageScore * 100),
  });

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <Text variant="caption" color="textTertiary">
        {t('results.chartCaption', { total: points.length })}
      </Text>
      <View style={styles.body}>
        <View style={styles.axis}>
          {[formatOrdinal(1), t('results.chartBottom')].map((label) => (
            <Text key={label} variant="footnote" color="textTertiary" maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          ))}
        </View>
        <View
          style={styles.plot}
          onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
        >
          {plotWidth > 0 && <TrendPlot points={points} width={plotWidth} />}
        </View>
      </View>
    </View>
  );
}

function TrendPlot({ points, width }: { points: TrendPoint[]; width: number }) {
  const { colors } = useTheme();
  const lastIndex = points.length - 1;
  const getX = (index: number) => PLOT_INSET + (index / lastIndex) * (width - 2 * PLOT_INSET);
  const getY = (score: number) => PLOT_INSET + (1 - score) * (PLOT_HEIGHT - 2 * PLOT_INSET);
  const line = points.map(({ score }, index) => `${getX(index)},${getY(score)}`).join(' ');
  const area = `${getX(0)},${getY(0)} ${line} ${getX(lastIndex)},${getY(0)}`;

  return (
    <Svg width={width} height={PLOT_HEIGHT} style={StyleSheet.absoluteFill}>
      <Polygon points={area} fill={colors.brand} fillOpacity={0.1} />
      {[0, 0.5, 1].map((score) => (
        <Line
          key={score}
          x1={getX(0)}
          x2={getX(lastIndex)}
          y1={getY(score)}
          y2={getY(score)}
          stroke={colors.outline}
          strokeDasharray="3 4"
        />
      ))}
      <Polyline
        points={line}
        fill="none"
        stroke={colors.brand}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {points.map(({ placement, score }, index) => {
        const isWin = placement.position === 1;
        return (
          <Circle
            key={placement.id}
            cx={getX(index)}
            cy={getY(score)}
            r={isWin ? 6.5 : 4}
            fill={isWin ? colors.highlight : colors.brand}
            stroke={colors.surface}
            strokeWidth={1.5}
          />
        );
      })}
    </Svg>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm, marginTop: -spacing.xs },
  body: { height: PLOT_HEIGHT, flexDirection: 'row', gap: spacing.xs },
  axis: { minWidth: 30, justifyContent: 'space-between' },
  plot: { flex: 1 },
});
