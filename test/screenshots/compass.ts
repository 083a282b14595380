import type { DeviceState } from '../../dev/controls/deviceControls';
import { BAKER_LAKE } from '../builders/points';
import { signInAsPro } from '../e2e/support/proActions';
import { captureState } from './support/captureState';
import { stallRequests } from './support/stallRequests';

const DEVICE_STATES: Record<string, Partial<DeviceState>> = {
  dial: {},
  sky: { tiltDeg: 100 },
  inaccurate: { compass: 'inaccurate' },
  'no-sensor': { compass: 'absent' },
  'no-location': { locationPermission: 'denied' },
  'location-not-asked': { locationPermission: 'undetermined' },
  offline: { isOnline: false },
  'no-storms': { position: { lat: 46.81, lon: -71.21 } },
  'no-radar': { position: BAKER_LAKE },
};

for (const [stateName, device] of Object.entries(DEVICE_STATES)) {
  captureState(`compass-${stateName}`, async (context) => {
    await signInAsPro(context);
    await context.app.open('/compass', device);
    await context.page.getByRole('heading', { name: /Compass|Boussole/ }).waitFor();
  });
}

captureState('compass-stale', async (context) => {
  const { app, page } = context;
  await signInAsPro(context);
  await app.open('/compass');
  await page.getByTestId('compass-rose').waitFor();
  await page.route(/\/storms\?/, (route) => route.abort());
  await app.returnToForeground();
  await page.getByText(/^(Stale|Périmé)/).waitFor();
});

captureState('compass-locked', async ({ app, page }) => {
  await app.open('/compass');
  await page.getByRole('button', { name: /Nordet Pro/ }).waitFor();
});

captureState('compass-loading', async (context) => {
  await signInAsPro(context);
  await context.page.addInitScript(stallRequests);
  await context.app.open('/compass');
  await context.page.getByRole('heading', { name: /Compass|Boussole/ }).waitFor();
});

captureState('compass-unavailable', async (context) => {
  await signInAsPro(context);
  await context.page.route(/\/storms\?/, (route) => route.abort());
  await context.app.open('/compass');
  await context.page.getByRole('button', { name: /Try again|Réessayer/ }).waitFor();
});
