import { expect, type Page } from '@playwright/test';
import { API_URL } from './addresses';
import { createSpot } from './spots';

export const PASSWORD = 'ride-the-wake';

/** Creates an account that the app is signed in to from its first start. Call it before `app.open`. */
export async function createSignedInAccount(page: Page, handle = 'kai') {
  const installation = await (await page.request.post(`${API_URL}/installations`)).json();
  const response = await page.request.post(`${API_URL}/auth/signup`, {
    headers: { authorization: `Bearer ${installation.token}` },
    data: { handle, password: PASSWORD },
  });
  await expect(response).toBeOK();
  const session = await response.json();
  await page.addInitScript(
    ([installationToken, sessionText]) => {
      if (localStorage.getItem('token/installation')) return;
      localStorage.setItem('token/installation', installationToken);
      localStorage.setItem('token/session', sessionText);
    },
    [installation.token, JSON.stringify(session)] as [string, string],
  );
  return { handle, headers: { authorization: `Bearer ${session.token}` } };
}

/** Fills and submits the sign-in form, which must be open. */
export async function submitSignIn(page: Page, handle: string, password = PASSWORD) {
  await page.getByRole('textbox', { name: 'Handle' }).fill(handle);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** Returns the headers of a second device that is signed in to the same account. */
export async function signInOtherDevice(page: Page, handle = 'kai') {
  const response = await page.request.post(`${API_URL}/auth/signin`, {
    data: { handle, password: PASSWORD },
  });
  return { authorization: `Bearer ${(await response.json()).token}` };
}

export function createTwelveSpots() {
  return Array.from({ length: 12 }, (_, index) =>
    createSpot(`Beach ${index + 1}`, 47.5 + index / 50, -122.43),
  );
}
