import type { TideDay } from './tide-timeline';

/** Half a day of the lunar month, so that about one day has each name. */
const NAMED_PHASE_TOLERANCE = 0.5 / 29.53;

/** Returns "New moon", "Full moon" or "Waxing 9%", each with a short form to stand beside the moon's icon. */
export function describeMoon({
  moonPhase,
  moonIllumination,
}: Pick<TideDay, 'moonPhase' | 'moonIllumination'>): {
  text: string;
  shortText: string;
} {
  if (Math.min(moonPhase, 1 - moonPhase) <= NAMED_PHASE_TOLERANCE)
    return { text: 'New moon', shortText: 'New' };
  if (Math.abs(moonPhase - 0.5) <= NAMED_PHASE_TOLERANCE) return { text: 'Full moon', shortText: 'Full' };
  const shortText = `${Math.round(moonIllumination * 100)}%`;
  return { text: `${moonPhase < 0.5 ? 'Waxing' : 'Waning'} ${shortText}`, shortText };
}
