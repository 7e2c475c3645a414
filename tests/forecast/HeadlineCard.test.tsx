import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { queryClient } from '@/api/query-client';
import { HeadlineCard } from '@/forecast/components/HeadlineCard';
import type { NewSpot } from '@/spots/spot';
import { installFakeApi } from '../support/fake-api';
import { createForecastResponse, createPrediction, createUnsizedShip, NOW_MS } from '../support/predictions';
import { renderWithServices } from '../support/render';
import { addTestSpot } from '../support/spots';

function renderHeadline(overrides: Partial<NewSpot> = {}) {
  return renderWithServices(<HeadlineCard spot={{ ...addTestSpot(overrides) }} />);
}

function setFontScale(fontScale: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  setFontScale(1);
});

describe('HeadlineCard', () => {
  it('shows the arrival time with its countdown', async () => {
    installFakeApi({ 'GET /predictions': createForecastResponse() });
    renderHeadline();
    expect(await screen.findByText('2:20 PM, in 18 min')).toBeOnTheScreen();
  });

  it('explains the wake of a tapped bar', async () => {
    const wakes = [createPrediction(18), createPrediction(90, { vesselName: 'GULF SPIRIT' })];
    installFakeApi({ 'GET /predictions': createForecastResponse(wakes) });
    renderHeadline();
    const tapAreas = await screen.findAllByTestId('wake-tap-area', { includeHiddenElements: true });

    fireEvent.press(tapAreas[1]!);

    expect(await screen.findByRole('heading', { name: 'Gulf Spirit' })).toBeOnTheScreen();
  });

  it('gives the countdown its own line with large text', async () => {
    setFontScale(2);
    installFakeApi({ 'GET /predictions': createForecastResponse() });
    renderHeadline();
    expect(await screen.findByText('in 18 min')).toBeOnTheScreen();
  });

  it('shows the time in the zone of the spot', async () => {
    installFakeApi({ 'GET /predictions': createForecastResponse() });
    renderHeadline({ lat: 49.277, lon: -123.22 });
    expect(await screen.findByText('3:20 PM PDT, in 18 min')).toBeOnTheScreen();
  });

  it('reads "Arriving now" from the arrival', async () => {
    installFakeApi({ 'GET /predictions': createForecastResponse([createPrediction(-1)]) });
    renderHeadline();
    expect(await screen.findByText('Arriving now')).toBeOnTheScreen();
  });

  it('marks a sailing that has not departed', async () => {
    installFakeApi({
      'GET /predictions': createForecastResponse([createPrediction(18, { source: 'schedule' })]),
    });
    renderHeadline();
    expect(await screen.findByText(/^Scheduled/)).toBeOnTheScreen();
  });

  it('marks a wake that depends on a fork', async () => {
    installFakeApi({
      'GET /predictions': createForecastResponse([createPrediction(18, { isPossible: true })]),
    });
    renderHeadline();
    expect(await screen.findByText(/^Possible · Pacific Meridian/)).toBeOnTheScreen();
  });

  it('marks the wake of a silent ship', async () => {
    const prediction = createPrediction(18, { lastSeenTime: '2027-01-10T21:47:00Z' });
    installFakeApi({ 'GET /predictions': createForecastResponse([prediction]) });
    renderHeadline();
    expect(await screen.findByText('Ship last heard 15 min ago')).toBeOnTheScreen();
  });

  it('names a ship of unknown size when no other is due', async () => {
    installFakeApi({
      'GET /predictions': { ...createForecastResponse([]), unsizedShips: [createUnsizedShip()] },
    });
    renderHeadline();
    expect(await screen.findByText('Ocean Grace at 2:12 PM')).toBeOnTheScreen();
  });

  it('says that the water has never been heard', async () => {
    installFakeApi({
      'GET /predictions': { ...createForecastResponse([], 'uncovered'), isNeverHeard: true },
    });
    renderHeadline();
    expect(await screen.findByText('We can’t hear ships here yet')).toBeOnTheScreen();
  });

  const ferry = {
    kind: 'ferryWithoutWake',
    destination: 'Swartz Bay',
    departureTime: '2027-01-10T22:42:00Z',
  };
  it.each([
    [
      { kind: 'laterWake', destination: 'Kingston', arrivalTime: '2027-01-11T13:40:00Z' },
      'Next timetabled wake: tomorrow at 5:40 AM, ferry to Kingston.',
    ],
    [
      { ...ferry, cause: 'speed', distanceM: 400 },
      'The 2:42 PM ferry to Swartz Bay is too slow here to make a wake.',
    ],
    [{ ...ferry, cause: 'distance', distanceM: 5556 }, /passes 3.\d\s\w+ off, just out of range/],
    [{ kind: 'stoppedShips', shipCount: 2 }, /2 ships at a berth or anchored nearby/],
  ])('explains "No ships due" from the hint %j', async (noWakeHint, expectedText) => {
    installFakeApi({ 'GET /predictions': { ...createForecastResponse([]), noWakeHint } });
    renderHeadline();
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('has its own headline when the server is unreachable', async () => {
    installFakeApi();
    renderHeadline();
    expect(await screen.findByText('No current ship forecast')).toBeOnTheScreen();
  });

  it('shows the cached headline before any network response', async () => {
    installFakeApi({ 'GET /predictions': createForecastResponse() });
    const firstRun = renderHeadline();
    await waitFor(async () => expect((await AsyncStorage.getAllKeys()).join()).toContain('predictions'));
    firstRun.unmount();
    queryClient.clear();

    installFakeApi({ 'GET /predictions': () => new Promise(() => undefined) });
    renderHeadline();
    expect(await screen.findByText('2:20 PM, in 18 min')).toBeOnTheScreen();
  });
});
