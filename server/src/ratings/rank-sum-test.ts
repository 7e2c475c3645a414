import { range, sum, sumBy } from 'es-toolkit';

/**
 * Returns the exact one-sided p-value of the Mann–Whitney U test: the probability that chance ranks `higher` at
 * least this far above `lower`. It assumes no distribution of the values. A tie counts as half an inversion.
 */
export function getRankSumPValue(higher: number[], lower: number[]): number {
  const inversionCount = Math.ceil(
    sumBy(higher, (high) => sumBy(lower, (low) => (Math.sign(low - high) + 1) / 2)),
  );
  // After each step, `probabilities[u]` is that of u inversions between `count` values and those of `lower`.
  // The step is the product formula of the Gaussian binomial coefficient, truncated at `inversionCount`.
  let probabilities = range(inversionCount + 1).map((inversions): number => (inversions === 0 ? 1 : 0));
  for (const count of range(1, higher.length + 1)) {
    const totalCount = lower.length + count;
    const next: number[] = [];
    for (const [inversions, probability] of probabilities.entries()) {
      const difference = probability - (probabilities[inversions - totalCount] ?? 0);
      next.push((difference * count) / totalCount + (next[inversions - count] ?? 0));
    }
    probabilities = next;
  }
  return sum(probabilities);
}
