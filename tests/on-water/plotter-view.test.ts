import { createPlotterView, findEdgePoint, separateMarkers, toScreenPoint } from '@/on-water/plotter-view';

const OPTIONS = {
  width: 400,
  height: 800,
  clearArea: { left: 0, top: 100, right: 400, bottom: 600 },
  metersPerPoint: 5,
  upBearingDeg: 0,
};

it.each([
  ['north up', 0, { x: 300, y: 350 }],
  ['east up', 90, { x: 200, y: 250 }],
])('draws a ship 500 m to the east with %s', (_name, upBearingDeg, { x, y }) => {
  const view = createPlotterView({ ...OPTIONS, upBearingDeg }, []);
  expect(toScreenPoint(view, [500, 0])).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
});

it('shifts the boat away from a near ship', () => {
  expect(createPlotterView(OPTIONS, [[500, 0]]).boatPoint).toEqual({ x: 164, y: 350 });
});

it('keeps the boat in the clear area when the ship is far', () => {
  expect(createPlotterView(OPTIONS, [[0, 9000]]).boatPoint.y).toBeLessThan(550);
});

it('points at a ship that is off screen from the edge of the clear area', () => {
  expect(findEdgePoint(createPlotterView(OPTIONS, []), { x: 200, y: -900 }, 10)).toEqual({
    x: 200,
    y: 110,
  });
});

it('keeps a near ship out from under the panel when a far one is in the opposite direction', () => {
  const view = createPlotterView(OPTIONS, [
    [0, -500],
    [0, 9000],
  ]);
  expect(toScreenPoint(view, [0, -500]).y).toBeLessThan(OPTIONS.clearArea.bottom);
});

it('moves the meet points of a stopped boat apart', () => {
  const view = createPlotterView(OPTIONS, []);
  const markers = separateMarkers(view, [view.boatPoint, view.boatPoint], 30);
  expect(markers.map(({ point }) => point.x)).toEqual([230, 260]);
});
