import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { queryClient } from '@/api/query-client';
import { ConditionsScreen } from '@/conditions/components/ConditionsScreen';
import { spotsState, updateSpot } from '@/spots/hooks/useSpots';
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

  it('keeps the saved tide when the tide of a chosen station cannot be downloaded', async () => {
    const { station } = createTides();
    openScreen({
      'GET /tides/stations': { stations: [station, { ...station, id: 'noaa/9', name: 'Seattle' }] },
    });
    fireEvent.press(await screen.findByRole('button', { name: /Tide station/ }));
    const row = await screen.findByText('Seattle');
    installFakeApi();
    fireEvent.press(row);
    await screen.findByText(/The station wasn’t changed/);
    expect(spotsState.spots[0]?.tideStationId).toBeNull();
  });

  it('offers the nearest station when the chosen one has no saved tide', async () => {
    installFakeApi();
    updateSpot(addTestSpot().id, { tideStationId: 'noaa/9' });
    renderScreens({ index: ConditionsScreen });
    await fireEventAsync.press(await screen.findByRole('button', { name: /Use the nearest tide station/ }));
    expect(spotsState.spots[0]?.tideStationId).toBeNull();
  });

  it('says how many days an old saved table has left', async () => {
    openScreen({}, 10 * DAY_MS);
    fireEvent.press(await screen.findByRole('button', { name: '30 days of highs and lows' }));
    expect(await screen.findByText('Only 21 days saved for offline use')).toBeOnTheScreen();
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
    expect(await screen.findByLabelText(/^Wind by hour: Now 6 kn, 3 PM \d+ kn/)).toBeOnTheScreen();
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

describe('the cursor', () => {
  /** 6 kn on Sunday afternoon, and 15 kn from Monday 2 PM to Wednesday. */
  const wind = createWind([...Array(24).fill(6), ...Array(48).fill(15)]);

  async function moveCursorByDays(dayCount: number) {
    const slider = await screen.findByRole('adjustable', { name: 'Tide curve' });
    for (let index = 0; index < dayCount; index++) {
      await fireEventAsync(slider, 'accessibilityAction', { nativeEvent: { actionName: 'nextDay' } });
      await act(() => jest.advanceTimersByTimeAsync(100));
    }
  }

  async function refreshTidesAfterDays(dayCount: number) {
    const { days, curve, ...tides } = createTides();
    const laterCurve = {
      ...curve,
      start: days[dayCount]!.start,
      heightsFt: curve!.heightsFt.slice(dayCount * 96),
    };
    installFakeApi({
      'GET /tides': { ...tides, curve: laterCurve, days: days.slice(dayCount) },
      'GET /wind': wind,
    });
    jest.setSystemTime(CONDITIONS_TIME_MS + dayCount * DAY_MS);
    await act(async () => {
      await jest.advanceTimersByTimeAsync(60_000);
      void queryClient.invalidateQueries();
      await jest.advanceTimersByTimeAsync(1000);
    });
  }

  it('moves the wind with the tide', async () => {
    openScreen({ 'GET /wind': wind });
    await moveCursorByDays(1);
    expect(screen.getByText('15 kn from SW')).toBeOnTheScreen();
  });

  it('says that there is no wind beyond the forecast', async () => {
    openScreen({ 'GET /wind': wind });
    await moveCursorByDays(4);
    expect(screen.getByText('No wind for Thu, Jan 14 · 2 PM')).toBeOnTheScreen();
  });

  it('moves the tide to a pressed hour of the expert table', async () => {
    await openExpertView();
    await fireEventAsync.press(await screen.findByRole('button', { name: /^Sunday 6 PM/ }));
    expect(await screen.findByText('10.0 ft falling')).toBeOnTheScreen();
  });

  it('keeps the day of the scrolled expert table in view', async () => {
    openScreen({ 'GET /wind': wind });
    await fireEventAsync.press(await screen.findByRole('radio', { name: 'Expert' }));
    fireEvent.scroll(await screen.findByTestId('wind-hours'), {
      nativeEvent: {
        contentOffset: { x: 40 * 44, y: 0 },
        contentSize: { width: 72 * 44, height: 100 },
        layoutMeasurement: { width: 250, height: 100 },
      },
    });
    expect(screen.getByText('Tue 12', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('keeps the moon of its day when the timeline moves on', async () => {
    openScreen();
    await moveCursorByDays(3);
    await refreshTidesAfterDays(1);
    expect(screen.getByText('Waxing 12%')).toBeOnTheScreen();
  });

  it('returns to the present when its day has passed', async () => {
    openScreen();
    await moveCursorByDays(1);
    await refreshTidesAfterDays(4);
    expect(screen.getByText(/^Now · /)).toBeOnTheScreen();
  });
});
