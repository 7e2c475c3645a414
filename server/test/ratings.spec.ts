import { describe, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../src/common/units.js';
import type { RatingInput } from '../src/ratings/ratings.schemas.js';
import { addSpot, signUp, syncSpots } from './support/accounts.js';
import { START_TIME_MS } from './support/manual-clock.js';
import { createRatingInput } from './support/ratings.js';
import { startTestServer } from './support/test-server.js';

const getPastTime = (durationMs: number) => new Date(START_TIME_MS - durationMs).toISOString();

async function startWithSpot() {
  const server = await startTestServer();
  const user = await signUp(server);
  const spot = await addSpot(server, user);
  return {
    server,
    user,
    spot,
    postRating: (overrides: Partial<RatingInput> = {}) =>
      server.http.post('/ratings').set(user.headers).send(createRatingInput(spot.id, overrides)),
    getCorrection: async () => (await syncSpots(server, user)).spots[0]?.correction,
  };
}

describe('POST /ratings', () => {
  it("changes the spot's correction", async () => {
    const { postRating, getCorrection } = await startWithSpot();

    await postRating().expect(201);

    expect(await getCorrection()).toBeCloseTo(1.1);
  });

  it('leaves a finite correction at predicted quality 0', async () => {
    const { postRating, getCorrection } = await startWithSpot();

    await postRating({ predictedQuality: 0 });

    expect(await getCorrection()).toBeCloseTo(1.9);
  });

  it('counts a repeated upload once', async () => {
    const { spot, postRating, getCorrection } = await startWithSpot();
    const rating = createRatingInput(spot.id);

    await Promise.all([1, 2, 3].map(() => postRating(rating).expect(201)));

    expect(await getCorrection()).toBeCloseTo(1.1);
  });

  it('accepts a rating that was made in time and uploaded days later', async () => {
    const { postRating } = await startWithSpot();

    await postRating({ arrivalTime: getPastTime(72 * HOUR_MS), createdAt: getPastTime(71 * HOUR_MS) }).expect(
      201,
    );
  });

  it('applies ratings in the order in which they were made', async () => {
    const { postRating, getCorrection } = await startWithSpot();

    await postRating({ size: 0, shape: 0, length: 0 });
    await postRating({ createdAt: getPastTime(MINUTE_MS) });

    expect(await getCorrection()).toBeCloseTo(0.9 * 1.1, 5);
  });

  it.each([
    ['an expired wave', { arrivalTime: getPastTime(25 * HOUR_MS) }, 422],
    [
      'a wave that has not arrived',
      { arrivalTime: getPastTime(-HOUR_MS), createdAt: getPastTime(-2 * HOUR_MS) },
      422,
    ],
    ['an unknown spot', { spotId: crypto.randomUUID() }, 404],
    ['a score of 11', { size: 11 }, 400],
    ['a fractional score', { shape: 2.5 }, 400],
  ])('rejects %s', async (_name, overrides, status) => {
    const { postRating } = await startWithSpot();

    await postRating(overrides).expect(status);
  });
});

describe('GET /ratings', () => {
  it('lists a rating with its wave and its effect', async () => {
    const { server, user, spot, postRating } = await startWithSpot();
    const rating = createRatingInput(spot.id);
    await postRating(rating);

    const { body } = await server.http.get('/ratings').set(user.headers);

    expect(body.ratings).toEqual([{ ...rating, previousCorrection: 1, correction: expect.closeTo(1.1) }]);
  });
});
