import type { ZoneKind } from '@/on-water/geometry/contacts';
import { formatCount } from '@/units/counts';
import { formatVesselName } from '@/vessels/vessel-labels';
import type { DataWarning, ZoneWarning } from './find-warnings';
import type { VisibleWarnings } from './hold-warnings';

const ZONE_NAMES: Record<ZoneKind, string> = { bow: 'Bow zone', 'stand-off': 'Stand-off zone' };
const INSIDE_TITLES: Record<ZoneKind, string> = {
  bow: 'In the bow zone',
  'stand-off': 'Too close to a hull',
};

export const DATA_WARNING_TEXTS: Record<DataWarning['kind'], { title: string; detail: string }> = {
  'gps-lost': { title: 'GPS lost', detail: 'Your position is unknown' },
  offline: { title: 'No connection', detail: 'Ships are not updating' },
  'feed-delayed': { title: 'Ship feed delayed', detail: 'Ships may be missing' },
  uncovered: { title: 'No ship tracking here', detail: 'You get no ship warnings' },
  'old-fix': { title: 'Old ship position', detail: 'A ship may not be where shown' },
};

/** Rounds down, so that the countdown never promises time that is not there. */
function getCountdownS({ entryTimeS }: ZoneWarning): number {
  return Math.max(1, Math.floor(entryTimeS));
}

export function getZoneWarningTitle(warning: ZoneWarning): string {
  if (warning.entryTimeS === 0) return INSIDE_TITLES[warning.zone];
  return `${ZONE_NAMES[warning.zone]} in ${getCountdownS(warning)} s`;
}

export function getZoneWarningDetail({ vessel, entryTimeS }: ZoneWarning, otherShipCount: number): string {
  const others = otherShipCount > 0 ? ` and ${otherShipCount} more` : '';
  return `${formatVesselName(vessel.name, vessel.type)}${others} · ${entryTimeS === 0 ? 'move away now' : 'keep clear'}`;
}

function getSpokenZoneWarning(warning: ZoneWarning): string {
  if (warning.entryTimeS === 0) return `${INSIDE_TITLES[warning.zone]}. Move away now.`;
  return `${ZONE_NAMES[warning.zone]} in ${formatCount(getCountdownS(warning), 'second')}. Keep clear.`;
}

export function getSpokenWarnings({ zoneWarning, dataWarnings }: VisibleWarnings): string {
  const dataSentences = dataWarnings.map(({ kind }) => `${DATA_WARNING_TEXTS[kind].title}.`);
  return [zoneWarning ? getSpokenZoneWarning(zoneWarning) : 'Warning.', ...dataSentences].join(' ');
}
