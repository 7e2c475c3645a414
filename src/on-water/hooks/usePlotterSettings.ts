import { clamp } from 'es-toolkit';
import { useSnapshot } from 'valtio';
import { boolean, number, object, string } from 'yup';
import { RIDE_THEME_NAMES, type RideThemeName } from '@/on-water/ride-themes';
import { createPersistedStore } from '@/storage/persisted-store';

const METERS_PER_POINT_AT_LEVEL_ZERO = 5;
const SCALE_RATIO_PER_LEVEL = 1.6;
export const MIN_ZOOM_LEVEL = -4;
export const MAX_ZOOM_LEVEL = 3;

export interface PlotterSettings {
  themeName: RideThemeName;
  isCountdownSpoken: boolean;
  isCourseUp: boolean;
  zoomLevel: number;
}

const settingsState = createPersistedStore<PlotterSettings>({
  key: 'plotter',
  version: 2,
  migrations: {
    1: ({ isNight, ...state }: { isNight: boolean }) => ({
      ...state,
      themeName: isNight ? 'night' : 'dark',
      isCountdownSpoken: false,
    }),
  },
  schema: object({
    themeName: string().oneOf(RIDE_THEME_NAMES).required(),
    isCountdownSpoken: boolean().required(),
    isCourseUp: boolean().required(),
    zoomLevel: number().integer().min(MIN_ZOOM_LEVEL).max(MAX_ZOOM_LEVEL).required(),
  }),
  initialState: { themeName: 'dark', isCountdownSpoken: false, isCourseUp: false, zoomLevel: 0 },
});

export function usePlotterSettings(): PlotterSettings {
  return useSnapshot(settingsState);
}

export function getMetersPerPointAtLevel(zoomLevel: number): number {
  return METERS_PER_POINT_AT_LEVEL_ZERO / SCALE_RATIO_PER_LEVEL ** zoomLevel;
}

export function setThemeName(themeName: RideThemeName): void {
  settingsState.themeName = themeName;
}

export function isCountdownSpoken(): boolean {
  return settingsState.isCountdownSpoken;
}

export function toggleSpokenCountdown(): void {
  settingsState.isCountdownSpoken = !settingsState.isCountdownSpoken;
}

export function toggleCourseUp(): void {
  settingsState.isCourseUp = !settingsState.isCourseUp;
}

export function changeZoomLevel(step: 1 | -1): void {
  settingsState.zoomLevel = clamp(settingsState.zoomLevel + step, MIN_ZOOM_LEVEL, MAX_ZOOM_LEVEL);
}
