import { createPlotterView, findEdgePoint, toScreenPoint } from '@/on-water/plotter-view';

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
  const view = createPlotterView({ ...OPTIONS, upBearingDeg }, null);
  expect(toScreenPoint(view, [500, 0])).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
});

it('centers between the boat and a near ship', () => {
  expect(createPlotterView(OPTIONS, [500, 0]).boatPoint).toEqual({ x: 150, y: 350 });
});

it('keeps the boat in the clear area when the ship is far', () => {
  expect(createPlotterView(OPTIONS, [0, 9000]).boatPoint.y).toBeLessThan(550);
});

it('points at a ship that is off screen from the edge of the clear area', () => {
  expect(findEdgePoint(createPlotterView(OPTIONS, null), { x: 200, y: -900 }, 10)).toEqual({
    x: 200,
    y: 110,
  });
});
