import type { Page } from '@playwright/test';

/** Opens the card of a sample ferry through the list of ships in view. */
export async function openFerryCard(page: Page, name: string) {
  await page.getByRole('button', { name: /in view/ }).click();
  await page.getByText(name, { exact: true }).click();
}
