import type { ForecastState, Outlook } from '@/forecast/outlook';
import { describeStaleness } from '@/forecast/outlook-text';
import { formatAge } from '@/time/durations';

const FAULT_LABELS: Partial<Record<ForecastState, string>> = {
  offline: 'Offline',
  error: 'Trying again',
  delayed: 'Ship feed delayed',
};

/** Returns "Offline · updated 12 min ago", or null while the forecast and its ship's fix are fresh. */
export function describeStaleForecast(outlook: Outlook): string | null {
  const { state, asOfMs, nowMs } = outlook;
  const label = FAULT_LABELS[state];
  if (!label) return describeStaleness(outlook);
  return asOfMs === null ? label : `${label} · updated ${formatAge(nowMs - asOfMs)}`;
}
