import { range } from 'es-toolkit';
import { type ChartLayoutInput, layOutChart, MAX_DRAWN_VESSEL_COUNT } from '@/chart/chart-layout';
import { CHART_SIZE, createVessel } from '../support/chart';
import { NOW_MS } from '../support/predictions';

const STOPPED = { sog: 0, wakeHeightM: 0 };
const EMPTY_INPUT: ChartLayoutInput = {
  viewport: { center: { lat: 47.7, lon: -122.46 }, zoom: 11, ...CHART_SIZE },
  timeMs: NOW_MS,
  vessels: [],
  pins: [],
  featuredMmsis: [],
  obstacles: [],
  getVesselLabel: () => null,
};

function getDrawnMmsis(overrides: Partial<ChartLayoutInput>) {
  const layout = layOutChart({ ...EMPTY_INPUT, ...overrides });
  return layout.vessels.map(({ vessel }) => vessel.mmsi);
}

describe('layOutChart', () => {
  it('omits a ship far off screen', () => {
    expect(
      getDrawnMmsis({ vessels: [createVessel({ mmsi: 1 }), createVessel({ mmsi: 2, lat: 48.2 })] }),
    ).toEqual([1]);
  });

  it('draws only the longest of the stopped ships that overlap', () => {
    const vessels = [
      createVessel({ mmsi: 1, lengthM: 12, ...STOPPED }),
      createVessel({ mmsi: 2, ...STOPPED }),
    ];
    expect(getDrawnMmsis({ vessels })).toEqual([2]);
  });

  it('labels a featured ship among larger stopped ones', () => {
    const offsets = [-0.012, -0.006, 0, 0.006, 0.012];
    const neighbors = offsets.flatMap((latOffset) =>
      offsets.map((lonOffset) => ({ lat: 47.7 + latOffset, lon: -122.46 + 2 * lonOffset, ...STOPPED })),
    );
    const layout = layOutChart({
      ...EMPTY_INPUT,
      vessels: [
        createVessel({ mmsi: 0, lengthM: 100, ...STOPPED }),
        ...neighbors.map((overrides, index) => createVessel({ mmsi: index + 1, ...overrides })),
      ],
      featuredMmsis: [0],
      getVesselLabel: () => ({ title: 'Ferry · next 2:07 PM', color: 'ferry' }),
    });
    expect(layout.vessels[0]?.label).toMatchObject({ text: { title: 'Ferry · next 2:07 PM' } });
  });

  it('limits the number of ships', () => {
    const vessels = range(500).map((mmsi) => createVessel({ mmsi }));
    expect(getDrawnMmsis({ vessels })).toHaveLength(MAX_DRAWN_VESSEL_COUNT);
  });

  it('keeps the featured ship when it limits the number', () => {
    const vessels = range(500).map((mmsi) => createVessel({ mmsi, lengthM: 600 - mmsi }));
    expect(getDrawnMmsis({ vessels, featuredMmsis: [499] })).toContain(499);
  });
});
