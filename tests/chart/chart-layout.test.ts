import { range } from 'es-toolkit';
import { type ChartLayoutInput, layOutChart, MAX_DRAWN_VESSEL_COUNT } from '@/chart/chart-layout';
import { CHART_SIZE, createVessel } from '../support/chart';
import { NOW_MS } from '../support/predictions';

const STOPPED = { sog: 0, wakeHeightM: 0 };

function getDrawnMmsis(overrides: Partial<ChartLayoutInput>) {
  const layout = layOutChart({
    viewport: { center: { lat: 47.7, lon: -122.46 }, zoom: 11, ...CHART_SIZE },
    timeMs: NOW_MS,
    vessels: [],
    pins: [],
    featuredMmsis: [],
    obstacles: [],
    getVesselLabel: () => null,
    ...overrides,
  });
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

  it('limits the number of ships', () => {
    const vessels = range(500).map((mmsi) => createVessel({ mmsi }));
    expect(getDrawnMmsis({ vessels })).toHaveLength(MAX_DRAWN_VESSEL_COUNT);
  });

  it('keeps the featured ship when it limits the number', () => {
    const vessels = range(500).map((mmsi) => createVessel({ mmsi, lengthM: 600 - mmsi }));
    expect(getDrawnMmsis({ vessels, featuredMmsis: [499] })).toContain(499);
  });
});
