import type { Locator } from '@playwright/test';
import { type AppDriver, VIEWPORTS } from '../support/app-driver';
import { openFerryCard } from '../support/ferries';
import { expect, test } from '../support/fixtures';
import { ALKI_BEACH } from '../support/spots';

test.use({ hasSampleData: true, startTime: '2027-01-10T22:17:00Z' });

/** Scrolls the ship card to `lastElement`, the end of its sailings, before the capture. */
async function saveSailingsScreenshot(app: AppDriver, name: string, lastElement: Locator) {
  // The sheet's height settles after a resize, so an earlier scroll would stop short.
  await app.page.waitForTimeout(1000);
  await lastElement.scrollIntoViewIfNeeded();
  await app.saveScreenshot(name);
}

test('ferry routes and sailings', async ({ app, page }) => {
  await app.open('/', { spots: [ALKI_BEACH] });
  await expect(page.getByText(/next 3:10 PM/).first()).toBeVisible();
  await app.saveScreenshot('ferry-routes');
  await openFerryCard(page, 'Madrona');
  const footer = page.getByText(/Sample Ferries timetable/);
  await saveSailingsScreenshot(app, 'ferry-sailings', footer);

  await page.setViewportSize(VIEWPORTS.small);
  await saveSailingsScreenshot(app, 'ferry-sailings-small', footer);
  await app.setFontScale(2);
  await saveSailingsScreenshot(app, 'ferry-sailings-small-large-text', footer);
});

test('ferry sailings loading', async ({ app, page }) => {
  await app.stallRequests('/ferries/*/');
  await app.open('/', { spots: [ALKI_BEACH] });
  await openFerryCard(page, 'Madrona');
  await saveSailingsScreenshot(app, 'ferry-sailings-loading', page.getByLabel('Loading sailings'));
});

test('ferry sailings failed', async ({ app, page }) => {
  await app.failRequests('/ferries/*/');
  await app.open('/', { spots: [ALKI_BEACH] });
  await openFerryCard(page, 'Madrona');
  await saveSailingsScreenshot(app, 'ferry-sailings-error', page.getByText('Sailings could not be loaded.'));
});

test('ferry with no timetable', async ({ app, page }) => {
  await app.postControl('/feed/ships', {
    lat: 47.57,
    lon: -122.435,
    type: 'ferry',
    name: 'ORCA',
    lengthM: 90,
    beamM: 20,
    cog: 180,
  });
  await app.open('/', { spots: [ALKI_BEACH] });
  await openFerryCard(page, 'Orca');
  await saveSailingsScreenshot(app, 'ferry-sailings-empty', page.getByText(/No coming sailings/));
});
