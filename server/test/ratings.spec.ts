import { describe, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../src/common/units.js';
import { Rating } from '../src/ratings/rating.entity.js';
import type { RatingInput, TuningField } from '../src/ratings/ratings.schemas.js';
import { addSpot, signUp, syncSpots } from './support/accounts.js';
import { getRecentPredictions, PIN, startServerWithShip } from './support/forecast.js';
import { START_TIME_MS } from './support/manual-clock.js';
import { createPass, createRatingInput } from './support/ratings.js';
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
    getOffsetMinutes: async () => (await syncSpots(server, user)).spots[0]?.arrivalOffsetMinutes,
    postReset: (field: TuningField, ageMs = 0) =>
      server.http
        .post('/ratings/resets')
        .set(user.headers)
        .send({ spotId: spot.id, field, createdAt: getPastTime(ageMs) })
        .expect(200),
    getPatterns: async () =>
      (await server.http.get('/ratings/patterns').set(user.headers).expect(200)).body.patterns,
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

  it('stores the tide, direction, speed and ship type', async () => {
    const { server, postRating } = await startWithSpot();

    await postRating({ pass: createPass() }).expect(201);

    expect(await server.dataSource.manager.find(Rating)).toMatchObject([
      { tideFt: expect.any(Number), courseDeg: 180, speedKn: 18, vesselType: 'cargo' },
    ]);
  });

  it("sets the spot's arrival offset to the median of the timed ratings", async () => {
    const { postRating, getOffsetMinutes } = await startWithSpot();

    for (const lateMinutes of [4, 3, undefined, -9]) await postRating({ pass: createPass(), lateMinutes });

    expect(await getOffsetMinutes()).toBe(3);
  });

  it('takes the offset from the five latest timed waves only', async () => {
    const { postRating, getOffsetMinutes } = await startWithSpot();

    for (const [index, lateMinutes] of [0, 0, 0, 6, 6, 6, 6].entries()) {
      const arrivalTime = getPastTime((index + 1) * HOUR_MS);
      await postRating({ arrivalTime, pass: createPass(180, arrivalTime), lateMinutes });
    }

    expect(await getOffsetMinutes()).toBe(0);
  });

  it("applies a rating for a merged duplicate to the account's spot", async () => {
    const { server, user, spot, postRating, getCorrection } = await startWithSpot();
    const duplicate = { ...spot, id: crypto.randomUUID() };
    await syncSpots(server, user, { spots: [duplicate], mergeableIds: [duplicate.id] });

    await postRating({ spotId: duplicate.id }).expect(201);

    expect(await getCorrection()).toBeCloseTo(1.1);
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
    ['a timing without its pass', { lateMinutes: 4 }, 400],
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

describe('POST /ratings/resets', () => {
  it.each([
    ['correction', { correction: 1, arrivalOffsetMinutes: 4 }],
    ['arrivalOffsetMinutes', { correction: expect.closeTo(1.1), arrivalOffsetMinutes: 0 }],
  ] as const)('resets only %s', async (field, expected) => {
    const { server, user, postRating, postReset } = await startWithSpot();
    await postRating({ pass: createPass(), lateMinutes: 4 });

    await postReset(field);

    expect((await syncSpots(server, user)).spots).toMatchObject([expected]);
  });

  it('keeps the effect of a rating that was made after the reset and uploaded before it', async () => {
    const { postRating, postReset, getCorrection } = await startWithSpot();
    await postRating({ createdAt: getPastTime(2 * MINUTE_MS) });
    await postRating();

    await postReset('correction', MINUTE_MS);

    expect(await getCorrection()).toBeCloseTo(1.1);
  });

  it('ignores a rating that was made before the reset and uploaded after it', async () => {
    const { postRating, postReset, getCorrection } = await startWithSpot();
    await postReset('correction');

    await postRating({ createdAt: getPastTime(MINUTE_MS) }).expect(201);

    expect(await getCorrection()).toBe(1);
  });

  it('leaves earlier timings out of the next offset', async () => {
    const { postRating, postReset, getOffsetMinutes } = await startWithSpot();
    await postRating({ pass: createPass(), lateMinutes: 8, createdAt: getPastTime(2 * MINUTE_MS) });
    await postReset('arrivalOffsetMinutes', MINUTE_MS);

    await postRating({ pass: createPass(), lateMinutes: 2 });

    expect(await getOffsetMinutes()).toBe(2);
  });
});

describe('GET /ratings/patterns', () => {
  it("reports the direction that the rider's scores favor", async () => {
    const { spot, postRating, getPatterns } = await startWithSpot();
    for (let pair = 0; pair < 8; pair++) {
      await postRating({ pass: createPass(180) });
      await postRating({ pass: createPass(0), size: 2, shape: 2, length: 2 });
    }

    expect(await getPatterns()).toMatchObject([
      { spotId: spot.id, filters: { direction: 'south' }, matchingScore: 10, otherScore: 2, ratingCount: 16 },
    ]);
  });
});

describe('GET /predictions/recent after a rating', () => {
  it.each([
    ['before the rating keeps its quality', 0, 7],
    ['after the rating has the new correction', HOUR_MS, 10],
  ])('a wake that arrived %s', async (_name, ratingAgeMs, quality) => {
    const { server } = await startServerWithShip();
    for (let step = 0; step < 4; step++) await server.advanceClock(4 * MINUTE_MS);
    const query = { correction: 2, pastCorrections: `${server.clock.timeMs - ratingAgeMs}:1` };

    expect(await getRecentPredictions(server, query)).toMatchObject([{ quality }]);
  });

  it('rejects malformed past corrections', async () => {
    const server = await startTestServer();

    await server.http
      .get('/predictions/recent')
      .query({ ...PIN, pastCorrections: 'now:9' })
      .expect(400);
  });
});
