import type { DeviceState } from '../../dev/controls/deviceControls';
import { BAKER_LAKE } from '../builders/points';
import { signInAsPro } from '../e2e/support/proActions';
import { captureState } from './support/captureState';

const DEVICE_STATES: Record<string, Partial<DeviceState>> = {
  dial: {},
  sky: { tiltDeg: 100 },
  inaccurate: { compass: 'inaccurate' },
  'no-sensor': { compass: 'absent' },
  'no-location': { locationPermission: 'denied' },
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
