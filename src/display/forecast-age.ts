import type { NoWakeReason } from '@/forecast/outlook';
import { formatAge } from '@/time/durations';

const FAULT_LABELS: Partial<Record<NoWakeReason, string>> = {
  offline: 'Offline',
  error: 'Trying again',
  delayed: 'Ship feed delayed',
};

/** Returns "Offline · updated 12 min ago", or null while the forecast is current. `asOf` is the time of the newest ship fix. */
export function describeStaleForecast(
  reason: NoWakeReason,
  asOf: string | null,
  nowMs: number,
): string | null {
  const label = FAULT_LABELS[reason];
  if (!label) return null;
  return asOf ? `${label} · updated ${formatAge(nowMs - Date.parse(asOf))}` : label;
}
