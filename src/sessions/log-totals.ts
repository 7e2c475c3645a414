import { sumBy } from 'es-toolkit';
import type { Schemas } from '@/api/client';
import type { DeviceSession, ListedSession } from './session';

type Totals = Schemas['SessionTotals'];

/** Applies the uploads and deletions that the server has not received, so that the totals agree with the list. */
export function applyPendingChanges(
  totals: Totals,
  added: DeviceSession[],
  deleted: ListedSession[],
): Totals {
  const subtractDeleted = (field: Exclude<keyof Totals, 'sessionCount'>): number =>
    Math.max(0, totals[field] - sumBy(deleted, (session) => session[field]));
  return {
    sessionCount: totals.sessionCount - deleted.length + added.length,
    durationS: subtractDeleted('durationS') + sumBy(added, ({ durationS }) => durationS),
    distanceM: subtractDeleted('distanceM') + sumBy(added, ({ distanceM }) => distanceM),
    onWaveSec: subtractDeleted('onWaveSec'),
    wakeCount: subtractDeleted('wakeCount'),
    verifiedCount: subtractDeleted('verifiedCount'),
  };
}
