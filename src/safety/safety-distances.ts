import type { UnitPreferences } from '@/units/measurements';

type TextByUnit = Record<UnitPreferences['height'], string>;

// The metric figures are rounded up from 91.44 m and 457.2 m, so that a rider who keeps to them is outside the zone.

export const STAND_OFF_DISTANCE_TEXTS: TextByUnit = { ft: '300\u00A0ft', m: '92\u00A0m' };
export const SECURITY_DISTANCE_TEXTS: TextByUnit = { ft: '500\u00A0yd', m: '460\u00A0m' };
