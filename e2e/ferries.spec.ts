import { openFerryCard } from './support/ferries';
import { expect, test } from './support/fixtures';
import { ALKI_BEACH } from './support/spots';

// At 2:17 PM the Madrona is 7 min out of Seattle, and returns from Bainbridge Island at 3:10 PM.
test.use({ hasSampleData: true, startTime: '2027-01-10T22:17:00Z' });

test('the chart labels a ferry with its next sailing', async ({ app, page }) => {
  await app.open('/', { spots: [ALKI_BEACH] });
  await expect(page.getByText(/next 3:10 PM/).first()).toBeVisible();
});

test("a ferry's card lists its coming sailings", async ({ app, page }) => {
  await app.open('/', { spots: [ALKI_BEACH] });
  await openFerryCard(page, 'Madrona');
  await expect(page.getByText('To SeattleFrom Bainbridge Island3:10 PM')).toBeAttached();
});
