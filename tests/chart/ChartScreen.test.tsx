import { encode } from '@mapbox/polyline';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { router } from 'expo-router';
import { Profiler } from 'react';
import NativeMapView, { MapMarker, MapPolyline } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { ClipPath, Path, Text as SvgText } from 'react-native-svg';
import { ChartScreen } from '@/chart/components/ChartScreen';
import { writeMapCache } from '@/map/map-cache';
import type { MarkerProps } from '@/services/map';
import { deviceMap } from '@/services/map-device';
import type { Services } from '@/services/services';
import { selectSpot } from '@/spots/hooks/useSpots';
import { MINUTE_MS, SECOND_MS } from '@/time/durations';
import { advanceTime, createVessel, createVesselsResponse, layOutMap, WAKE_MODEL } from '../support/chart';
import { ErrorResponse, hangRequest, installFakeApi } from '../support/fake-api';
import { createForecastResponse, createPrediction, NOW_MS } from '../support/predictions';
import { renderScreens } from '../support/render';
import { addTestSpot } from '../support/spots';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const LIVE_ROUTES = {
  'GET /vessels': createVesselsResponse(),
  'GET /predictions': createForecastResponse(),
  'GET /wake-model': WAKE_MODEL,
};
const SHIP_LABEL = 'Pacific Meridian. Cargo, 18.0 kn, heading south';
const renderNothing = () => null;

async function openChart(
  routes: Parameters<typeof installFakeApi>[0] = LIVE_ROUTES,
  services?: Partial<Services>,
  nowMs = NOW_MS,
) {
  const requests = installFakeApi(routes);
  jest.useFakeTimers({ now: nowMs });
  renderScreens(
    {
      index: ChartScreen,
      'new-spot': renderNothing,
      feedback: renderNothing,
      'spots/[id]': renderNothing,
      'on-water': renderNothing,
    },
    '/',
    services,
  );
  layOutMap();
  await advanceTime();
  return { getPollCount: () => requests.filter(({ url }) => url === '/vessels').length };
}

const setCoordinates = jest.spyOn(MapMarker.prototype, 'setCoordinates').mockImplementation();
const animateToRegion = jest.spyOn(NativeMapView.prototype, 'animateToRegion').mockImplementation();

beforeEach(() => {
  setCoordinates.mockClear();
  animateToRegion.mockClear();
  jest.mocked(useReducedMotion).mockReturnValue(false);
  focusManager.setFocused(true);
});

it('navigates from the first-run card to search', async () => {
  await openChart();
  fireEvent.press(screen.getByRole('button', { name: 'Find a spot' }));
  expect(screen).toHavePathname('/new-spot');
});

describe('with a spot', () => {
  let spotId: string;
  beforeEach(() => {
    spotId = addTestSpot().id;
  });

  it('describes each ship to a screen reader', async () => {
    await openChart();
    expect(screen.getByRole('button', { name: SHIP_LABEL })).toBeOnTheScreen();
  });

  it('lists the ships in view', async () => {
    await openChart();
    fireEvent.press(screen.getByRole('button', { name: 'List the 1 ship in view' }));
    await advanceTime();
    expect(screen.getByRole('button', { name: `${SHIP_LABEL}. Wake about 1.4 ft` })).toBeOnTheScreen();
  });

  it('lists the next sailing of a ferry', async () => {
    const nextSailing = {
      departureTime: new Date(NOW_MS + 5 * MINUTE_MS).toISOString(),
      destination: 'Kingston',
    };
    await openChart({
      ...LIVE_ROUTES,
      'GET /ferries': { routes: [], ferries: [{ mmsi: 366000001, nextSailing }] },
    });
    fireEvent.press(screen.getByRole('button', { name: 'List the 1 ship in view' }));
    await advanceTime();
    expect(screen.getByText('Next 2:07 PM to Kingston')).toBeOnTheScreen();
  });

  it('draws the predicted route of the headline ship', async () => {
    const points = [
      { lat: 47.7, lon: -122.46 },
      { lat: 47.6, lon: -122.45 },
    ];
    await openChart({ ...LIVE_ROUTES, 'GET /predicted-routes/366000001': { points } });
    await advanceTime();
    expect(screen.UNSAFE_getByType(MapPolyline).props.coordinates.at(-1)).toEqual({
      latitude: 47.6,
      longitude: -122.45,
    });
  });

  it('opens Spot detail from a pin', async () => {
    await openChart();
    fireEvent.press(screen.getByRole('button', { name: 'Pin: West Point' }), { nativeEvent: {} });
    expect(screen).toHavePathname(`/spots/${spotId}`);
  });

  it('starts a new pin from a long press', async () => {
    await openChart();
    fireEvent(screen.getByTestId('map'), 'longPress', {
      nativeEvent: { coordinate: { latitude: 47.6, longitude: -122.4 } },
    });
    expect(screen).toHavePathnameWithParams('/new-spot?lat=47.60000&lon=-122.40000');
  });

  it('moves to a newly selected spot', async () => {
    addTestSpot({ name: 'Galveston', lat: 29.33, lon: -94.73 });
    await openChart();
    await act(async () => selectSpot(spotId));
    expect(animateToRegion.mock.lastCall?.[0].longitude).toBeCloseTo(-122.4375);
  });

  it('clips a wake to the water', async () => {
    const island = encode([
      [47.71, -122.461],
      [47.71, -122.459],
      [47.712, -122.46],
    ]);
    await openChart({ ...LIVE_ROUTES, 'GET /shoreline': { polygons: [[island]] } });
    await advanceTime();
    const { d: pathData } = screen.UNSAFE_getByType(ClipPath).findByType(Path).props;
    expect(pathData.match(/Z/g)).toHaveLength(2);
  });

  it('makes the cards scroll when they would reach the controls', async () => {
    await openChart();
    fireEvent(screen.getByTestId('chart-cards'), 'contentSizeChange', 390, 700);
    expect(screen.getByTestId('chart-cards')).toHaveProp('scrollEnabled', true);
  });

  describe('banners', () => {
    it('says that the feed is delayed', async () => {
      await openChart({ 'GET /vessels': createVesselsResponse([], 'delayed') });
      expect(screen.getByText('Ship feed delayed')).toBeOnTheScreen();
    });

    it('links to feedback outside coverage', async () => {
      await openChart({ 'GET /vessels': createVesselsResponse([], 'uncovered') });
      fireEvent.press(screen.getByRole('button', { name: 'Request it' }));
      expect(screen).toHavePathname('/feedback');
    });

    it.each([
      ['just outside coverage', {}, 'live'],
      ['far outside coverage', {}, 'uncovered'],
      ['on water that no receiver hears', { isNeverHeard: true }, 'live'],
    ])('requests coverage at the position of a spot %s', async (_name, fields, viewStatus) => {
      await openChart({
        'GET /vessels': createVesselsResponse([], viewStatus),
        'GET /predictions': { ...createForecastResponse([], 'uncovered'), ...fields },
      });
      fireEvent.press(screen.getByRole('button', { name: 'Request it' }));
      expect(screen).toHavePathnameWithParams('/feedback?lat=47.6620&lon=-122.4375');
    });

    it('offers one Retry when the forecast fails too', async () => {
      await openChart({ 'GET /vessels': new ErrorResponse(500), 'GET /predictions': new ErrorResponse(500) });
      await advanceTime(5 * SECOND_MS);
      expect(screen.getAllByRole('button', { name: 'Retry' })).toHaveLength(1);
    });

    it('retries after a server error', async () => {
      const handleVesselsRequest = jest
        .fn()
        .mockReturnValueOnce(new ErrorResponse(500))
        .mockReturnValue(createVesselsResponse());
      await openChart({ ...LIVE_ROUTES, 'GET /vessels': handleVesselsRequest });
      fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
      await advanceTime();
      expect(screen.getByRole('button', { name: SHIP_LABEL })).toBeOnTheScreen();
    });
  });

  describe('while requests hang', () => {
    async function hangRequestsFor(durationMs: number) {
      const predictions = [createPrediction(1, { quality: 3 }), createPrediction(30, { quality: 9 })];
      await openChart({ ...LIVE_ROUTES, 'GET /predictions': createForecastResponse(predictions) });
      installFakeApi({ 'GET /vessels': hangRequest, 'GET /predictions': hangRequest });
      jest.setSystemTime(NOW_MS + durationMs);
      await advanceTime(6 * SECOND_MS);
    }

    it('gives the age of the forecast', async () => {
      await hangRequestsFor(4 * MINUTE_MS);
      expect(screen.getByText('Forecast from 4 min ago')).toBeOnTheScreen();
    });

    it('gives the time of the ships', async () => {
      await hangRequestsFor(4 * MINUTE_MS);
      expect(screen.getByText('Updating · ships as of 2:02 PM')).toBeOnTheScreen();
    });

    it('advances the pin to the quality of the headline', async () => {
      await hangRequestsFor(4 * MINUTE_MS);
      expect(screen.UNSAFE_getByType(SvgText).props.children).toBe('9');
    });
  });

  describe('offline from a cold start', () => {
    beforeEach(async () => {
      await writeMapCache('vessels', { ...createVesselsResponse(), receivedAtMs: NOW_MS });
      await openChart({}, {}, NOW_MS + 48 * MINUTE_MS);
    });

    it('shows the time of the cached positions', () => {
      expect(screen.getByText('Offline · ships as of 2:02 PM')).toBeOnTheScreen();
    });

    it('labels a cached ship as a last known position', () => {
      expect(screen.getByRole('button', { name: `${SHIP_LABEL}. Last known position` })).toBeOnTheScreen();
    });

    it('does not move cached ships', async () => {
      await advanceTime(5 * SECOND_MS);
      expect(setCoordinates).not.toHaveBeenCalled();
    });
  });

  describe('polling', () => {
    it('repeats every 10 s', async () => {
      const { getPollCount } = await openChart();
      await advanceTime(31 * SECOND_MS);
      expect(getPollCount()).toBe(4);
    });

    it('stops in the background', async () => {
      const { getPollCount } = await openChart();
      focusManager.setFocused(false);
      await advanceTime(MINUTE_MS);
      expect(getPollCount()).toBe(1);
    });

    it('stops behind another screen', async () => {
      const { getPollCount } = await openChart();
      act(() => router.push('/on-water'));
      await advanceTime(MINUTE_MS);
      expect(getPollCount()).toBe(1);
    });
  });

  describe('motion', () => {
    it('glides a ship along its course between polls', async () => {
      await openChart();
      await advanceTime(8 * SECOND_MS);
      const distanceSouthM = (47.7 - setCoordinates.mock.lastCall![0].latitude) * 111_200;
      expect(distanceSouthM).toBeCloseTo(72, -1);
    });

    it('does not glide under reduced motion', async () => {
      jest.mocked(useReducedMotion).mockReturnValue(true);
      await openChart();
      await advanceTime(8 * SECOND_MS);
      expect(setCoordinates).not.toHaveBeenCalled();
    });

    it('recenters without animation under reduced motion', async () => {
      jest.mocked(useReducedMotion).mockReturnValue(true);
      await openChart();
      fireEvent.press(screen.getByRole('button', { name: 'Recenter the chart' }));
      expect(animateToRegion).toHaveBeenLastCalledWith(expect.anything(), 0);
    });
  });

  describe('with 500 ships', () => {
    // 20 ships lie across the view, and the rest are over 80 km to the north.
    const vessels = range(500).map((index) =>
      createVessel({ mmsi: index + 1, lat: index < 20 ? 47.6 + index * 0.007 : 48.4 + index * 0.001 }),
    );
    const routes = { ...LIVE_ROUTES, 'GET /vessels': createVesselsResponse(vessels) };

    it('draws only those in view', async () => {
      await openChart(routes);
      expect(screen.getAllByLabelText(SHIP_LABEL)).toHaveLength(20);
    });

    it('renders no marker on a countdown tick', async () => {
      const onMarkerRender = jest.fn();
      const Marker = (props: MarkerProps) => (
        <Profiler id="marker" onRender={onMarkerRender}>
          <deviceMap.Marker {...props} />
        </Profiler>
      );
      await openChart(routes, { map: { ...deviceMap, Marker } }, NOW_MS + 57 * SECOND_MS);
      expect(screen.getByTestId('headline')).toHaveTextContent(/in\s18\smin/);
      expect(onMarkerRender).toHaveBeenCalled();

      onMarkerRender.mockClear();
      await advanceTime(6 * SECOND_MS);

      expect(screen.getByTestId('headline')).toHaveTextContent(/in\s17\smin/);
      expect(onMarkerRender).not.toHaveBeenCalled();
    });
  });
});
