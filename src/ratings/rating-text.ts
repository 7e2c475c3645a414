import type { Schemas } from '@/api/client';

export type Scores = Pick<Schemas['Rating'], 'size' | 'shape' | 'length'>;

export const SCORE_SCALES = [
  { key: 'size', label: 'Size', minLabel: 'Flat', maxLabel: 'Biggest here' },
  { key: 'shape', label: 'Shape', minLabel: 'Mushy', maxLabel: 'Clean' },
  { key: 'length', label: 'Length of ride', minLabel: 'No ride', maxLabel: 'Leg burner' },
] as const;

export function formatMeanScore({ size, shape, length }: Scores): string {
  return ((size + shape + length) / 3).toFixed(1).replace('.0', '');
}

export function describeCorrectionChange(
  spotName: string,
  { previousCorrection, correction }: Pick<Schemas['Rating'], 'previousCorrection' | 'correction'>,
): string {
  const changePercent = Math.round((correction / previousCorrection - 1) * 100);
  if (changePercent === 0) return `The forecast for ${spotName} stays as it is.`;
  const direction = changePercent > 0 ? 'bigger' : 'smaller';
  return `Wakes at ${spotName} are now forecast ${Math.abs(changePercent)}% ${direction} than before.`;
}
