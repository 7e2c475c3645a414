import type { AppDriver } from '../support/app-driver';
import { openFerryCard } from '../support/ferries';
import { expect, test } from '../support/fixtures';
import { ALKI_BEACH } from '../support/spots';

test.use({ hasSampleData: true, startTime: '2027-01-10T22:17:00Z' });

async function saveSailingsScreenshot(app: AppDriver, name: string, text: string | RegExp) {
  await app.page.getByText(text).last().scrollIntoViewIfNeeded();
  await app.page.getByText(/Wake is an estimate/).scrollIntoViewIfNeeded();
  await app.saveScreenshot(name, ['small']);
}

test('ferry routes and sailings', async ({ app, page }) => {
  await app.open('/', { spots: [ALKI_BEACH] });
  await expect(page.getByText(/next 3:10 PM/).first()).toBeVisible();
  await app.saveScreenshot('ferry-routes');
  await openFerryCard(page, 'Madrona');
  await saveSailingsScreenshot(app, 'ferry-sailings', /Sample Ferries timetable/);
});

test('ferry sailings loading', async ({ app, page }) => {
  await app.stallRequests('/ferries/*/');
  await app.open('/', { spots: [ALKI_BEACH] });
  await openFerryCard(page, 'Madrona');
  await saveSailingsScreenshot(app, 'ferry-sailings-loading', 'Sailings');
});

test('ferry sailings failed', async ({ app, page }) => {
  await app.failRequests('/ferries/*/');
  await app.open('/', { spots: [ALKI_BEACH] });
  await openFerryCard(page, 'Madrona');
  await saveSailingsScreenshot(app, 'ferry-sailings-error', 'Sailings could not be loaded.');
});

test('ferry with no timetable', async ({ app, page }) => {
  await app.postControl('/feed/ships', {
    lat: 47.57,
    lon: -122.435,
    type: 'ferry',
    name: 'ORCA',
    lengthM: 90,
    cog: 180,
  });
  await app.open('/', { spots: [ALKI_BEACH] });
  await openFerryCard(page, 'Orca');
  await saveSailingsScreenshot(app, 'ferry-sailings-empty', /No coming sailings/);
});
