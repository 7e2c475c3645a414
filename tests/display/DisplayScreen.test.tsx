import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { Stack } from 'expo-router';
import { DisplayScreen } from '@/display/components/DisplayScreen';
import {
  type Board,
  isDisplayRunning,
  selectBoard,
  setDisplayRunning,
  setSpotInRotation,
} from '@/display/hooks/useDisplay';
import { useDisplayEffects } from '@/display/hooks/useDisplayEffects';
import { MINUTE_MS, SECOND_MS } from '@/time/durations';
import { advanceTime } from '../support/chart';
import { createTides, createWind } from '../support/conditions';
import { hangRequest, installFakeApi } from '../support/fake-api';
import { createForecastResponse, createPrediction, NOW_MS } from '../support/predictions';
import { renderScreens } from '../support/render';
import { addTestSpot } from '../support/spots';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const LIVE_ROUTES = {
  'GET /predictions': createForecastResponse([
    createPrediction(18),
    createPrediction(41, { vesselName: 'GULF SPIRIT' }),
  ]),
  'GET /tides': createTides(),
  'GET /wind': createWind(),
};

function RootLayout() {
  useDisplayEffects();
  return <Stack />;
}

async function launchApp(url: string, routes: object = LIVE_ROUTES) {
  const requests = installFakeApi({ ...routes });
  jest.useFakeTimers({ now: NOW_MS });
  renderScreens({ _layout: RootLayout, index: () => null, display: DisplayScreen }, url);
  await advanceTime();
  return requests;
}

it('asks for a spot when there is none', async () => {
  await launchApp('/display');
  expect(screen.getByRole('button', { name: 'Find a spot' })).toBeOnTheScreen();
});

describe('with a spot', () => {
  beforeEach(() => {
    addTestSpot();
  });

  it.each([
    ['arrival time', '2:20'],
    ['countdown', 'in 18 min'],
    ['tide', /ft (rising|falling)/],
    ['wind', /^6 kn/],
  ])('shows the %s on the combined board', async (_name, expectedText) => {
    await launchApp('/display');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each<[Board, string | RegExp]>([
    ['boat', 'Gulf Spirit'],
    ['tide', /^(Flood|Ebb|Slack)/],
    ['wind', 'Gusts to 9 kn'],
  ])('shows the %s board', async (board, expectedText) => {
    selectBoard(board);
    await launchApp('/display');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the tide on the boat board when no wake is due', async () => {
    selectBoard('boat');
    await launchApp('/display', { ...LIVE_ROUTES, 'GET /predictions': createForecastResponse([]) });
    expect(screen.getByText(/ft (rising|falling)/)).toBeOnTheScreen();
  });

  it('shows the current time', async () => {
    await launchApp('/display');
    await advanceTime(MINUTE_MS);
    expect(screen.getByLabelText('Now 2:03 PM')).toBeOnTheScreen();
  });

  it('keeps the screen awake', async () => {
    jest.mocked(useKeepAwake).mockClear();
    await launchApp('/display');
    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('refreshes the wind every 60 s', async () => {
    const requests = await launchApp('/display');
    await advanceTime(2 * MINUTE_MS + SECOND_MS);
    expect(requests.filter(({ url }) => url === '/wind')).toHaveLength(3);
  });

  it('counts down while a request is pending', async () => {
    await launchApp('/display');
    installFakeApi({ ...LIVE_ROUTES, 'GET /predictions': () => new Promise(() => undefined) });
    await advanceTime(2 * MINUTE_MS);
    expect(screen.getByText('in 16 min')).toBeOnTheScreen();
  });

  it('shows the age of the forecast when offline', async () => {
    await launchApp('/display');
    installFakeApi();
    await advanceTime(3 * MINUTE_MS);
    expect(screen.getByText('Offline · updated 3 min ago')).toBeOnTheScreen();
  });

  it('keeps counting down when offline', async () => {
    await launchApp('/display');
    installFakeApi();
    await advanceTime(3 * MINUTE_MS);
    expect(screen.getByText('in 15 min')).toBeOnTheScreen();
  });

  it('shows the age of the forecast while requests hang', async () => {
    await launchApp('/display');
    installFakeApi({ 'GET /predictions': hangRequest });
    await advanceTime(3 * MINUTE_MS + 5000);
    expect(screen.getByText('Forecast from 3 min ago')).toBeOnTheScreen();
  });

  it('shows the last forecast after 15 min offline', async () => {
    await launchApp('/display');
    installFakeApi();
    jest.setSystemTime(Date.now() + 15 * MINUTE_MS);
    await advanceTime(MINUTE_MS);
    expect(screen.getByText('Last forecast: Pacific Meridian at 2:20 PM')).toBeOnTheScreen();
  });

  it('recovers when the server is reachable again', async () => {
    await launchApp('/display', {});
    installFakeApi(LIVE_ROUTES);
    await advanceTime(MINUTE_MS);
    expect(screen.getByText('in 17 min')).toBeOnTheScreen();
  });

  it('hides its controls after 12 s', async () => {
    await launchApp('/display');
    await advanceTime(12 * SECOND_MS);
    expect(screen.queryByRole('radio', { name: 'Tide' })).toBeNull();
  });

  it('shows its hidden controls on a tap', async () => {
    await launchApp('/display');
    await advanceTime(12 * SECOND_MS);
    fireEvent.press(screen.getByRole('button', { name: 'Show display controls' }));
    expect(screen.getByRole('radio', { name: 'Tide' })).toBeOnTheScreen();
  });

  it('resumes at launch when it was left running', async () => {
    setDisplayRunning(true);
    await launchApp('/');
    expect(screen).toHavePathname('/display');
  });

  it('does not resume after an exit', async () => {
    await launchApp('/display');
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Exit display mode' })));
    expect(isDisplayRunning()).toBe(false);
  });
});

describe('with three spots', () => {
  function addSpots() {
    return ['Alki', 'Ballard', 'Carkeek'].map((name, index) => addTestSpot({ name, lat: 47.6 + index / 20 }));
  }

  async function collectShownNames(turnCount: number) {
    const names = [];
    for (let turn = 0; turn < turnCount; turn += 1) {
      names.push(screen.getByText(/ · next boat$/).props.children.split(' · ')[0]);
      await advanceTime(20 * SECOND_MS);
    }
    return names;
  }

  it('rotates through the chosen spots every 20 s', async () => {
    for (const { id } of addSpots().slice(0, 2)) setSpotInRotation(id, true);
    await launchApp('/display');
    expect(await collectShownNames(3)).toEqual(['Alki', 'Ballard', 'Alki']);
  });

  it('stays on the selected spot when only one chosen spot exists', async () => {
    setSpotInRotation(addSpots()[0]!.id, true);
    setSpotInRotation('deleted-spot', true);
    await launchApp('/display');
    expect(await collectShownNames(2)).toEqual(['Carkeek', 'Carkeek']);
  });
});
