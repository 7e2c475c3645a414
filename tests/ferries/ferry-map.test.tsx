import { renderHook, waitFor } from '@testing-library/react-native';
import { queryClient } from '@/api/query-client';
import { useFerryRoutes } from '@/ferries/hooks/useFerryRoutes';
import { useNextSailings } from '@/ferries/hooks/useNextSailings';
import type { BoundingBox } from '@/services/map';
import { installFakeApi } from '../support/fake-api';
import { createWrapper } from '../support/render';

const BOUNDS: BoundingBox = [-123, 47, -122, 48];
const DEPARTURE_TIME = '2027-01-16T09:30:00Z';

describe('ferry map', () => {
  beforeEach(() => {
    installFakeApi({
      'GET /ferries': {
        routes: [{ id: 'route', name: 'Route', polyline: '_p~iF~ps|U', sailings: [] }],
        ferries: [
          { mmsi: 366000001, nextSailing: { departureTime: DEPARTURE_TIME, destination: 'Kingston' } },
        ],
      },
    });
  });

  it('gives the next sailing by MMSI', async () => {
    const { result } = renderHook(() => useNextSailings(BOUNDS, true), { wrapper: createWrapper() });
    await waitFor(() =>
      expect(result.current).toEqual({
        366000001: { departureMs: Date.parse(DEPARTURE_TIME), destination: 'Kingston' },
      }),
    );
  });

  it('caches the routes for an offline start', async () => {
    const onlineHook = renderHook(() => useFerryRoutes(BOUNDS), { wrapper: createWrapper() });
    await waitFor(() => expect(onlineHook.result.current).toHaveLength(1));
    onlineHook.unmount();
    queryClient.clear();
    installFakeApi();

    const { result } = renderHook(() => useFerryRoutes(BOUNDS), { wrapper: createWrapper() });

    await waitFor(() => expect(result.current).toHaveLength(1));
  });

  it('decodes the routes', async () => {
    const { result } = renderHook(() => useFerryRoutes(BOUNDS), { wrapper: createWrapper() });
    await waitFor(() =>
      expect(result.current).toEqual([{ id: 'route', coordinates: [{ lat: 38.5, lon: -120.2 }] }]),
    );
  });
});
