import type { Result } from '../../lib/api/types';

const MAX_POINT_COUNT = 12;

export interface TrendPoint {
  placement: Result;
  /** The share of the other players that finished behind the member, from 0 to 1. */
  score: number;
}

function getScore({ position, fieldSize }: Result): number {
  return fieldSize > 1 ? (fieldSize - position) / (fieldSize - 1) : 1;
}

/** Takes at least one placement, newest first. Returns the latest ones as points, oldest first. */
export function getPlacementTrend(placements: Result[]) {
  const points = placements
    .slice(0, MAX_POINT_COUNT)
    .map((placement): TrendPoint => ({ placement, score: getScore(placement) }))
    .reverse();
  return {
    points,
    best: points.reduce((best, point) => (point.score >= best.score ? point : best)),
    latest: points.reduce((_previous, point) => point),
    averageScore: points.reduce((sum, { score }) => sum + score, 0) / points.length,
  };
}
