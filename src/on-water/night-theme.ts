import type { Theme } from '@/ui/theme';

const BLACK = '#000000';
const RED = '#FF0000';
/** The dimmest red that keeps a 4.5:1 contrast on `surface`. */
const TEXT_RED = '#F20000';
const HULL_RED = '#C80000';

/** No green and no blue, so that the screen does not spoil night vision. */
export const nightTheme: Theme = {
  background: BLACK,
  surface: '#0E0000',
  surfaceRaised: '#2A0000',
  separator: '#480000',
  label: RED,
  labelSecondary: TEXT_RED,
  labelTertiary: TEXT_RED,
  accent: RED,
  onAccent: BLACK,
  warning: RED,
  danger: RED,
  dangerSurface: RED,
  onDanger: BLACK,
  water: BLACK,
  shoreBand: '#100000',
  land: '#260000',
  coastline: '#8C0000',
  lane: '#700000',
  cargo: HULL_RED,
  tanker: HULL_RED,
  ferry: HULL_RED,
  tide: HULL_RED,
  inactiveVessel: '#8C0000',
  qualityFlat: RED,
  qualitySmall: RED,
  qualityGood: RED,
  qualityGreat: RED,
  qualityEpic: RED,
};
