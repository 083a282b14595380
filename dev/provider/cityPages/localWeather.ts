import type { Community } from '@nordet/core/communities/community';
import { DAY_MS, HOUR_MS } from '@nordet/core/time/durations';

import type { ScenarioName } from '../../controls/weatherControls';
import { sampleNoise } from '../noise';
import type { SampleContext } from '../sampleState';
import { CONDITIONS, type Condition, type ConditionName } from './conditions';
import { getConditionName } from './conditionTimeline';
import { getElevationSine, getHourAngleRad } from './solarPosition';

export interface LocalWeather {
  condition: Condition;
  isNight: boolean;
  tempC: number;
  dewpointC: number;
  humidityPct: number;
  pressureKpa: number;
  windKmh: number;
  gustKmh: number | null;
  windBearingDeg: number;
  humidex: number | null;
  windChill: number | null;
  uvIndex: number;
}

const WARMEST_TIME_AFTER_NOON_MS = 3 * HOUR_MS;
const CONDITIONS_ABOVE_FREEZING: Partial<Record<ConditionName, ConditionName>> = {
  snow: 'rain',
  chanceOfFlurries: 'chanceOfShowers',
};

function getSeasonalMeanC({ lat, lon, province }: Community, scenarioName: ScenarioName): number {
  const isPacificCoast = province === 'BC' && lon < -122 - 1.2 * (lat - 49);
  const isAtlanticCoast = ['NL', 'NS', 'PE'].includes(province);
  if (scenarioName === 'summer') {
    return 22 - 0.5 * (lat - 45) - (isPacificCoast || isAtlanticCoast ? 4 : 0);
  }
  if (isPacificCoast) {
    return 5 - 0.5 * (lat - 49);
  }
  const inlandMeanC = lat < 45.5 ? Math.min(0, -10 + 4.5 * (45.5 - lat)) : -10 - 0.9 * (lat - 45.5);
  return Math.min(0, inlandMeanC + (province === 'BC' || isAtlanticCoast ? 7 : 0));
}

function getVaporPressureHpa(dewpointC: number): number {
  return 6.11 * Math.exp(5417.753 * (1 / 273.16 - 1 / (273.15 + dewpointC)));
}

function computeHumidex(tempC: number, dewpointC: number): number | null {
  const humidex = Math.round(tempC + 0.5555 * (getVaporPressureHpa(dewpointC) - 10));
  return tempC >= 20 && humidex >= 25 ? humidex : null;
}

function computeWindChill(tempC: number, windKmh: number): number | null {
  const windChill = 13.12 + 0.6215 * tempC + (0.3965 * tempC - 11.37) * windKmh ** 0.16;
  return tempC <= 0 && windKmh >= 5 ? Math.round(windChill) : null;
}

/** Returns the weather at `context.timeMs`. Observations and forecasts both use it, so they agree. */
export function getLocalWeather(community: Community, context: SampleContext): LocalWeather {
  const { lat, lon } = community;
  const { scenarioName, startedAtMs, timeMs } = context;
  const elapsedDays = (timeMs - startedAtMs) / DAY_MS;
  const variation = sampleNoise(lon / 9, lat / 6, elapsedDays / 2);
  const anomalyC = 2.5 * Math.cos(1.1 * elapsedDays + 0.5) + 2 * variation;
  const meanC = getSeasonalMeanC(community, scenarioName) + anomalyC;
  const amplitudeC = scenarioName === 'summer' ? 5.5 : 2.5;
  const tempC =
    meanC + amplitudeC * Math.cos(getHourAngleRad(lon, timeMs - WARMEST_TIME_AFTER_NOON_MS));
  const dewpointC = Math.min(tempC - 1, meanC - 0.7 * amplitudeC);

  const name = getConditionName(community, context);
  const condition = CONDITIONS[tempC > 1 ? (CONDITIONS_ABOVE_FREEZING[name] ?? name) : name];
  const windKmh = Math.round(condition.windKmh * (1 + 0.3 * variation));
  const elevationSine = getElevationSine(community, context);
  return {
    condition,
    isNight: elevationSine < 0,
    tempC,
    dewpointC,
    humidityPct: Math.round((100 * getVaporPressureHpa(dewpointC)) / getVaporPressureHpa(tempC)),
    pressureKpa: 102 - 0.02 * condition.popPct + 0.4 * variation,
    windKmh,
    gustKmh: windKmh >= 20 ? Math.round(1.6 * windKmh) : null,
    windBearingDeg: Math.round((scenarioName === 'summer' ? 240 : 70) + 65 * variation),
    humidex: computeHumidex(tempC, dewpointC),
    windChill: computeWindChill(tempC, windKmh),
    uvIndex: Math.round(11 * Math.max(0, elevationSine) ** 2.4 * (1 - condition.popPct / 140)),
  };
}
