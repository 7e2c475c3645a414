import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';
import { WEST_POINT } from './support/spots';

const FRAME_COUNT = 30;

/** Opens a screen of loading placeholders, and counts the changes to their styles over some frames. */
async function countStyleChanges(app: AppDriver) {
  await app.stallRequests('/tides');
  await app.stallRequests('/wind');
  await app.open('/conditions', { spots: [WEST_POINT] });
  await expect(app.page.getByRole('progressbar').first()).toBeVisible();
  return app.page.evaluate(async (frameCount) => {
    let changeCount = 0;
    const waitForFrames = async () => {
      for (let frame = 0; frame < frameCount; frame++) await new Promise(requestAnimationFrame);
    };
    await waitForFrames();
    new MutationObserver((records) => (changeCount += records.length)).observe(document.body, {
      subtree: true,
      attributeFilter: ['style'],
    });
    await waitForFrames();
    return changeCount + document.getAnimations().length;
  }, FRAME_COUNT);
}

test('loading placeholders pulse', async ({ app }) => {
  expect(await countStyleChanges(app)).toBeGreaterThan(0);
});

test('loading placeholders are static under Reduce Motion', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  expect(await countStyleChanges(app)).toBe(0);
});
