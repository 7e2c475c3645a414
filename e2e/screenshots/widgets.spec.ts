import { expect, test } from '../support/fixtures';
import { createSpot, WEST_POINT } from '../support/spots';

test('widget settings, with a deleted spot', async ({ app, page }) => {
  const longNameSpot = createSpot('The sandbar north of West Point Light 40', 47.67, -122.43);
  await app.open('/settings/widgets', {
    spots: [WEST_POINT, longNameSpot],
    stores: { widgets: { spotId: 'deleted-spot' } },
  });
  await expect(page.getByText(/spot was deleted/)).toBeVisible();
  await app.saveScreenshot('widgets-deleted-spot', ['small', 'small-large-text']);
});

test('widget settings, with no spot', async ({ app, page }) => {
  await app.open('/settings/widgets');
  await expect(page.getByRole('button', { name: 'Add a spot' })).toBeVisible();
  await app.saveScreenshot('widgets-no-spot');
});
