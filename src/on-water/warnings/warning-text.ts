import type { ZoneKind } from '@/on-water/types';
import { formatCount } from '@/units/counts';
import { formatVesselName } from '@/vessels/vessel-labels';
import { isPositionLost, type VisibleWarnings } from './active-warnings';
import type { Caution, DataWarning, ZoneWarning } from './find-warnings';

export interface WarningText {
  title: string;
  detail: string;
}

const ZONE_NAMES: Record<ZoneKind, string> = {
  bow: 'Bow zone',
  'stand-off': 'Stand-off zone',
  tow: 'Tow zone',
};
const INSIDE_TITLES: Record<ZoneKind, string> = {
  bow: 'In the bow zone',
  'stand-off': 'Too close to a hull',
  tow: 'Too close to a tow',
};

export function getWarningText(warning: DataWarning | Caution): WarningText {
  switch (warning.kind) {
    case 'gps-lost':
      return { title: 'GPS lost', detail: 'Your position is unknown' };
    case 'offline':
      return { title: 'No connection', detail: 'Ships are not updating' };
    case 'feed-delayed':
      return { title: 'Ship feed delayed', detail: 'Ships may be missing' };
    case 'uncovered':
      return { title: 'We can’t hear ships here', detail: 'Don’t count on ship warnings' };
    case 'old-fix':
      return { title: 'Old ship position', detail: 'A ship may not be where shown' };
    case 'security-ring':
      return {
        title: 'Inside a security ring',
        detail: formatVesselName(warning.vessel.name, warning.vessel.type),
      };
    case 'storage-full':
      return { title: 'Storage is full', detail: 'Your track is not being saved' };
    case 'time-limit':
      return { title: 'Recording ended at 12 hours', detail: 'It’s in your Log. Warnings stay on.' };
  }
}

/** Rounds down, so that the countdown never overstates the time left. */
function getCountdownS({ entryTimeS }: ZoneWarning): number {
  return Math.max(1, Math.floor(entryTimeS));
}

export function getZoneWarningText(warning: ZoneWarning, warnings: VisibleWarnings): WarningText {
  const { vessel, zone, entryTimeS } = warning;
  const others = warnings.otherShipCount > 0 ? ` and ${warnings.otherShipCount} more` : '';
  const ships = formatVesselName(vessel.name, vessel.type) + others;
  if (entryTimeS === 0) return { title: INSIDE_TITLES[zone], detail: `${ships}\u00A0· move away now` };
  // Without a position the time to the zone is unknown.
  const time = isPositionLost(warnings) ? 'nearby' : `in ${getCountdownS(warning)} s`;
  return { title: `${ZONE_NAMES[zone]} ${time}`, detail: `${ships}\u00A0· keep clear` };
}

function getSpokenZoneWarning(warning: ZoneWarning, warnings: VisibleWarnings): string {
  if (warning.entryTimeS === 0) return `${INSIDE_TITLES[warning.zone]}. Move away now.`;
  const time = isPositionLost(warnings) ? 'nearby' : `in ${formatCount(getCountdownS(warning), 'second')}`;
  return `${ZONE_NAMES[warning.zone]} ${time}. Keep clear.`;
}

/** Returns the zone warning, every data warning and `cautions` as sentences. Empty if there are none. */
export function getSpokenWarnings(warnings: VisibleWarnings, cautions: Caution[]): string {
  const { zoneWarning, dataWarnings } = warnings;
  const sentences = new Set(
    [...dataWarnings, ...cautions].map((warning) => `${getWarningText(warning).title}.`),
  );
  return [...(zoneWarning ? [getSpokenZoneWarning(zoneWarning, warnings)] : []), ...sentences].join(' ');
}
