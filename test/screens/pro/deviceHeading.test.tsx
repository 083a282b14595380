import { watchHeadingAsync } from 'expo-location';
import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { watchDeviceHeading } from '../../../services/location/deviceHeading';

jest.mock('expo-location', () => ({ watchHeadingAsync: jest.fn() }));
jest.mock('expo-sensors', () => {
  const createSensor = () => ({
    isAvailableAsync: jest.fn().mockResolvedValue(true),
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(),
  });
  return { Accelerometer: createSensor(), Magnetometer: createSensor() };
});

/** Sends the events of a flat phone that faces magnetic east, and returns the reading. */
async function readHeading(systemHeading: { trueHeading: number; accuracy: number }) {
  const listener = jest.fn();
  await watchDeviceHeading(listener);
  const restingZ = Platform.OS === 'ios' ? -1 : 1;
  jest.mocked(watchHeadingAsync).mock.lastCall[0]({ magHeading: 90, ...systemHeading });
  jest
    .mocked(Accelerometer.addListener)
    .mock.lastCall[0]({ x: 0, y: 0, z: restingZ, timestamp: 0 });
  jest.mocked(Magnetometer.addListener).mock.lastCall[0]({ x: -18, y: 0, z: -50, timestamp: 0 });
  return listener.mock.lastCall?.[0];
}

describe('device heading', () => {
  it('applies the system’s declination to the sensors’ direction', async () => {
    const reading = await readHeading({ trueHeading: 77, accuracy: 3 });

    expect(reading).toEqual({ headingDeg: 77, tiltDeg: 0, isAccurate: true });
  });

  it('reports nothing while true north is unknown', async () => {
    expect(await readHeading({ trueHeading: -1, accuracy: 3 })).toBeUndefined();
  });

  it('is inaccurate while the system’s compass is uncalibrated', async () => {
    expect(await readHeading({ trueHeading: 77, accuracy: 1 })).toMatchObject({
      isAccurate: false,
    });
  });

  it('rejects without a magnetometer', async () => {
    jest.mocked(Magnetometer.isAvailableAsync).mockResolvedValueOnce(false);

    await expect(watchDeviceHeading(jest.fn())).rejects.toThrow('Magnetometer');
  });
});
