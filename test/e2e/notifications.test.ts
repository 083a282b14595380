import { HOUR_MS, MINUTE_MS } from '@nordet/core/time/durations';

import { MONTREAL } from '../builders/points';
import { WORK } from '../builders/savedPlace';
import { EMAIL } from './support/accountActions';
import { expect, test } from './support/fixtures';
import {
  openNotificationsRegistered,
  openNotificationsSignedIn,
  returnToTab,
} from './support/notificationActions';
import { getPlaceCards } from './support/placeActions';

const TORNADO_TITLE = 'Tornado warning (red) · Work';
const DURATION_UNTIL_23_00_MS = 6 * HOUR_MS + 18 * MINUTE_MS;

test.describe('at 23:00, with quiet hours from 22:00 to 07:00', () => {
  test.beforeEach(async ({ app, page }) => {
    const { api } = await openNotificationsRegistered({ app, page }, [WORK]);
    await page.getByRole('switch', { name: 'Quiet hours' }).click();
    await expect.poll(async () => (await api.get('/account')).data.quietHours?.enabled).toBe(true);
    await app.advanceTime(DURATION_UNTIL_23_00_MS);
  });

  test('acceptance check 4: delivers a tornado warning', async ({ app, page, weather }) => {
    await weather.issueAlert('tornado-warning', { position: MONTREAL });

    await app.sendDuePushes();

    await expect(page.getByRole('button', { name: TORNADO_TITLE })).toBeVisible();
  });

  test('acceptance check 5: sends no push for an advisory', async ({ app, weather }) => {
    await weather.issueAlert('fog-advisory', { position: MONTREAL });

    expect(await app.sendDuePushes()).toEqual([]);
  });
});

test('acceptance check 11: sends no push once the account is deleted', async ({
  app,
  page,
  weather,
}) => {
  await openNotificationsRegistered({ app, page }, [WORK]);
  await returnToTab(page, 'Settings');
  await page.getByRole('button', { name: EMAIL }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByText('Sign in for warning notifications')).toBeVisible();

  await weather.issueAlert('tornado-warning', { position: MONTREAL });

  expect(await app.sendDuePushes()).toEqual([]);
});

test('delivers a test notification once the user allows notifications', async ({ app, page }) => {
  await openNotificationsSignedIn({ app, page }, [WORK], 'undetermined');
  await page.getByRole('button', { name: 'Turn on notifications' }).click();
  await page.getByRole('button', { name: 'Allow', exact: true }).click();
  await expect(page.getByText('Get warnings on this phone')).toBeHidden();

  await page.getByRole('button', { name: 'Send a test notification' }).click();

  await expect(page.getByText('This is not a weather alert.')).toBeVisible();
});

test('opens Warning Detail from a pushed tornado warning', async ({ app, page, weather }) => {
  await openNotificationsRegistered({ app, page }, [WORK]);
  const alertId = await weather.issueAlert('tornado-warning', { position: MONTREAL });
  await app.sendDuePushes();

  await page.getByRole('button', { name: TORNADO_TITLE }).click();

  await expect(page).toHaveURL(`/warning/${alertId}?placeId=${WORK.id}`);
});

test('opens Warning Detail when a tap launches the app', async ({ app, page, weather }) => {
  const warningId = await weather.getAlertId('tornado-warning');

  await app.open('/', {
    launchTap: { kind: 'warning', warningId, placeId: WORK.id, upgradeCount: 0 },
  });

  await expect(page.getByRole('heading', { name: 'Tornado warning' })).toBeVisible();
});

test('refreshes the open app when a push arrives', async ({ app, page, weather }) => {
  await openNotificationsRegistered({ app, page }, [WORK]);
  await returnToTab(page, 'Places');
  await expect(getPlaceCards(page)).toContainText('No warnings');
  await weather.issueAlert('tornado-warning', { position: MONTREAL });

  await app.sendDuePushes();

  await expect(getPlaceCards(page)).toContainText('1 warning');
});

test('stores the quiet hours chosen in the time picker', async ({ app, page }) => {
  const { api } = await openNotificationsSignedIn({ app, page }, [WORK]);
  await page.getByRole('switch', { name: 'Quiet hours' }).click();

  await page.getByRole('button', { name: 'Start of quiet hours' }).click();
  await page.getByLabel('Time', { exact: true }).fill('21:30');
  await page.getByRole('button', { name: 'Done' }).click();

  await expect
    .poll(async () => (await api.get('/account')).data.quietHours)
    .toEqual({ enabled: true, start: '21:30', end: '07:00', timezone: 'America/Toronto' });
});
