import { encode } from '@mapbox/polyline';
import { screen, waitFor } from '@testing-library/react-native';
import { Circle, Path } from 'react-native-svg';
import { SpotThumbnail } from '@/map/components/SpotThumbnail';
import { writeMapArea } from '@/map/map-cache';
import { darkTheme } from '@/ui/theme';
import { advanceTime } from '../support/chart';
import { hangRequest, installFakeApi } from '../support/fake-api';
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

it('draws the stored land of a wider view when offline', async () => {
  await writeMapArea('shoreline', [-123, 47, -122, 48], { polygons: [[ISLAND]] });
  installFakeApi();
  renderWithServices(<SpotThumbnail coordinate={WEST_POINT} size={76} />);

  await waitFor(() => expect(screen.UNSAFE_getAllByType(Path).at(-1)?.props.fill).toBe(darkTheme.land));
});

it('draws the stored land while the request hangs', async () => {
  await writeMapArea('shoreline', [-123, 47, -122, 48], { polygons: [[ISLAND]] });
  jest.useFakeTimers();
  installFakeApi({ 'GET /shoreline': hangRequest });
  renderWithServices(<SpotThumbnail coordinate={WEST_POINT} size={76} />);

  await advanceTime(1000);
  expect(screen.UNSAFE_getAllByType(Path).at(-1)?.props.fill).toBe(darkTheme.land);
});

it('still marks the spot without a shoreline', async () => {
  jest.useFakeTimers();
  installFakeApi();
  renderWithServices(<SpotThumbnail coordinate={WEST_POINT} size={76} />);

  await advanceTime();
  expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({ cx: 38, cy: 38 });
});
