import type { Page } from '@playwright/test';
import { MINUTE_MS } from '../src/time/durations';
import { expect, test } from './support/fixtures';
import { ALKI_BEACH, createSpot, POINT_NO_POINT, WEST_POINT } from './support/spots';

async function previewSearchResult(page: Page, name: string) {
  await page.getByRole('searchbox').fill(name);
  await page.getByRole('button', { name }).first().click();
}

function getSpotCards(page: Page) {
  return page.getByTestId('spot-card');
}

test.describe('a searched beach that is saved without an account', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.open('/', { isFreshInstall: true });
    await page.getByRole('button', { name: 'I understand' }).click();
    await page.getByRole('button', { name: 'Find a spot' }).click();
    await previewSearchResult(page, 'Golden Gardens');
    await page.getByRole('button', { name: 'Save spot' }).click();
    await page.getByRole('button', { name: 'Save', exact: true }).click();
  });

  test('acceptance 1: appears on the chart', async ({ page }) => {
    await expect(page.getByTestId('chart').getByRole('button', { name: /Golden Gardens/ })).toBeVisible();
  });

  test('acceptance 1: appears in Spots', async ({ page }) => {
    await page.getByRole('tab', { name: 'Spots' }).click();
    await expect(getSpotCards(page)).toHaveText([/Golden Gardens/]);
  });
});

test.describe('a thirteenth spot', () => {
  const spots = Array.from({ length: 12 }, (_, index) =>
    createSpot(`Spot ${index + 1}`, 47.6 + index / 100, -122.46),
  );

  test.beforeEach(async ({ app, page }) => {
    await app.open('/new-spot', { spots });
    await previewSearchResult(page, 'Golden Gardens');
    await page.getByRole('button', { name: 'Save spot' }).click();
  });

  test('acceptance 2: is rejected with the limit message', async ({ page }) => {
    await expect(page.getByText('Limit of 12 spots; delete one first')).toBeVisible();
  });

  test('acceptance 2: is not stored', async ({ page }) => {
    await page.getByText(/^Limit of 12 spots/).waitFor();
    await page.goto('/spots');
    await expect(getSpotCards(page)).toHaveText(spots.map(({ name }) => new RegExp(name)));
  });
});

test('acceptance 3: a spot with no relevant ships says that none are due', async ({ app, page }) => {
  await app.postControl('/feed/ships', {
    lat: WEST_POINT.lat,
    lon: WEST_POINT.lon,
    distanceM: 1000,
    passInMinutes: 14,
    lengthM: 60,
    sog: 18,
  });
  await app.open('/', { spots: [WEST_POINT] });
  await expect(page.getByTestId('headline')).toContainText('No ships due for this spot in the next 3 h');
});

test('acceptance 4: a 300 m ship at 18 kn and 1 km gives the time of the formula', async ({ app, page }) => {
  const ship = {
    lat: WEST_POINT.lat,
    lon: WEST_POINT.lon,
    distanceM: 1000,
    passInMinutes: 14,
    lengthM: 300,
    sog: 18,
  };
  const { passTime } = await app.postControl('/feed/ships', ship);
  await app.open('/', { spots: [WEST_POINT] });

  const periodS = (2 * Math.PI * 18 * 0.514444 * Math.cos((35 * Math.PI) / 180)) / 9.81;
  const expectedArrivalMs = Date.parse(passTime) + (1000 / ((9.81 * periodS) / (4 * Math.PI))) * 1000;
  const headlinePattern = /(\d:\d\d)\sPM, in\s(\d+)\smin/;
  await expect(page.getByTestId('headline')).toContainText(headlinePattern);
  const [, clockTime, minutes] = headlinePattern.exec(await page.getByTestId('headline').innerText())!;
  const displayedArrivalMs = Date.parse(`2027-01-10 ${clockTime} PM PST`);
  const expectedLeadMs = expectedArrivalMs - (await app.getServerTimeMs());

  expect(Math.abs(displayedArrivalMs - expectedArrivalMs)).toBeLessThanOrEqual(MINUTE_MS);
  expect(Math.abs(Number(minutes) * MINUTE_MS - expectedLeadMs)).toBeLessThanOrEqual(MINUTE_MS);
});

test('a silent feed is reported as delayed, never as no ships due', async ({ app, page }) => {
  await app.open('/', { spots: [WEST_POINT] });
  await expect(page.getByText('No ships due')).toBeVisible();
  await app.postControl('/feed/silence');
  await app.advanceClock(301_000);

  await expect(page.getByText('Ship feed delayed')).toBeVisible();
  await expect(page.getByText('No ships due')).toBeHidden();
});

test('a dragged spot keeps its index after a restart', async ({ app, page }) => {
  await app.open('/spots', { spots: [WEST_POINT, ALKI_BEACH, POINT_NO_POINT] });
  await getSpotCards(page).first().getByText('West Point').hover();
  await page.mouse.down();
  await page.clock.runFor(700);
  const target = (await getSpotCards(page).nth(1).boundingBox())!;
  await page.mouse.move(target.x + 140, target.y + target.height / 2, { steps: 20 });
  await page.mouse.up();
  await expect(getSpotCards(page)).toHaveText([/Alki Beach/, /West Point/, /Point No Point/]);

  await page.reload();
  await expect(getSpotCards(page)).toHaveText([/Alki Beach/, /West Point/, /Point No Point/]);
});

test('swiping a spot opens its alert settings', async ({ app, page }) => {
  await app.open('/spots', { spots: [WEST_POINT] });
  const card = (await getSpotCards(page).boundingBox())!;
  await page.mouse.move(card.x + 280, card.y + 40);
  await page.mouse.down();
  await page.mouse.move(card.x + 120, card.y + 40, { steps: 5 });
  await page.mouse.up();
  await expect(page.getByRole('heading', { name: 'Alerts for West Point' })).toBeVisible();
});
