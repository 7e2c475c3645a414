import fc from 'fast-check';
import { getDestination } from '@/geometry/coordinates';
import { snapBounds } from '@/map/bounds';
import {
  createViewport,
  fitViewport,
  getMetersPerPoint,
  getViewportBounds,
  NO_INSETS,
  projectCoordinate,
  toWorldPoint,
  unprojectPoint,
} from '@/map/projection';

const PROPERTY_OPTIONS = { seed: 1 };
const VIEWPORT_SIZE = { width: 390, height: 790 };
const WEST_POINT = { lat: 47.662, lon: -122.4375 };
const createDoubleArbitrary = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const viewportArbitrary = fc.record({
  center: fc.record({ lat: createDoubleArbitrary(-60, 60), lon: createDoubleArbitrary(-160, 160) }),
  zoom: createDoubleArbitrary(6, 17),
  width: fc.integer({ min: 60, max: 1400 }),
  height: fc.integer({ min: 60, max: 1400 }),
});

describe('projection', () => {
  it('puts Seattle in its standard map tile', () => {
    const { x, y } = toWorldPoint({ lat: 47.6062, lon: -122.3321 }, 10);
    expect([Math.floor(x / 256), Math.floor(y / 256)]).toEqual([164, 357]);
  });

  it('inverts unprojectPoint with projectCoordinate', () => {
    fc.assert(
      fc.property(
        viewportArbitrary,
        createDoubleArbitrary(0, 400),
        createDoubleArbitrary(0, 400),
        (viewport, x, y) => {
          const point = projectCoordinate(viewport, unprojectPoint(viewport, { x, y }));
          expect(Math.hypot(point.x - x, point.y - y)).toBeLessThan(0.001);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('has the stated scale in every direction', () => {
    const viewport = { center: WEST_POINT, zoom: 12, ...VIEWPORT_SIZE };
    fc.assert(
      fc.property(createDoubleArbitrary(0, 360), (bearingDeg) => {
        const { x, y } = projectCoordinate(viewport, getDestination(WEST_POINT, 1000, bearingDeg));
        const distanceM =
          Math.hypot(x - VIEWPORT_SIZE.width / 2, y - VIEWPORT_SIZE.height / 2) * getMetersPerPoint(viewport);
        expect(Math.abs(distanceM - 1000)).toBeLessThan(5);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('recovers the zoom of a viewport from its bounds', () => {
    fc.assert(
      fc.property(viewportArbitrary, (viewport) => {
        expect(fitViewport(getViewportBounds(viewport), viewport).zoom).toBeCloseTo(viewport.zoom, 4);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('fits a single point at the maximum zoom', () => {
    expect(fitViewport([-122.4, 47.6, -122.4, 47.6], VIEWPORT_SIZE, { maxZoom: 15 }).zoom).toBe(15);
  });

  it('centers a coordinate in the area that the insets leave', () => {
    const viewport = createViewport({ center: WEST_POINT, zoom: 11 }, VIEWPORT_SIZE, {
      ...NO_INSETS,
      top: 190,
    });
    expect(projectCoordinate(viewport, WEST_POINT).y).toBeCloseTo(490);
  });
});

describe('snapBounds', () => {
  it('contains the bounds', () => {
    fc.assert(
      fc.property(viewportArbitrary, (viewport) => {
        const [west, south, east, north] = getViewportBounds(viewport);
        const [snappedWest, snappedSouth, snappedEast, snappedNorth] = snapBounds([west, south, east, north]);
        expect(
          Math.min(west - snappedWest, south - snappedSouth, snappedEast - east, snappedNorth - north),
        ).toBeGreaterThan(0);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('stays the same over a small pan', () => {
    expect(snapBounds([-122.551, 47.521, -122.301, 47.801])).toEqual(
      snapBounds([-122.55, 47.52, -122.3, 47.8]),
    );
  });

  it('stays within the world across the antimeridian', () => {
    expect(snapBounds([150, 60, 250, 89])).toEqual([128, 32, 180, 90]);
  });
});
