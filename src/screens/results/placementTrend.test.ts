import { buildPlacement } from '../../testing/resultsApi';
import { getPlacementTrend } from './placementTrend';

describe('getPlacementTrend', () => {
  it.each([
    { position: 1, fieldSize: 24, expectedScore: 1 },
    { position: 24, fieldSize: 24, expectedScore: 0 },
    { position: 5, fieldSize: 9, expectedScore: 0.5 },
    { position: 1, fieldSize: 1, expectedScore: 1 },
  ])('scores $position of $fieldSize as $expectedScore', ({ expectedScore, ...placement }) => {
    expect(getPlacementTrend([buildPlacement(placement)]).latest.score).toBe(expectedScore);
  });

  it('returns the latest 12 placements, oldest first', () => {
    const placements = Array.from({ length: 20 }, (_, index) =>
      buildPlacement({ position: index + 1 }),
    );

    const { points } = getPlacementTrend(placements);

    expect(points.map(({ placement }) => placement.position)).toEqual([
      12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1,
    ]);
  });
});
