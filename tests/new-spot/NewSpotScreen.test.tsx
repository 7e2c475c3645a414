import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Prediction } from '@/forecast/prediction';
import { NewSpotScreen } from '@/new-spot/components/NewSpotScreen';
import type { Services } from '@/services/services';
import { spotsState } from '@/spots/hooks/useSpots';
import { installFakeApi } from '../support/fake-api';
import { createForecastResponse, createPrediction, NOW_MS } from '../support/predictions';
import { renderScreens } from '../support/render';
import { createTestServices } from '../support/services';
import { addTestSpot } from '../support/spots';

const GOLDEN_GARDENS = {
  name: 'Golden Gardens',
  kind: 'beach',
  lat: 47.69,
  lon: -122.406,
  locality: 'Seattle, WA',
};
const DROPPED_PIN_URL = '/new-spot?lat=47.69&lon=-122.41';

function renderNewSpot({
  url = '/new-spot',
  isFarInland = false,
  predictions = [] as Prediction[],
  feedStatus = 'live',
  services = {} as Partial<Services>,
} = {}) {
  installFakeApi({
    'GET /places': { places: [GOLDEN_GARDENS] },
    'GET /places/nearest': { place: GOLDEN_GARDENS, isFarInland, isCovered: true },
    'GET /predictions': createForecastResponse(predictions, feedStatus),
  });
  return renderScreens({ index: () => null, feedback: () => null, 'new-spot': NewSpotScreen }, url, services);
}

function createLocation(permission: 'denied' | 'undetermined') {
  return {
    ...createTestServices().location,
    getPermission: async () => permission,
    requestPermission: jest.fn(async () => permission),
  };
}

function submitSearch(text: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');
}

async function saveDroppedPinAs(name: string) {
  renderNewSpot({ url: DROPPED_PIN_URL });
  await screen.findByText('Near Golden Gardens');
  fireEvent.press(screen.getByRole('button', { name: 'Save spot' }));
  fireEvent.changeText(await screen.findByLabelText('Spot name'), name);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

describe('NewSpotScreen', () => {
  it('does not request the location permission on mount', () => {
    const { services } = renderNewSpot();
    expect(services.location.requestPermission).not.toHaveBeenCalled();
  });

  it('previews the position of the device on request', async () => {
    renderNewSpot();
    fireEvent.press(screen.getByRole('button', { name: 'Use my location' }));
    expect(await screen.findByText('47.6620° N, 122.4375° W')).toBeOnTheScreen();
  });

  it('gives guidance when the location is denied', async () => {
    renderNewSpot({ services: { location: createLocation('denied') } });
    fireEvent.press(screen.getByRole('button', { name: 'Use my location' }));
    expect(await screen.findByText(/Location is off/)).toBeOnTheScreen();
  });

  it('previews the best match on submit', async () => {
    renderNewSpot();
    submitSearch('golden');
    expect(await screen.findByRole('heading', { name: 'Golden Gardens' })).toBeOnTheScreen();
  });

  it('geocodes an address on submit', async () => {
    const geocoder = {
      needsLocationPermission: false,
      geocodeAddress: async () => ({ lat: 47.69, lon: -122.4 }),
    };
    renderNewSpot({ services: { geocoder } });
    submitSearch('8498 Seaview Pl');
    expect(await screen.findByRole('heading', { name: '8498 Seaview Pl' })).toBeOnTheScreen();
  });

  it('does not geocode a name whose search failed', async () => {
    const geocoder = { needsLocationPermission: false, geocodeAddress: jest.fn(async () => null) };
    renderNewSpot({ services: { geocoder } });
    installFakeApi();
    submitSearch('Shilshole');
    await screen.findByText(/Can’t reach Wakefront/);
    expect(geocoder.geocodeAddress).not.toHaveBeenCalled();
  });

  it('does not report an address as nonexistent while offline', async () => {
    renderNewSpot({
      services: { geocoder: { needsLocationPermission: false, geocodeAddress: async () => null } },
    });
    installFakeApi();
    submitSearch('8498 Seaview Pl');
    await screen.findByText(/Couldn’t look up that address/);
    expect(screen.queryByText(/No such address/)).toBeNull();
  });

  it('offers a button, not a prompt, where the geocoder needs the permission', async () => {
    const location = createLocation('undetermined');
    renderNewSpot({
      services: { location, geocoder: { needsLocationPermission: true, geocodeAddress: jest.fn() } },
    });
    submitSearch('8498 Seaview Pl');
    await screen.findByRole('button', { name: 'Allow' });
    expect(location.requestPermission).not.toHaveBeenCalled();
  });

  it('counts two passes of one ship as two wakes', async () => {
    jest.useFakeTimers({ now: NOW_MS });
    renderNewSpot({ url: DROPPED_PIN_URL, predictions: [createPrediction(20), createPrediction(80)] });
    expect(await screen.findByText(/2 wakes in the next 3 h$/)).toBeOnTheScreen();
  });

  it('does not save a pin far inland', async () => {
    renderNewSpot({ url: DROPPED_PIN_URL, isFarInland: true });
    await screen.findByText('Move the pin to the water');
    expect(screen.getByRole('button', { name: 'Save spot' })).toBeDisabled();
  });

  it('warns that a pin is already saved', async () => {
    addTestSpot({ name: 'North end', lat: 47.6902, lon: -122.41 });
    renderNewSpot({ url: DROPPED_PIN_URL });
    expect(await screen.findByText('Already saved as North end')).toBeOnTheScreen();
  });

  it('saves a trimmed name', async () => {
    await saveDroppedPinAs('  North end ');
    await waitFor(() => expect(spotsState.spots).toMatchObject([{ name: 'North end' }]));
  });

  it('records a dropped pin as the source of its spot', async () => {
    await saveDroppedPinAs('North end');
    await waitFor(() => expect(spotsState.spots).toMatchObject([{ source: 'pin' }]));
  });

  it.each([
    ['   ', 'Give this spot a name'],
    ['x'.repeat(41), 'Use 40 characters or fewer'],
  ])('rejects the name "%s"', async (name, message) => {
    await saveDroppedPinAs(name);
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});

it('requests coverage for a pin outside it', async () => {
  renderNewSpot({ url: '/new-spot?lat=45.72&lon=-121.51', feedStatus: 'uncovered' });
  fireEvent.press(await screen.findByRole('button', { name: 'Request it' }));
  expect(screen).toHavePathnameWithParams('/feedback?lat=45.7200&lon=-121.5100');
});
