interface Weighted {
  weight: number;
}

export interface WeightedValue extends Weighted {
  value: number;
}

export function getTotalWeight(items: readonly Weighted[]): number {
  let totalWeight = 0;
  for (const { weight } of items) totalWeight += weight;
  return totalWeight;
}

export function getWeightedMean<Item extends Weighted>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): number {
  let sum = 0;
  let totalWeight = 0;
  for (const item of items) {
    sum += item.weight * getValue(item);
    totalWeight += item.weight;
  }
  return sum / totalWeight;
}

/** Returns the number of equally weighted items that would carry as much information (Kish's effective sample size). */
export function getEffectiveCount(items: readonly Weighted[]): number {
  return getTotalWeight(items) / getWeightedMean(items, ({ weight }) => weight);
}

/**
 * Returns the weighted mean of the values between two quantiles. `sortedItems` ascend by value. Like a median it
 * ignores outliers, but it changes smoothly with the weights.
 */
export function getQuantileMean(
  sortedItems: readonly WeightedValue[],
  fromQuantile: number,
  toQuantile: number,
): number {
  const totalWeight = getTotalWeight(sortedItems);
  let quantile = 0;
  let sum = 0;
  for (const { value, weight } of sortedItems) {
    const nextQuantile = quantile + weight / totalWeight;
    sum += value * Math.max(0, Math.min(nextQuantile, toQuantile) - Math.max(quantile, fromQuantile));
    quantile = nextQuantile;
  }
  return sum / (toQuantile - fromQuantile);
}
