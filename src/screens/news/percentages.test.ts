import * as fc from 'fast-check';

import { getPercentages, sumValues } from './percentages';

const voteCounts = fc
  .array(fc.nat(5000), { minLength: 2, maxLength: 20 })
  .filter((counts) => sumValues(counts) > 0);

describe('getPercentages', () => {
  it('gives the remainder of an even split to the first option', () => {
    expect(getPercentages([1, 1, 1])).toEqual([34, 33, 33]);
  });

  it('gives 0 to every option of a poll without votes', () => {
    expect(getPercentages([0, 0])).toEqual([0, 0]);
  });

  it('adds up to 100', async () => {
    await fc.assert(
      fc.asyncProperty(voteCounts, async (counts) => sumValues(getPercentages(counts)) === 100),
      { seed: 1 },
    );
  });

  it('stays within one point of the exact share', async () => {
    await fc.assert(
      fc.asyncProperty(voteCounts, async (counts) =>
        getPercentages(counts).every(
          (percentage, index) =>
            Math.abs(percentage - ((counts[index] ?? 0) * 100) / sumValues(counts)) < 1,
        ),
      ),
      { seed: 1 },
    );
  });
});
