import fc from 'fast-check';
import { getLabelFrame, type MapSymbol, placeLabels } from '@/map/label-placement';
import { getLabelSize } from '@/map/label-text';
import { createCenteredRect, intersectsRect, translateRect } from '@/map/rects';

const SCREEN = { x: 0, y: 0, width: 390, height: 790 };

function createSymbol(id: string, x: number, y: number, overrides: Partial<MapSymbol> = {}): MapSymbol {
  return {
    id,
    point: { x, y },
    frame: createCenteredRect(20, 20),
    drift: { x: 0, y: 0 },
    labelSize: { width: 100, height: 16 },
    ...overrides,
  };
}

describe('placeLabels', () => {
  it('prefers the right side', () => {
    expect(placeLabels([createSymbol('a', 150, 300)], SCREEN).get('a')).toBe('right');
  });

  it('takes the left side at the right edge of the screen', () => {
    expect(placeLabels([createSymbol('a', 360, 300)], SCREEN).get('a')).toBe('left');
  });

  it('avoids the path of an approaching symbol', () => {
    const ship = createSymbol('ship', 200, 240, { drift: { x: 0, y: 80 }, labelSize: null });
    expect(placeLabels([createSymbol('a', 150, 300), ship], SCREEN).get('a')).toBe('left');
  });

  it('omits a label under an obstacle', () => {
    const card = { x: 0, y: 0, width: 390, height: 200 };
    expect(placeLabels([createSymbol('a', 150, 100)], SCREEN, [card]).has('a')).toBe(false);
  });

  it('omits the label of a symbol that an obstacle hides', () => {
    const button = { x: 135, y: 285, width: 25, height: 30 };
    expect(placeLabels([createSymbol('a', 150, 300)], SCREEN, [button]).has('a')).toBe(false);
  });

  it('takes a corner when every side is blocked', () => {
    const neighbor = createSymbol('neighbor', 330, 300, { labelSize: null });
    expect(placeLabels([createSymbol('a', 375, 300), neighbor], SCREEN).get('a')).toBe('above-left');
  });

  it.each([false, true])('overlaps another symbol only for an essential label (%s)', (isLabelEssential) => {
    const neighbor = createSymbol('neighbor', 150, 300, {
      frame: createCenteredRect(80, 80),
      labelSize: null,
    });
    const sideById = placeLabels([createSymbol('a', 150, 300, { isLabelEssential }), neighbor], SCREEN);
    expect(sideById.has('a')).toBe(isLabelEssential);
  });

  it('gives an essential label the side with the least overlap', () => {
    const neighbor = createSymbol('neighbor', 150, 310, {
      frame: createCenteredRect(240, 56),
      labelSize: null,
    });
    const sideById = placeLabels([createSymbol('a', 150, 300, { isLabelEssential: true }), neighbor], SCREEN);
    expect(sideById.get('a')).toBe('above');
  });

  it('keeps every label clear of other labels and symbols during their drift', () => {
    const driftArbitrary = fc.integer({ min: -40, max: 40 });
    const sceneArbitrary = fc.array(fc.tuple(fc.nat(390), fc.nat(790), driftArbitrary, driftArbitrary), {
      maxLength: 40,
      size: 'max',
    });
    fc.assert(
      fc.property(sceneArbitrary, fc.nat(10), (scene, step) => {
        const symbols = scene.map(([x, y, driftX, driftY], index) =>
          createSymbol(String(index), x, y, { drift: { x: driftX, y: driftY } }),
        );
        const sideById = placeLabels(symbols, SCREEN);
        const drawnAreas = symbols.flatMap(({ id, point, drift, frame, labelSize }) => {
          const position = { x: point.x + (drift.x * step) / 10, y: point.y + (drift.y * step) / 10 };
          const side = sideById.get(id);
          const symbolArea = { id, isLabel: false, rect: translateRect(frame, position) };
          if (!side) return [symbolArea];
          return [
            symbolArea,
            { id, isLabel: true, rect: translateRect(getLabelFrame(frame, labelSize!, side), position) },
          ];
        });
        const collidingLabels = drawnAreas.filter(
          (area) =>
            area.isLabel &&
            drawnAreas.some((other) => other.id !== area.id && intersectsRect(area.rect, other.rect)),
        );
        expect(collidingLabels).toEqual([]);
      }),
      { seed: 1 },
    );
  });
});

it('limits the width of a 40-character label', () => {
  expect(getLabelSize({ title: 'W'.repeat(40), color: 'label' }).width).toBe(164);
});
