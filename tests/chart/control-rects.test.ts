import { getControlRects } from '@/chart/components/ChartControls';
import { containsRect } from '@/map/rects';

const CAMERA = { center: { lat: 47.7, lon: -122.46 }, zoom: 11 };

it('reserves the status bar', () => {
  const rects = getControlRects(
    { ...CAMERA, width: 390, height: 790 },
    { top: 47, right: 0, bottom: 0, left: 0 },
  );
  expect(rects.some((rect) => containsRect(rect, { x: 0, y: 0, width: 390, height: 47 }))).toBe(true);
});

it('reserves the buttons beside a notch in landscape', () => {
  const rects = getControlRects(
    { ...CAMERA, width: 844, height: 330 },
    { top: 0, right: 47, bottom: 0, left: 47 },
  );
  const addButton = { x: 844 - 47 - 60, y: 266, width: 48, height: 48 };
  expect(rects.some((rect) => containsRect(rect, addButton))).toBe(true);
});
