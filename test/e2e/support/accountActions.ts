import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';
import axios from 'axios';

export const EMAIL = 'marie@example.com';

export async function readLatestCode(): Promise<string> {
  return (await axios.get(`${process.env.E2E_CONTROL_URL}/inbox`)).data[0].code;
}

/** Fills in the open Sign-in screen as far as its code step. */
export async function submitEmail(page: Page, email = EMAIL) {
  await page.getByRole('textbox', { name: /^(Email|Courriel)$/ }).fill(email);
  await page.getByRole('button', { name: /^(Send a code|Envoyer un code)$/ }).click();
  await expect(page.getByTestId('otp_input_0')).toBeFocused();
}

/** Completes the open Sign-in screen by pasting the code, and waits for it to close. */
export async function completeSignIn(page: Page, email = EMAIL) {
  await submitEmail(page, email);
  await page.keyboard.insertText(await readLatestCode());
  await expect(page).not.toHaveURL(/sign-in/);
}

/** Signs in from any tab, and ends on Settings. */
export async function signInFromSettings(page: Page, email = EMAIL) {
  await page.getByRole('tab', { name: /Settings|Réglages/ }).click();
  await page.getByRole('button', { name: /^(Sign in for|Connectez-vous pour)/ }).click();
  await completeSignIn(page, email);
}

/** Signs in over HTTP, as another phone would. */
export async function signInOtherPhone(email = EMAIL) {
  const api = axios.create({ baseURL: process.env.E2E_API_URL });
  await api.post('/auth/code', { email });
  const { token } = (await api.post('/auth/verify', { email, code: await readLatestCode() })).data;
  api.defaults.headers.authorization = `Bearer ${token}`;
  return {
    api,
    async savePlaces(places: object[]) {
      const { revision } = (await api.get('/places')).data;
      await api.put('/places', {
        revision,
        places: places.map((place) => ({ id: randomUUID(), ...place })),
      });
    },
    async listPlaceNames() {
      return (await api.get('/places')).data.places.map(({ name }: { name: string }) => name);
    },
  };
}
