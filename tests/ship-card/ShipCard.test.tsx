import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { ShipCard } from '@/ship-card/components/ShipCard';
import { SECOND_MS } from '@/time/durations';
import type { Vessel } from '@/vessels/vessel';
import { advanceTime, createVessel } from '../support/chart';
import { installFakeApi } from '../support/fake-api';
import { createForecastResponse, createPrediction, NOW_MS } from '../support/predictions';
import { renderScreens } from '../support/render';
import { addTestSpot } from '../support/spots';

async function openShipCard(overrides: Partial<Vessel> = {}, isGrayed = false) {
  const vessel = createVessel({ updatedAt: new Date(NOW_MS - 8 * SECOND_MS).toISOString(), ...overrides });
  const ShipCardRoute = () => <ShipCard vessel={vessel} isGrayed={isGrayed} onClose={jest.fn()} />;
  jest.useFakeTimers({ now: NOW_MS });
  renderScreens({ index: ShipCardRoute, 'spots/[id]': () => null, 'new-spot': () => null });
  await advanceTime();
}

function getYawRad(): number {
  return screen.UNSAFE_root.find(({ props }) => 'yawRad' in props).props.yawRad;
}

beforeEach(() => {
  installFakeApi({
    'GET /predictions': createForecastResponse(),
    'GET /vessels/366000001/riders': { riderCount: 14 },
  });
});

it('has the ship name as its heading', async () => {
  await openShipCard();
  expect(screen.getByRole('heading', { name: 'Pacific Meridian' })).toBeOnTheScreen();
});

it('shows the age of the position after the ship type', async () => {
  await openShipCard();
  expect(screen.getByText('Cargo · updated 8 s ago')).toBeOnTheScreen();
});

it('says when a grayed ship was last seen', async () => {
  await openShipCard({}, true);
  expect(screen.getByText('Cargo · last seen 8 s ago')).toBeOnTheScreen();
});

it.each([
  ['length', '984 ft'],
  ['beam', '138 ft'],
  ['heading', '180°'],
  ['speed', '18.0 kn'],
  ['wake height', '1.4 ft'],
  ['wake period', '4.9 s'],
])('shows the %s', async (_name, expectedText) => {
  await openShipCard();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('shows a dash for each value that the ship has not reported', async () => {
  await openShipCard({
    lengthM: null,
    beamM: null,
    sog: null,
    cog: null,
    heading: null,
    wakeHeightM: null,
    wakePeriodS: null,
  });
  expect(screen.getAllByText('–')).toHaveLength(6);
});

it('counts the riders', async () => {
  await openShipCard();
  expect(screen.getByText(/\b14\b/)).toBeOnTheScreen();
});

it('shows the forecast wake of a ship that is too slow for one now', async () => {
  addTestSpot();
  await openShipCard({ sog: 7.9, wakeHeightM: 0, wakePeriodS: null });
  expect(screen.getByText('1.4 ft')).toBeOnTheScreen();
});

it('shows no wake for a slow ship with none forecast', async () => {
  await openShipCard({ sog: 7.9, wakeHeightM: 0, wakePeriodS: null });
  expect(screen.getByText('None')).toBeOnTheScreen();
});

it.each([
  [{ draughtM: 12.5, load: 'loaded' }, '41 ft · Loaded'],
  [{ draughtM: 12.2, isDraughtEstimated: true }, 'Estimated from its size'],
  [{ destination: 'KRPUS>USSEA' }, 'Seattle'],
  [{ destination: 'CHERRY POINT' }, 'Cherry Point'],
  [{ destination: 'MX ZLO' }, 'MX ZLO'],
])('shows the voyage %j as "%s"', async (fields, expectedText) => {
  const voyage = { draughtM: null, isDraughtEstimated: false, load: null, destination: null, ...fields };
  installFakeApi({ 'GET /vessels/366000001/voyage': voyage });
  await openShipCard();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('arrivals', () => {
  it('lists the wake of the next sailing of a docked ferry', async () => {
    addTestSpot();
    const prediction = createPrediction(18, { mmsi: null, source: 'schedule' });
    const sailings = {
      agencyName: null,
      currentSailing: null,
      sailings: [],
      passageIds: [prediction.passageId],
    };
    installFakeApi({
      'GET /predictions': createForecastResponse([prediction]),
      'GET /ferries/366000001/sailings': sailings,
    });
    await openShipCard({ type: 'ferry', sog: 0, wakeHeightM: 0 });
    expect(screen.getByText('2:20 PM')).toBeOnTheScreen();
  });

  it('lists the saved spots by arrival time', async () => {
    addTestSpot({ name: 'Alki Beach', lat: 47.5775 });
    addTestSpot({ name: 'West Point' });
    installFakeApi({
      'GET /predictions': ({ params }) =>
        createForecastResponse([createPrediction(params.lat < 47.6 ? 34 : 18)]),
    });
    await openShipCard();
    const texts = screen.getAllByText(/West Point|Alki Beach|PM/).map(({ props }) => props.children);
    expect(texts).toEqual(['West Point', '2:20 PM', 'Alki Beach', '2:36 PM']);
  });

  it('opens a spot from its row', async () => {
    const spot = addTestSpot();
    await openShipCard();
    fireEvent.press(screen.getByText('West Point'));
    expect(screen).toHavePathname(`/spots/${spot.id}`);
  });

  it('omits the wakes of other ships', async () => {
    addTestSpot();
    await openShipCard({ mmsi: 366000002 });
    expect(screen.getByText(/No wake from this ship is due/)).toBeOnTheScreen();
  });

  it.each([
    ['offline', {}],
    ['on a delayed feed', { 'GET /predictions': createForecastResponse([], 'delayed') }],
  ])('does not claim that none is due when %s', async (_name, routes) => {
    addTestSpot();
    installFakeApi(routes);
    await openShipCard();
    expect(screen.getByText(/Arrival times will be back/)).toBeOnTheScreen();
  });

  it('suggests saving a spot when there is none', async () => {
    await openShipCard();
    expect(screen.getByText(/Save a spot/)).toBeOnTheScreen();
  });

  it('navigates to search when there is no spot', async () => {
    await openShipCard();
    fireEvent.press(screen.getByRole('button', { name: 'Find a spot' }));
    expect(screen).toHavePathname('/new-spot');
  });
});

describe('3D view', () => {
  it('turns with a drag', async () => {
    await openShipCard();
    const initialYawRad = getYawRad();
    act(() =>
      fireGestureHandler(getByGestureTestId('hull-drag'), [{ translationX: 0 }, { translationX: 100 }]),
    );
    expect(getYawRad()).toBeGreaterThan(initialYawRad);
  });

  it('turns with a screen reader', async () => {
    await openShipCard();
    const initialYawRad = getYawRad();
    fireEvent(screen.getByLabelText('3D view of the ship'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
    expect(getYawRad()).toBeLessThan(initialYawRad);
  });
});
