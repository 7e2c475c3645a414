import { fireEventAsync } from '@testing-library/react-native';
import { Stack } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { useEffect } from 'react';
import { SignInScreen } from '@/account/components/SignInScreen';
import { queryClient } from '@/api/query-client';
import type { Prediction } from '@/forecast/prediction';
import { RateWaveScreen } from '@/ratings/components/RateWaveScreen';
import { RatingPromptCard } from '@/ratings/components/RatingPromptCard';
import { RecentWaves } from '@/ratings/components/RecentWaves';
import { movePrompts } from '@/ratings/hooks/usePrompts';
import { type AlertedWake, usePromptTracking } from '@/ratings/hooks/usePromptTracking';
import { useReminders } from '@/ratings/hooks/useReminders';
import { spotsState } from '@/spots/hooks/useSpots';
import type { Spot } from '@/spots/spot';
import { subscribeToSpotMerge } from '@/spots/sync/spot-owner';
import { requestSpotSync } from '@/spots/sync/spot-sync';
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
  /** The response to the spot sync, given the spot that the device offered. */
  syncSpots?: (spot: Spot) => object;
}

/** Renders a spot whose next wave arrives in 18 min. */
async function renderSpot({ recent = [], isAlerted, ratingResponse, syncSpots }: Options = {}) {
  const spot = addTestSpot();
  const server = { predictions: [createPrediction(18)], ratings: [] as object[] };
  function saveRating({ data }: { data?: string }) {
    const rating = JSON.parse(data!);
    server.ratings[0] = { ...rating, previousCorrection: 1, correction: 1.1 };
    return {
      ...server.ratings[0],
      tuning: { correction: 1.1, arrivalOffsetMinutes: rating.lateMinutes ?? 0 },
    };
  }
  const requests = installFakeApi({
    'GET /predictions': () => createForecastResponse(server.predictions),
    'GET /predictions/recent': { predictions: recent },
    'GET /ratings': () => ({ ratings: [...server.ratings] }),
    'PUT /spots': () =>
      syncSpots?.(spot) ?? {
        spots: [{ ...spot, correction: server.ratings.length ? 1.1 : 1 }],
        overflowIds: [],
      },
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
    useEffect(() => subscribeToSpotMerge(movePrompts), []);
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
  return { server, push, requests };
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

    expect(await screen.findByText('7.7')).toBeOnTheScreen();
  });
});

describe('the sliders', () => {
  it('start at the forecast of an untuned spot', async () => {
    await signInTestUser();
    const { server } = await renderSpot({ recent: [createPrediction(-40)] });

    await pressButton('Rate Pacific Meridian');
    await pressButton('Submit rating');

    await waitFor(() => expect(server.ratings).toMatchObject([{ size: 7, shape: 7, length: 7 }]));
  });
});

describe('the timing of the first wave', () => {
  async function rateWithButtons(labels: string[]) {
    await signInTestUser();
    const { server } = await openRating();
    for (const label of [...labels, 'Submit rating']) await pressButton(label);
    await screen.findByText('Thanks for rating');
    return server.ratings[0] as { lateMinutes?: number; pass: object };
  }

  const LATER = 'Raise the minutes late';
  const EARLIER = 'Lower the minutes late';

  it.each([
    [[], undefined],
    [[LATER], 0],
    [[LATER, LATER, LATER], 2],
    [[EARLIER, EARLIER], -1],
    [[LATER, 'Clear the timing'], undefined],
  ])('after %j is sent as %s', async (labels, lateMinutes) => {
    expect((await rateWithButtons(labels)).lateMinutes).toBe(lateMinutes);
  });

  it("is sent with the ship's pass", async () => {
    expect((await rateWithButtons([LATER])).pass).toMatchObject({
      courseDeg: 180,
      speedKn: 18,
      vesselType: 'cargo',
    });
  });

  it("shifts the spot's times", async () => {
    await rateWithButtons([LATER, LATER]);

    expect(spotsState.spots[0]?.arrivalOffsetMinutes).toBe(1);
  });
});

describe('after a rating', () => {
  it('asks for past waves with the correction that they had', async () => {
    await signInTestUser();
    const { requests } = await openRating();
    await pressButton('Submit rating');
    await pressButton('Done');

    await advanceMinutes(3);
    await act(() => queryClient.refetchQueries());

    expect(requests.findLast(({ url }) => url === '/predictions/recent')?.params).toMatchObject({
      pastCorrections: expect.stringMatching(/^\d+:1$/),
    });
  });
});

describe('signing in from a rating', () => {
  const ACCOUNT_SPOT_ID = '33333333-3333-4333-8333-333333333333';

  async function signInFromRating(syncSpots: Options['syncSpots']) {
    const result = await openRating({ syncSpots });
    await act(async () => {
      await signInTestUser();
      requestSpotSync();
      await jest.advanceTimersByTimeAsync(100);
    });
    return result;
  }

  it("rates the account's spot at the same position, with the same scores", async () => {
    const { server } = await signInFromRating((spot) => ({
      spots: [{ ...spot, id: ACCOUNT_SPOT_ID, correction: 0.5 }],
      overflowIds: [],
      merges: [{ duplicateId: spot.id, keptId: ACCOUNT_SPOT_ID }],
    }));

    await pressButton('Submit rating');

    await waitFor(() =>
      expect(server.ratings).toMatchObject([{ spotId: ACCOUNT_SPOT_ID, size: 9, shape: 7 }]),
    );
  });

  describe('to a full account', () => {
    beforeEach(() => signInFromRating((spot) => ({ spots: [], overflowIds: [spot.id] })));

    it('says that the account is full', () => {
      expect(screen.getByText(/^Your account already has 12 spots/)).toBeOnTheScreen();
    });

    it('keeps the scores', () => {
      expect(screen.getByLabelText('Size')).toHaveProp('value', 9);
    });
  });
});
