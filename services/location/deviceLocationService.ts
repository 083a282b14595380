import { MINUTE_MS, SECOND_MS } from '@nordet/core/time/durations';
import * as Location from 'expo-location';
import pTimeout from 'p-timeout';

import type { PermissionStatus } from '../system/permissionStatus';
import { watchDeviceHeading } from './deviceHeading';
import { MAX_FIX_AGE_MS, type LocationService } from './locationService';

const FIX_TIMEOUT_MS = 15 * SECOND_MS;
const RECENT_FIX_MAX_AGE_MS = 2 * MINUTE_MS;

/** Android reports an expired "Only this time" grant as "denied", although it will ask again. */
function convertPermission({
  status,
  canAskAgain,
}: Location.LocationPermissionResponse): PermissionStatus {
  return status === 'denied' && canAskAgain ? 'undetermined' : status;
}

async function acquireFix(): Promise<Location.LocationObject> {
  const recentFix = await Location.getLastKnownPositionAsync({ maxAge: RECENT_FIX_MAX_AGE_MS });
  if (recentFix !== null) {
    return recentFix;
  }
  try {
    const options = { accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog: false };
    return await pTimeout(Location.getCurrentPositionAsync(options), {
      milliseconds: FIX_TIMEOUT_MS,
    });
  } catch (error) {
    const olderFix = await Location.getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE_MS });
    if (olderFix === null) {
      throw error;
    }
    return olderFix;
  }
}

export const deviceLocationService: LocationService = {
  getPermission: async () => convertPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    convertPermission(await Location.requestForegroundPermissionsAsync()),
  async getPosition() {
    const { coords } = await acquireFix();
    return { lat: coords.latitude, lon: coords.longitude };
  },
  watchHeading: watchDeviceHeading,
};
