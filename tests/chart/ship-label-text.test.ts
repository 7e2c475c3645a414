import { createVesselLabel } from '@/chart/ship-label-text';
import { MINUTE_MS } from '@/time/durations';
import { createUnitFormat } from '@/units/measurements';
import { createVessel } from '../support/chart';
import { NOW_MS } from '../support/predictions';

describe('createVesselLabel', () => {
  const unitFormat = createUnitFormat({ height: 'ft', speed: 'kn', distance: 'nm' });
  const context = { zoom: 11, isFeatured: false, nextSailingMs: undefined, unitFormat };

  it('gives the featured ship its full label at any zoom', () => {
    expect(createVesselLabel(createVessel(), { ...context, zoom: 6, isFeatured: true })).toMatchObject({
      title: 'PACIFIC MERIDIAN',
      subtitle: '18.0 kn',
    });
  });

  it('gives a ferry its next sailing in local time', () => {
    const label = createVesselLabel(createVessel({ type: 'ferry' }), {
      ...context,
      nextSailingMs: NOW_MS + 33 * MINUTE_MS,
    });
    expect(label?.title).toBe('Ferry · next 2:35 PM');
  });

  it.each([
    [11, undefined],
    [14, 'PACIFIC MERIDIAN'],
  ])('names a stopped ship only close up (zoom %d)', (zoom, expectedTitle) => {
    expect(createVesselLabel(createVessel({ sog: 0, wakeHeightM: 0 }), { ...context, zoom })?.title).toBe(
      expectedTitle,
    );
  });
});
