import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { ConditionsScreen } from '@/conditions/components/ConditionsScreen';
import { TideTableScreen } from '@/tides/components/TideTableScreen';
import { DAY_MS, HOUR_MS } from '@/time/durations';
import { setUnits } from '@/units/useUnits';
import { CONDITIONS_TIME_MS, createTides, createWind } from '../support/conditions';
import { ErrorResponse, installFakeApi } from '../support/fake-api';
import { renderScreens } from '../support/render';
import { addTestSpot } from '../support/spots';

function openScreen(routes: Parameters<typeof installFakeApi>[0] = {}, elapsedMs = 0) {
  const requests = installFakeApi({ 'GET /tides': createTides(), 'GET /wind': createWind(), ...routes });
  addTestSpot();
  jest.useFakeTimers({ now: CONDITIONS_TIME_MS + elapsedMs });
  renderScreens({ index: ConditionsScreen, 'tide-table': TideTableScreen });
  return requests;
}

async function openExpertView() {
  openScreen();
  await fireEventAsync.press(await screen.findByRole('radio', { name: 'Expert' }));
}

describe('the Tide & Wind tab', () => {
  it('offers to add a spot when there is none', () => {
    renderScreens({ index: ConditionsScreen });
    expect(screen.getByRole('button', { name: 'Add a spot' })).toBeOnTheScreen();
  });

  it("shows the tide in the rider's unit", async () => {
    setUnits({ height: 'm' });
    openScreen();
    expect(await screen.findByText('0.79 m rising')).toBeOnTheScreen();
  });

  it('lists 30 days of highs and lows', async () => {
    openScreen();
    fireEvent.press(await screen.findByRole('button', { name: '30 days of highs and lows' }));
    expect(await screen.findAllByText('High')).toHaveLength(60);
  });

  it('requests the tide of the selected station', async () => {
    const { station } = createTides();
    const stations = [station, { ...station, id: 'noaa/9', name: 'Seattle' }];
    const requests = openScreen({ 'GET /tides/stations': { stations } });
    fireEvent.press(await screen.findByRole('button', { name: /Tide station/ }));
    fireEvent.press(await screen.findByText('Seattle'));
    await screen.findByText(/^Now · /);
    expect(requests.findLast(({ url }) => url === '/tides')?.params.stationId).toBe('noaa/9');
  });

  it.each([
    ['No tide station nearby', { 'GET /tides': createTides({ station: null, curve: null }) }],
    ['No tide data', { 'GET /tides': () => new ErrorResponse(500) }],
    ['Wind unavailable', { 'GET /wind': { forecast: null, buoy: null } }],
    ['No wind data', { 'GET /wind': () => new ErrorResponse(500) }],
  ])('has the state "%s"', async (title, routes) => {
    openScreen(routes);
    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  it('summarizes the wind in one line in the beginner view', async () => {
    openScreen();
    expect(await screen.findByText('Light. Clean faces until 5 PM.')).toBeOnTheScreen();
  });

  it('labels the wind bars with their hourly speeds', async () => {
    openScreen();
    expect(await screen.findByLabelText(/^Wind by hour: 2 PM 6 kn, 3 PM \d+ kn/)).toBeOnTheScreen();
  });

  it.each(['Forecast from 4 h ago', 'Uncorrected: no recent buoy reading nearby.'])(
    'labels a forecast of four hours ago "%s"',
    async (label) => {
      openScreen({}, 4 * HOUR_MS);
      expect(await screen.findByText(label)).toBeOnTheScreen();
    },
  );

  it('never shows a past forecast as the present wind', async () => {
    openScreen({}, DAY_MS);
    expect(await screen.findByText('Wind unavailable')).toBeOnTheScreen();
  });

  it('shows the buoy reading in the expert view', async () => {
    await openExpertView();
    expect(await screen.findByText('Buoy WPOW1 read 6 kn SW at 1:50 PM')).toBeOnTheScreen();
  });

  it('labels a column with every reading of each model', async () => {
    await openExpertView();
    fireEvent.press(await screen.findByRole('button', { name: 'Show model details' }));
    const label =
      /^Sunday 2 PM, corrected: .*HRRR 6 kn, HRRR corrected 4 kn, HRRR gusts 9 kn, HRRR direction SW$/;
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });
});
