import { getDistanceKm, type Coordinates } from '@nordet/core/geo/coordinates';
import { HOUR_MS } from '@nordet/core/time/durations';

import type { ScenarioName } from '../../controls/weatherControls';
import { getCommunityByName } from '../communityLookup';
import type { SampleContext } from '../sampleState';
import type { ConditionName } from './conditions';

const OTTAWA_LONGITUDE = -75.7;
/** Weather crosses the country from west to east. */
const HOURS_PER_LONGITUDE_DEGREE = 1.5;
const LOCAL_EVENT_RADIUS_KM = 90;
const LOCAL_EVENT_DURATION_HOURS = 14;

function expandToHours(spans: [name: ConditionName, hourCount: number][]): ConditionName[] {
  return spans.flatMap(([name, hourCount]) => Array.from({ length: hourCount }, () => name));
}

/** Ottawa's condition at each hour after the scenario starts. The sequence repeats. */
const HOURLY_CONDITIONS: Record<ScenarioName, ConditionName[]> = {
  summer: expandToHours([
    ['thunderstorms', 3],
    ['chanceOfShowers', 3],
    ['mostlyCloudy', 2],
    ['partlyCloudy', 5],
    ['mainlySunny', 20],
    ['sunny', 26],
    ['partlyCloudy', 20],
    ['cloudy', 8],
    ['rain', 9],
    ['chanceOfShowers', 20],
    ['partlyCloudy', 18],
    ['sunny', 24],
    ['mostlyCloudy', 8],
    ['thunderstorms', 2],
  ]),
  winter: expandToHours([
    ['snow', 11],
    ['chanceOfFlurries', 8],
    ['mostlyCloudy', 8],
    ['sunny', 34],
    ['partlyCloudy', 22],
    ['cloudy', 14],
    ['chanceOfFlurries', 20],
    ['mainlySunny', 30],
    ['cloudy', 16],
    ['snow', 5],
  ]),
};

/** Conditions that match the scenario's alerts and radar away from Ottawa. */
const LOCAL_EVENTS: Record<ScenarioName, { center: Coordinates; name: ConditionName }[]> = {
  summer: [
    { center: getCommunityByName('Kelowna'), name: 'smoke' },
    { center: getCommunityByName('Halifax'), name: 'fog' },
    { center: getCommunityByName('Brandon'), name: 'thunderstorms' },
    { center: getCommunityByName('Edmonton'), name: 'rain' },
    { center: getCommunityByName("St. John's"), name: 'rain' },
  ],
  winter: [
    { center: getCommunityByName('Kingston'), name: 'freezingRain' },
    { center: getCommunityByName('Toronto'), name: 'rainAndSnow' },
    { center: getCommunityByName('Winnipeg'), name: 'blizzard' },
    { center: getCommunityByName('Halifax'), name: 'fog' },
    { center: getCommunityByName('Vancouver'), name: 'rain' },
  ],
};

export function getConditionName(point: Coordinates, context: SampleContext): ConditionName {
  const elapsedHours = (context.timeMs - context.startedAtMs) / HOUR_MS;
  if (elapsedHours < LOCAL_EVENT_DURATION_HOURS) {
    const event = LOCAL_EVENTS[context.scenarioName].find(
      ({ center }) => getDistanceKm(center, point) < LOCAL_EVENT_RADIUS_KM,
    );
    if (event) {
      return event.name;
    }
  }
  const names = HOURLY_CONDITIONS[context.scenarioName];
  const hour = Math.floor(
    elapsedHours + (OTTAWA_LONGITUDE - point.lon) * HOURS_PER_LONGITUDE_DEGREE,
  );
  return names[((hour % names.length) + names.length) % names.length];
}
