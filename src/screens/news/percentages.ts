/**
 * Returns whole percentages that add up to 100, by the largest remainder method. They are all 0
 * when no count is positive.
 */
export function getPercentages(counts: number[]): number[] {
  const totalCount = sumValues(counts);
  if (totalCount === 0) return counts.map(() => 0);

  const floors = counts.map((count) => Math.floor((count * 100) / totalCount));
  const indexesToRoundUp = counts
    .map((count, index) => ({ index, remainder: (count * 100) % totalCount }))
    .sort((a, b) => b.remainder - a.remainder || a.index - b.index)
    .slice(0, 100 - sumValues(floors))
    .map(({ index }) => index);
  return floors.map((floor, index) => floor + Number(indexesToRoundUp.includes(index)));
}

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}
