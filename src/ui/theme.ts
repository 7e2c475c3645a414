import { createContext, use } from 'react';

export const darkTheme = {
  background: '#06111C',
  surface: '#0F1F2E',
  surfaceRaised: '#182C3F',
  separator: '#22384D',
  label: '#F2F7FA',
  labelSecondary: '#A3B6C6',
  labelTertiary: '#8298AB',
  accent: '#3DDBD0',
  onAccent: '#06111C',
  warning: '#FFC24B',
  danger: '#FF4D4F',
  dangerSurface: '#D42A2E',
  onDanger: '#FFFFFF',
  water: '#081B2C',
  shoreBand: '#0E2C45',
  land: '#25343D',
  coastline: '#5B7A8B',
  lane: '#C56BD0',
  cargo: '#8FD694',
  tanker: '#F2B266',
  ferry: '#7DB8FF',
  tide: '#7DB8FF',
  inactiveVessel: '#5F7486',
  qualityFlat: '#8CA0B3',
  qualitySmall: '#FFC24B',
  qualityGood: '#9BE06B',
  qualityGreat: '#3DDBD0',
  qualityEpic: '#C9A2FF',
};

export type Theme = typeof darkTheme;
export type ColorRole = keyof Theme;

/** On-water mode provides its night theme through this context. */
export const ThemeContext = createContext<Theme>(darkTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a #RRGGBB color with `opacity` in [0, 1]. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return color + alpha.padStart(2, '0');
}
