import { fireEvent, screen } from '@testing-library/react-native';
import type { Prediction } from '@/forecast/prediction';
import { SpotForecast } from '@/spot-detail/components/SpotForecast';
import type { Spot } from '@/spots/spot';
import { advanceTime } from '../support/chart';
import { installFakeApi } from '../support/fake-api';
import { createForecastResponse, createPrediction, createUnsizedShip, NOW_MS } from '../support/predictions';
import { renderScreens } from '../support/render';
import { addTestSpot } from '../support/spots';

const CHANNEL: Prediction['channel'] = {
  direction: 'inbound',
  beamM: 44,
  draughtM: 13,
  estimatedDimensions: [],
};

async function openForecast(response: object, spotFields: Partial<Spot> = {}) {
  const requests = installFakeApi({ 'GET /predictions': response });
  const spot = { ...addTestSpot(), ...spotFields };
  jest.useFakeTimers({ now: NOW_MS });
  renderScreens({ index: () => <SpotForecast spot={spot} /> });
  await advanceTime();
  return { query: requests.find(({ url }) => url === '/predictions')?.params };
}

/** The wake is the second, so that only its row describes it. */
function openWithWake(overrides: Partial<Prediction>, spotFields?: Partial<Spot>) {
  const headline = createPrediction(-1, { vesselName: 'ALDER BAY' });
  return openForecast(createForecastResponse([headline, createPrediction(18, overrides)]), spotFields);
}

it.each<[Partial<Prediction>, string | RegExp]>([
  [{}, '↓ Southbound · about 1.4 ft'],
  [{}, 'lasts 6 min'],
  [{}, 'Running until 2:07 PM'],
  [{ channel: CHANNEL }, '↓ Inbound · about 1.4 ft'],
  [{ channel: CHANNEL }, 'Be ready from 2:16 PM'],
  [{ isPossible: true }, 'Possible'],
  [{ source: 'schedule', destination: 'Kingston' }, 'Ferry to Kingston'],
  [{ vesselType: 'ferry', lengthM: null }, 'Size unknown'],
  [{ filterReason: 'quality' }, 'Below your minimum'],
  [{ isUnsafe: true, quality: 0 }, 'Unsafe: within 300 ft'],
  [{ isUnsafe: true, quality: 0 }, 'A ship passes too close to this pin'],
])('describes a wake with %j as "%s"', async (overrides, expectedText) => {
  await openWithWake(overrides);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('lists a ship of unknown size', async () => {
  await openForecast({ ...createForecastResponse(), unsizedShips: [createUnsizedShip()] });
  expect(screen.getByText('↓ Southbound · size unknown')).toBeOnTheScreen();
});

it('warns about a pin in a lane', async () => {
  await openForecast({ ...createForecastResponse([]), pinHazard: 'lane' });
  expect(screen.getByText(/in a shipping lane/)).toBeOnTheScreen();
});

it('requests the forecast with the offset and minimum quality of the spot', async () => {
  const filters = { ...addTestSpot().filters, minQuality: 5 };
  const { query } = await openForecast(createForecastResponse(), { arrivalOffsetMinutes: 4, filters });
  expect(query).toMatchObject({ arrivalOffsetMinutes: 4, minWakeQuality: 5 });
});

it.each<[Partial<Prediction>, Partial<Spot>, string | RegExp]>([
  [{}, {}, /before the wave breaks/],
  [{}, {}, 'Big ship, 984 ft long'],
  [{ channel: CHANNEL }, {}, 'Riding deep, 43 ft under water'],
  [{ channel: { ...CHANNEL, estimatedDimensions: ['draught'] } }, {}, /doesn’t report its draught/],
  [{ followingCurrentKn: 2 }, {}, /2.0 kn current carries it along/],
  [{}, { correction: 1.2 }, '20% bigger at this spot'],
])('explains a wake with %j at a spot with %j as "%s"', async (overrides, spotFields, expectedText) => {
  await openWithWake(overrides, spotFields);
  fireEvent.press(screen.getByText('Pacific Meridian'));
  await advanceTime();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
