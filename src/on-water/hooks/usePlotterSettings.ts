import { clamp } from 'es-toolkit';
import { useSnapshot } from 'valtio';
import { boolean, number, object } from 'yup';
import { createPersistedStore } from '@/storage/persisted-store';

const METERS_PER_POINT_AT_LEVEL_ZERO = 5;
const SCALE_RATIO_PER_LEVEL = 1.6;
export const MIN_ZOOM_LEVEL = -4;
export const MAX_ZOOM_LEVEL = 3;

export interface PlotterSettings {
  isNight: boolean;
  isCourseUp: boolean;
  zoomLevel: number;
}

const settingsState = createPersistedStore<PlotterSettings>({
  key: 'plotter',
  version: 1,
  schema: object({
    isNight: boolean().required(),
    isCourseUp: boolean().required(),
    zoomLevel: number().integer().min(MIN_ZOOM_LEVEL).max(MAX_ZOOM_LEVEL).required(),
  }),
  initialState: { isNight: false, isCourseUp: false, zoomLevel: 0 },
});

export function usePlotterSettings(): PlotterSettings {
  return useSnapshot(settingsState);
}

export function getMetersPerPointAtLevel(zoomLevel: number): number {
  return METERS_PER_POINT_AT_LEVEL_ZERO / SCALE_RATIO_PER_LEVEL ** zoomLevel;
}

export function toggleNightMode(): void {
  settingsState.isNight = !settingsState.isNight;
}

export function toggleCourseUp(): void {
  settingsState.isCourseUp = !settingsState.isCourseUp;
}

export function changeZoomLevel(step: 1 | -1): void {
  settingsState.zoomLevel = clamp(settingsState.zoomLevel + step, MIN_ZOOM_LEVEL, MAX_ZOOM_LEVEL);
}
