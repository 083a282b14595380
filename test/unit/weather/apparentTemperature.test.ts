import { getApparentTemperature } from '@nordet/core/weather/apparentTemperature';
import { describe, expect, it } from 'vitest';

import { buildHourlyPeriods, buildObservation } from '../../builders/weather';

describe('getApparentTemperature', () => {
  const humidHours = buildHourlyPeriods({ 0: { humidex: 36 }, 1: { humidex: 33 } });

  it('prefers an observed humidex', () => {
    expect(getApparentTemperature(buildObservation({ humidex: 38 }), humidHours)).toEqual({
      kind: 'humidex',
      value: 38,
    });
  });

  it('marks the humidex of the nearest hour as a forecast', () => {
    expect(getApparentTemperature(buildObservation(), humidHours)).toEqual({
      kind: 'forecastHumidex',
      value: 36,
    });
  });

  it('does not pair an old observation with a later humidex', () => {
    const observation = buildObservation({ observedAt: '2027-07-13T12:00:00Z' });

    expect(getApparentTemperature(observation, humidHours)).toBeNull();
  });

  it('reports wind chill at 0 °C', () => {
    expect(getApparentTemperature(buildObservation({ tempC: 0, windChill: -6 }), [])).toEqual({
      kind: 'windChill',
      value: -6,
    });
  });

  it('discards wind chill above 0 °C', () => {
    expect(getApparentTemperature(buildObservation({ tempC: 4.6, windChill: -2 }), [])).toBeNull();
  });
});
