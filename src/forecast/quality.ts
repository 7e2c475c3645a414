import type { ColorRole } from '@/ui/theme';

export const MAX_QUALITY = 10;

export interface QualityLevel {
  label: string;
  color: ColorRole;
}

export function getQualityLevel(quality: number): QualityLevel {
  if (quality <= 2) return { label: 'Flat', color: 'qualityFlat' };
  if (quality <= 4) return { label: 'Small', color: 'qualitySmall' };
  if (quality <= 6) return { label: 'Good', color: 'qualityGood' };
  if (quality <= 8) return { label: 'Great', color: 'qualityGreat' };
  return { label: 'Epic', color: 'qualityEpic' };
}

export function describeQuality(quality: number): string {
  return `Quality ${quality} of ${MAX_QUALITY}, ${getQualityLevel(quality).label}`;
}
