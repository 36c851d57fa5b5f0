import type { TournamentStatus } from '../../lib/api/types';
import { buildTournament } from '../../testing/fixtures';
import { isPast } from './eventRules';

const HOUR_MS = 3_600_000;

describe('isPast', () => {
  it.each<[TournamentStatus, number, boolean]>([
    ['scheduled', 11, false],
    ['scheduled', 12, true],
    ['cancelled', 11, false],
    ['finished', 1, true],
    ['running', 30, false],
    ['paused', 30, false],
  ])('for a %s tournament %d hours after its start is %s', (status, hours, expected) => {
    const tournament = buildTournament({ status });

    expect(isPast(tournament, Date.parse(tournament.startsAt) + hours * HOUR_MS)).toBe(expected);
  });
});
