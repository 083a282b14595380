import type { Page } from '@playwright/test';

import { COTTAGE, HOME, WORK } from '../builders/savedPlace';
import { openNotificationsAsPro } from '../e2e/support/briefActions';
import { returnToTab } from '../e2e/support/notificationActions';
import { captureState } from './support/captureState';

const PLACES = [
  { ...HOME, interests: ['precipitation', 'school-drop-off'], dropOffTime: '08:20' },
  WORK,
  { ...COTTAGE, interests: ['frost', 'wind'] },
];

async function openInterests(page: Page) {
  await returnToTab(page, /Settings|Réglages/);
  await page.getByRole('button', { name: /^(Interests|Champs d’intérêt)/ }).click();
  await page.getByRole('radio', { name: /^(Driver|Automobiliste)/ }).click();
}

captureState('brief-settings', async (context) => {
  await openNotificationsAsPro(context, PLACES);
  await context.page
    .getByText(/^(Every day|Chaque jour)$/)
    .evaluate((heading) => heading.scrollIntoView());
});

captureState('interests-place', async (context) => {
  await openNotificationsAsPro(context, PLACES);
  await openInterests(context.page);
  await context.page.getByRole('button', { name: /^Home/ }).click();
});

captureState(
  'interests-lapsed',
  async (context) => {
    const { app, page, store } = context;
    await openNotificationsAsPro(context, PLACES);
    await openInterests(page);
    await store.applyEvent('lapse');
    await app.returnToForeground();
    await page
      .getByText(/^(Paused|En pause)/)
      .last()
      .scrollIntoViewIfNeeded();
  },
  { height: 1300 },
);

captureState('interests-locked', async ({ app, page }) => {
  await app.open(`/place-interests/${HOME.id}`);
  await page.getByRole('button', { name: /Nordet Pro/ }).waitFor();
});
