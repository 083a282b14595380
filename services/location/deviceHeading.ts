import {
  computeHeading,
  getDeclinationDeg,
  smoothVector,
  type Vector,
} from '@nordet/core/compass/orientation';
import { watchHeadingAsync } from 'expo-location';
import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import type { HeadingListener } from './locationService';

const SAMPLE_INTERVAL_MS = 40;
// Of 0 to 3: "medium" on Android, and an error within 35° on iOS.
const MIN_ACCURACY_LEVEL = 2;
// At rest, the accelerometer points at the ground on iOS and away from it on Android.
const UP_SIGN = Platform.OS === 'ios' ? -1 : 1;

/** Takes the direction from the raw sensors, and the declination and accuracy from the system. */
export async function watchDeviceHeading(listener: HeadingListener): Promise<() => void> {
  // Without a magnetometer, Android's watchHeadingAsync reports neither a heading nor an error.
  if (!(await Magnetometer.isAvailableAsync())) {
    throw new Error('Magnetometer.isAvailableAsync returned false');
  }
  let declinationDeg: number | null = null;
  let isCalibrated = false;
  let up: Vector | null = null;
  let magneticField: Vector | null = null;

  const headingSubscription = await watchHeadingAsync(
    (heading) => {
      declinationDeg = getDeclinationDeg(heading) ?? declinationDeg;
      isCalibrated = heading.accuracy >= MIN_ACCURACY_LEVEL;
    },
    () => {
      isCalibrated = false;
    },
  );
  Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
  Magnetometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
  const subscriptions = [
    headingSubscription,
    Accelerometer.addListener(({ x, y, z }) => {
      up = smoothVector(up, { x: x * UP_SIGN, y: y * UP_SIGN, z: z * UP_SIGN });
    }),
    Magnetometer.addListener((sample) => {
      magneticField = smoothVector(magneticField, sample);
      const reading =
        up && declinationDeg !== null && computeHeading({ up, magneticField, declinationDeg });
      if (reading) {
        listener({ ...reading, isAccurate: reading.isAccurate && isCalibrated });
      }
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
