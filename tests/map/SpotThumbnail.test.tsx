import { encode } from '@mapbox/polyline';
import { screen, waitFor } from '@testing-library/react-native';
import { Circle, Path } from 'react-native-svg';
import { queryClient } from '@/api/query-client';
import { SpotThumbnail } from '@/map/components/SpotThumbnail';
import { darkTheme } from '@/ui/theme';
import { installFakeApi } from '../support/fake-api';
import { renderWithServices } from '../support/render';

const WEST_POINT = { lat: 47.662, lon: -122.4375 };
const ISLAND = encode([
  [47.66, -122.44],
  [47.66, -122.43],
  [47.67, -122.43],
]);

it('draws the land around the spot', async () => {
  installFakeApi({ 'GET /shoreline': { polygons: [[ISLAND]] } });
  renderWithServices(<SpotThumbnail coordinate={WEST_POINT} size={76} />);

  await waitFor(() =>
    expect(screen.UNSAFE_getAllByType(Path).at(-1)?.props).toMatchObject({
      fill: darkTheme.land,
      d: 'M0.0 0.0L116.5 0.0L116.5 -173.0Z',
    }),
  );
});

it('keeps the last land when a new area fails to load', async () => {
  installFakeApi({ 'GET /shoreline': { polygons: [[ISLAND]] } });
  renderWithServices(<SpotThumbnail coordinate={WEST_POINT} size={76} />);
  await waitFor(() => screen.UNSAFE_getAllByType(Path));

  installFakeApi();
  screen.rerender(<SpotThumbnail coordinate={{ ...WEST_POINT, lat: 47.7 }} size={76} />);
  await waitFor(() => expect(queryClient.getQueryCache().getAll().at(-1)?.state.status).toBe('error'));

  expect(screen.UNSAFE_getAllByType(Path).at(-1)?.props.fill).toBe(darkTheme.land);
});

it('still marks the spot without a shoreline', async () => {
  const requests = installFakeApi();
  renderWithServices(<SpotThumbnail coordinate={WEST_POINT} size={76} />);

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({ cx: 38, cy: 38 });
});
