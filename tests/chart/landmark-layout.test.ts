import { layOutLandmarks } from '@/chart/landmark-layout';
import type { Landmark } from '@/map/hooks/useLandmarks';
import type { Rect } from '@/services/map';
import { CHART_SIZE } from '../support/chart';

const WEST_POINT = { name: 'West Point', lat: 47.662, lon: -122.4375 };

function getLabeledNames(landmarks: Landmark[], occupiedAreas: Rect[] = []) {
  const labels = layOutLandmarks(landmarks, { center: WEST_POINT, zoom: 13, ...CHART_SIZE }, occupiedAreas);
  return labels.map(({ landmark }) => landmark.name);
}

it('keeps the first of two names that would overlap', () => {
  expect(getLabeledNames([WEST_POINT, { ...WEST_POINT, name: 'Lighthouse' }])).toEqual(['West Point']);
});

it('omits a name that would touch a ship or a control', () => {
  expect(getLabeledNames([WEST_POINT], [{ x: 190, y: 390, width: 10, height: 10 }])).toEqual([]);
});

it('shifts a name away from a label beside it', () => {
  expect(getLabeledNames([WEST_POINT], [{ x: 70, y: 390, width: 100, height: 16 }])).toEqual(['West Point']);
});

it('omits a name off screen', () => {
  expect(getLabeledNames([{ ...WEST_POINT, lat: 48 }])).toEqual([]);
});
