import { MINUTE_MS, SECOND_MS } from '@nordet/core/time/durations';
import * as Location from 'expo-location';
import pTimeout from 'p-timeout';

import { watchDeviceHeading } from './deviceHeading';
import type { LocationService } from './locationService';

const FIX_TIMEOUT_MS = 15 * SECOND_MS;
const RECENT_FIX_MAX_AGE_MS = 2 * MINUTE_MS;
// An older fix could show an all-clear for somewhere that the user has left.
const FALLBACK_FIX_MAX_AGE_MS = 30 * MINUTE_MS;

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
    const olderFix = await Location.getLastKnownPositionAsync({ maxAge: FALLBACK_FIX_MAX_AGE_MS });
    if (olderFix === null) {
      throw error;
    }
    return olderFix;
  }
}

export const deviceLocationService: LocationService = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  async getPosition() {
    const { coords } = await acquireFix();
    return { lat: coords.latitude, lon: coords.longitude };
  },
  watchHeading: watchDeviceHeading,
};
