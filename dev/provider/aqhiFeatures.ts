import type { Community } from '@nordet/core/communities/community';
import { DAY_MS, HOUR_MS } from '@nordet/core/time/durations';
import { formatTimestamp } from '@nordet/core/time/timestamp';
import type { Feature } from 'geojson';

import { getCommunityByName } from './communityLookup';
import { getLatestIssue } from './issueSchedule';
import { sampleNoise } from './noise';
import type { SampleContext } from './sampleState';
import { createPointFeature, floorToStep } from './wireFormat';

const ISSUE_TIMES = ['06:00', '17:00'];

const LOCATIONS: Community[] = [
  { ...getCommunityByName('Ottawa (Kanata - Orléans)'), nameEn: 'Ottawa', nameFr: 'Ottawa' },
  ...[
    ['Vancouver', 'Victoria', 'Kelowna', 'Penticton', 'Kamloops', 'Prince George'],
    ['Calgary', 'Edmonton', 'Lethbridge', 'Regina', 'Saskatoon', 'Winnipeg', 'Brandon'],
    ['Toronto', 'Hamilton', 'London', 'Kingston', 'Barrie', 'Thunder Bay', 'Montréal', 'Québec'],
    ['Fredericton', 'Moncton', 'Halifax', 'Charlottetown', "St. John's"],
    ['Whitehorse', 'Yellowknife', 'Iqaluit'],
  ]
    .flat()
    .map(getCommunityByName),
];

const PERIOD_NAMES = [
  { en: 'Today', fr: "Aujourd'hui" },
  { en: 'Tonight', fr: 'Ce soir et cette nuit' },
  { en: 'Tomorrow', fr: 'Demain' },
  { en: 'Tomorrow Night', fr: 'Demain soir et nuit' },
  { en: 'Day 3', fr: 'Jour 3' },
];

const SMOKE_NOTE = {
  en: 'Wildfire smoke is affecting the valley. Air quality can change from hour to hour.',
  fr: "La fumée des feux de forêt touche la vallée. La qualité de l'air peut changer d'heure en heure.",
};
/** What smoke adds to the index. */
const SMOKE_INCREMENT = 10;

function hasSmoke({ nameEn }: Community, { scenarioName }: SampleContext): boolean {
  return scenarioName === 'summer' && ['Kelowna', 'Penticton'].includes(nameEn);
}

function getSmokeFreeValue({ lat, lon }: Community, timeMs: number): number {
  const meanValue = lat < 46 ? 3.8 : 2.4;
  return meanValue + 1.4 * sampleNoise(lon / 4, lat / 4, timeMs / DAY_MS);
}

function createLocationFeature(idPrefix: string, location: Community, properties: object): Feature {
  // The provider's ids are five capital letters.
  const locationId = location.nameEn
    .toUpperCase()
    .replace(/[^A-Z]/g, '')
    .slice(0, 5);
  return createPointFeature(idPrefix + locationId, location, {
    location_id: locationId,
    location_name_en: location.nameEn,
    location_name_fr: location.nameFr,
    ...properties,
  });
}

export function listAqhiStations(): Feature[] {
  return LOCATIONS.map((location) => createLocationFeature('', location, {}));
}

/** Quebec has forecasts only. */
export function listAqhiObservations(context: SampleContext): Feature[] {
  const observedAtMs = floorToStep(context.timeMs, HOUR_MS);
  return LOCATIONS.filter(({ province }) => province !== 'QC').map((location) => {
    const isSmoky = hasSmoke(location, context);
    const value = getSmokeFreeValue(location, observedAtMs) + (isSmoky ? SMOKE_INCREMENT : 0);
    return createLocationFeature('AQ_OBS-', location, {
      aqhi_type: 'AQHI-Observation',
      observation_datetime: formatTimestamp(observedAtMs),
      aqhi: Number(value.toFixed(2)),
      special_notes_en: isSmoky ? SMOKE_NOTE.en : '',
      special_notes_fr: isSmoky ? SMOKE_NOTE.fr : '',
      latest: true,
    });
  });
}

export function listAqhiForecasts(context: SampleContext): Feature[] {
  return LOCATIONS.map((location) => {
    const { issuedAtMs, isLastOfDay } = getLatestIssue(
      ISSUE_TIMES,
      location.timeZone,
      context.timeMs,
    );
    const isSmoky = hasSmoke(location, context);
    const periods = PERIOD_NAMES.map((name, index) => {
      const value = Math.round(getSmokeFreeValue(location, issuedAtMs + (index * DAY_MS) / 2));
      const period = {
        forecast_period_en: name.en,
        forecast_period_fr: name.fr,
        aqhi: isSmoky ? value + SMOKE_INCREMENT / 2 - index : value,
        aqhi_insmoke: isSmoky ? value + SMOKE_INCREMENT - index : null,
      };
      return [`period_${index + 1}`, period];
    });
    return createLocationFeature('AQ_FCST-', location, {
      aqhi_type: 'AQHI-Forecast-Period',
      publication_datetime: formatTimestamp(issuedAtMs),
      forecast_period: Object.fromEntries(isLastOfDay ? periods.slice(1) : periods.slice(0, -1)),
    });
  });
}
