const DATUM_NAMES: Record<string, string> = {
  MLLW: 'mean lower low water',
  LLWLT: 'Canadian chart datum',
  LAT: 'lowest astronomical tide',
  MSL: 'mean sea level',
};

/** Returns "mean lower low water (MLLW)". */
export function describeDatum(datum: string): string {
  return `${DATUM_NAMES[datum] ?? 'chart datum'} (${datum})`;
}
