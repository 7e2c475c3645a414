import { fireEventAsync } from '@testing-library/react-native';
import { Stack } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { SignInScreen } from '@/account/components/SignInScreen';
import { queryClient } from '@/api/query-client';
import type { Prediction } from '@/forecast/prediction';
import { RateWaveScreen } from '@/ratings/components/RateWaveScreen';
import { RatingPromptCard } from '@/ratings/components/RatingPromptCard';
import { RecentWaves } from '@/ratings/components/RecentWaves';
import { type AlertedWake, usePromptTracking } from '@/ratings/hooks/usePromptTracking';
import { useReminders } from '@/ratings/hooks/useReminders';
import { spotsState } from '@/spots/hooks/useSpots';
import { MINUTE_MS } from '@/time/durations';
import { KAI, signInTestUser } from '../support/account';
import { ErrorResponse, installFakeApi } from '../support/fake-api';
import { createForecastResponse, createPrediction, NOW_MS } from '../support/predictions';
import { renderScreens } from '../support/render';
import { addTestSpot } from '../support/spots';
import { createTestPush } from '../support/subscription-services';

/** A little longer than the forecast's poll interval. */
const POLL_DURATION_MS = 16_000;

interface Options {
  recent?: Prediction[];
  isAlerted?: boolean;
  /** Null leaves the route unreachable. */
  ratingResponse?: ErrorResponse | null;
}

/** Renders a spot whose next wave arrives in 18 min. */
async function renderSpot({ recent = [], isAlerted, ratingResponse }: Options = {}) {
  const spot = addTestSpot();
  const server = { predictions: [createPrediction(18)], ratings: [] as object[] };
  const saveRating = ({ data }: { data?: string }) =>
    (server.ratings[0] = { ...JSON.parse(data!), previousCorrection: 1, correction: 1.1 });
  installFakeApi({
    'GET /predictions': () => createForecastResponse(server.predictions),
    'GET /predictions/recent': { predictions: recent },
    'GET /ratings': () => ({ ratings: [...server.ratings] }),
    'PUT /spots': () => ({
      spots: [{ ...spot, correction: server.ratings.length ? 1.1 : 1 }],
      overflowIds: [],
    }),
    'POST /installations': { token: 'installation-token' },
    'POST /auth/signin': { token: 'kai-token', user: KAI },
    ...(ratingResponse !== null && { 'POST /ratings': ratingResponse ?? saveRating }),
  });
  const scheduleNotification = jest.fn();
  const push = { ...createTestPush({ scheduleNotification }), scheduleNotification };
  const alertedWakes: AlertedWake[] = isAlerted ? [{ spotId: spot.id, predictionId: recent[0]!.id }] : [];

  function SpotScreen() {
    usePromptTracking(alertedWakes);
    useReminders();
    return (
      <>
        <RatingPromptCard />
        <RecentWaves spot={spot} />
      </>
    );
  }
  renderScreens(
    { _layout: () => <Stack />, index: SpotScreen, 'rate/[id]': RateWaveScreen, 'sign-in': SignInScreen },
    '/',
    { push },
  );
  jest.setSystemTime(NOW_MS);
  await advanceMinutes(0.5);
  return { server, push };
}

/** Jumps over all but the last poll interval, so that a long wait runs one poll. */
async function advanceMinutes(minutes: number) {
  jest.setSystemTime(Date.now() + minutes * MINUTE_MS - POLL_DURATION_MS);
  await act(() => jest.advanceTimersByTimeAsync(POLL_DURATION_MS));
}

const pressButton = async (name: string) => fireEventAsync.press(await screen.findByRole('button', { name }));

async function openRating(options: Options = {}) {
  const result = await renderSpot({ recent: [createPrediction(-40)], ...options });
  await pressButton('Rate Pacific Meridian');
  fireEvent(await screen.findByLabelText('Size'), 'valueChange', 9);
  return result;
}

describe('the rating prompt', () => {
  it.each([
    [32, 0],
    [33, 1],
  ])('%i min after a forecast of 18 min shows %i cards', async (minutes, expectedCount) => {
    await renderSpot();

    await advanceMinutes(minutes);

    expect(screen.queryAllByText('How was the wave?')).toHaveLength(expectedCount);
  });

  it('appears for an alerted wave that arrived while the app was closed', async () => {
    await renderSpot({ recent: [createPrediction(-40)], isAlerted: true });

    expect(screen.getByText('How was the wave?')).toBeOnTheScreen();
  });

  it('stays dismissed', async () => {
    await renderSpot({ recent: [createPrediction(-40)], isAlerted: true });

    await pressButton('Dismiss rating prompt');
    await act(() => queryClient.refetchQueries());

    expect(screen.queryByText('How was the wave?')).toBeNull();
  });
});

describe('the rating reminder', () => {
  it('follows a changed arrival', async () => {
    const { server, push } = await renderSpot();

    server.predictions = [createPrediction(25, { id: 'prediction-18' })];
    await advanceMinutes(1);

    expect(push.scheduleNotification.mock.calls.map(([{ timeMs }]) => (timeMs - NOW_MS) / MINUTE_MS)).toEqual(
      [33, 40],
    );
  });

  it('is canceled when the ship turns away', async () => {
    const { server, push } = await renderSpot();

    server.predictions = [];
    await advanceMinutes(1);

    expect(push.cancelNotification).toHaveBeenCalledWith('rating-prediction-18');
  });

  it('fetches no push token', async () => {
    const { push } = await renderSpot();

    expect(push.registerDevice).not.toHaveBeenCalled();
  });

  it('opens the rating', async () => {
    const { push } = await renderSpot();
    const [{ id, data }] = push.scheduleNotification.mock.calls[0];

    await act(async () => push.fireAction({ notificationId: id, type: 'open', data }));

    expect(screen).toHavePathname('/rate/prediction-18');
  });
});

describe('rating a wave', () => {
  it('returns a signed-out user to the same scores after sign-in', async () => {
    const { server } = await openRating();

    await pressButton('Sign in to rate');
    await fireEventAsync.changeText(await screen.findByLabelText('Handle'), 'kai');
    await fireEventAsync.changeText(screen.getByLabelText('Password'), 'password');
    await pressButton('Sign in');
    await pressButton('Submit rating');

    await waitFor(() => expect(server.ratings).toMatchObject([{ predictionId: 'prediction--40', size: 9 }]));
  });

  it('says how the forecast changed', async () => {
    await signInTestUser();
    await openRating();

    await pressButton('Submit rating');

    expect(
      await screen.findByText('Wakes at West Point are now forecast 10% bigger than before.'),
    ).toBeOnTheScreen();
  });

  it("applies the server's correction to the spot", async () => {
    await signInTestUser();
    await openRating();

    await pressButton('Submit rating');
    await screen.findByText('Thanks for rating');

    expect(spotsState.spots[0]?.correction).toBe(1.1);
  });

  it('says that an offline rating is saved', async () => {
    await signInTestUser();
    await openRating({ ratingResponse: null });

    await pressButton('Submit rating');

    expect(await screen.findByText('Saved to send later')).toBeOnTheScreen();
  });

  it("shows the server's rejection", async () => {
    await signInTestUser();
    await openRating({ ratingResponse: new ErrorResponse(404, { message: 'This spot is no longer saved' }) });

    await pressButton('Submit rating');

    expect(await screen.findByText('This spot is no longer saved')).toBeOnTheScreen();
  });

  it("lists the rating among the spot's recent waves", async () => {
    await signInTestUser();
    await openRating();

    await pressButton('Submit rating');
    await pressButton('Done');

    expect(await screen.findByText('6.3')).toBeOnTheScreen();
  });
});
