import type { Schemas } from '@/api/client';

type VesselType = Schemas['Prediction']['vesselType'];

export const VESSEL_TYPE_LABELS: Record<VesselType, string> = {
  cargo: 'Cargo',
  tanker: 'Tanker',
  ferry: 'Ferry',
  passenger: 'Passenger',
  other: 'Ship',
};

/** Words without a vowel (MSC, WSF), carriers' initials and Roman numerals. */
const ABBREVIATION_PATTERN = /^(?:[^AEIOUY]+|APL|CMA|MOL|NYK|OOCL|USNS|USCGC|USS|YM|[IVX]+)$/;

/** AIS carries names in capitals. A name that already has lowercase letters is kept as it is. */
export function formatVesselName(name: string | null, type: VesselType = 'other'): string {
  if (!name) return type === 'ferry' ? 'Ferry' : 'Unnamed ship';
  if (name !== name.toUpperCase()) return name;
  return name.replace(/[A-Z][A-Z']*/g, (word) =>
    ABBREVIATION_PATTERN.test(word) ? word : word.charAt(0) + word.slice(1).toLowerCase(),
  );
}
