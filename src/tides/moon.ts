import type { TideDay } from './tide-timeline';

/** Half a day of the lunar month, so that about one day has each name. */
const NAMED_PHASE_TOLERANCE = 0.5 / 29.53;

/** Returns "New moon", "Full moon", or "Waxing 9%". */
export function describeMoon({
  moonPhase,
  moonIllumination,
}: Pick<TideDay, 'moonPhase' | 'moonIllumination'>): string {
  if (Math.min(moonPhase, 1 - moonPhase) <= NAMED_PHASE_TOLERANCE) return 'New moon';
  if (Math.abs(moonPhase - 0.5) <= NAMED_PHASE_TOLERANCE) return 'Full moon';
  return `${moonPhase < 0.5 ? 'Waxing' : 'Waning'} ${Math.round(moonIllumination * 100)}%`;
}
