import { darkTheme, type Theme } from '@/ui/theme';

const BLACK = '#000000';
const RED = '#FF0000';
/** The dimmest red that keeps a 4.5:1 contrast on `surface`. */
const TEXT_RED = '#F20000';
const HULL_RED = '#C80000';

/** No green and no blue, so that the screen does not spoil night vision. */
const nightTheme: Theme = {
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

/** Dark marks on near-white, which stay readable in direct sunlight. */
const sunTheme: Theme = {
  background: '#F4F9FC',
  surface: '#FFFFFF',
  surfaceRaised: '#E1E9F0',
  separator: '#93A7B8',
  label: '#06111C',
  labelSecondary: '#2F4457',
  labelTertiary: '#44596C',
  accent: '#00665E',
  onAccent: '#FFFFFF',
  warning: '#8A4B00',
  danger: '#B8121A',
  dangerSurface: '#B8121A',
  onDanger: '#FFFFFF',
  water: '#F4F9FC',
  shoreBand: '#CFE5F3',
  land: '#E8DDC3',
  coastline: '#4A4636',
  lane: '#8E2A9B',
  cargo: '#1B6528',
  tanker: '#8A4B00',
  ferry: '#174F9C',
  tide: '#174F9C',
  inactiveVessel: '#566A7B',
  qualityFlat: '#44596C',
  qualitySmall: '#8A4B00',
  qualityGood: '#1B6528',
  qualityGreat: '#00665E',
  qualityEpic: '#5B2DA8',
};

export const RIDE_THEME_NAMES = ['sun', 'dark', 'night'] as const;
export type RideThemeName = (typeof RIDE_THEME_NAMES)[number];

export const RIDE_THEMES: Record<RideThemeName, Theme> = {
  sun: sunTheme,
  dark: darkTheme,
  night: nightTheme,
};
