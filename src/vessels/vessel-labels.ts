import { capitalize } from 'es-toolkit';
import { preventLineBreaks } from '@/ui/line-breaks';
import type { UnitFormat } from '@/units/measurements';
import { getHeadingDeg, isMoving, type Vessel, type VesselType } from './vessel';

export const VESSEL_TYPE_LABELS: Record<VesselType, string> = {
  cargo: 'Cargo',
  tanker: 'Tanker',
  ferry: 'Ferry',
  passenger: 'Passenger',
  other: 'Ship',
};

/** Initials without a vowel (MSC, NYK), common shipping initials with one, and Roman numerals. */
const UPPERCASE_WORD_PATTERN =
  /^(?:(?!ST$|MT$|MR$|MRS$|DR$)[B-DF-HJ-NP-TV-XZ]+|NYK|YM|CMA|APL|OOCL|MOL|USCGC?|USS|USNS|[IVX]+)$/;
const LOWERCASE_WORDS = new Set(['OF', 'THE', 'AND']);
const COMPASS_DIRECTIONS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
];

function formatWord(word: string, offset: number): string {
  if (UPPERCASE_WORD_PATTERN.test(word)) return word;
  return offset > 0 && LOWERCASE_WORDS.has(word) ? word.toLowerCase() : capitalize(word);
}

/** Turns AIS capitals into title case: "MSC QUEEN OF THE SEA II" gives "MSC Queen of the Sea II". */
export function formatVesselName(name: string | null, type: VesselType = 'other'): string {
  if (!name) return type === 'ferry' ? 'Ferry' : 'Unnamed ship';
  const isAllCapitals = name === name.toUpperCase();
  return isAllCapitals ? name.replace(/[A-ZÀ-Þ]+(?:'S\b)?/g, formatWord) : name;
}

/** Returns "Cargo · 19.4 kn" or "Tanker · stopped". */
export function formatTypeAndSpeed(vessel: Vessel, { formatSpeed }: UnitFormat): string {
  const typeLabel = VESSEL_TYPE_LABELS[vessel.type];
  if (vessel.sog === null) return typeLabel;
  return `${typeLabel} · ${isMoving(vessel) ? preventLineBreaks(formatSpeed(vessel.sog).text) : 'stopped'}`;
}

/** Returns "Cargo, 19.4 kn, heading south" or "Tanker, stopped". */
export function describeVessel(vessel: Vessel, { formatSpeed }: UnitFormat): string {
  const typeLabel = VESSEL_TYPE_LABELS[vessel.type];
  if (vessel.sog === null) return typeLabel;
  if (!isMoving(vessel)) return `${typeLabel}, stopped`;

  const speed = formatSpeed(vessel.sog).text;
  const headingDeg = getHeadingDeg(vessel);
  if (headingDeg === null) return `${typeLabel}, ${speed}`;
  const directionIndex =
    Math.round((headingDeg / 360) * COMPASS_DIRECTIONS.length) % COMPASS_DIRECTIONS.length;
  return `${typeLabel}, ${speed}, heading ${COMPASS_DIRECTIONS[directionIndex]}`;
}
