import type { Page } from '@playwright/test';

export function getMapMarker(page: Page, name: string) {
  return page.getByTestId('map').getByRole('button', { name });
}
