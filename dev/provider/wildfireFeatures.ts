import type { Province } from '@nordet/core/communities/community';
import type { Coordinates } from '@nordet/core/geo/coordinates';
import { HOUR_MS } from '@nordet/core/time/durations';
import { formatTimestamp, type Timestamp } from '@nordet/core/time/timestamp';
import type { Feature } from 'geojson';

import type { ScenarioName } from '../controls/weatherControls';
import { sampleNoise } from './noise';
import type { SampleContext } from './sampleState';
import { createPointFeature, floorToStep } from './wireFormat';

const STAGES = ['OC', 'BH', 'UC', 'UC', 'OUT'] as const;
const REPORT_INTERVAL_MS = 6 * HOUR_MS;
const FIRES_PER_CLUSTER = 14;

interface SampleFire extends Coordinates {
  agency: Province;
  stage: (typeof STAGES)[number];
  /** -1 if unknown. */
  sizeHa: number;
  /** The age of the fire's status at each report. */
  ageHours: number;
}

const OKANAGAN_FIRES: SampleFire[] = [
  // 34 km from Kelowna.
  { agency: 'BC', lat: 50.09, lon: -119.85, stage: 'OC', sizeHa: 1240, ageHours: 0 },
  { agency: 'BC', lat: 49.52, lon: -119.02, stage: 'BH', sizeHa: 86, ageHours: 5 },
  { agency: 'BC', lat: 50.42, lon: -118.86, stage: 'UC', sizeHa: 3.5, ageHours: 9 * 24 },
  { agency: 'BC', lat: 49.4, lon: -120.3, stage: 'UC', sizeHa: -1, ageHours: 20 },
];

const CLUSTER_CENTERS: Pick<SampleFire, 'agency' | 'lat' | 'lon'>[] = [
  { agency: 'BC', lat: 54.6, lon: -125.2 },
  { agency: 'AB', lat: 57.6, lon: -114.6 },
  { agency: 'SK', lat: 56.1, lon: -106 },
  { agency: 'MB', lat: 55.4, lon: -98.2 },
  { agency: 'ON', lat: 51.5, lon: -91.6 },
  { agency: 'QC', lat: 50.6, lon: -75.4 },
  { agency: 'NT', lat: 62.6, lon: -119.8 },
];

function createCluster({ agency, lat, lon }: (typeof CLUSTER_CENTERS)[number]): SampleFire[] {
  return Array.from({ length: FIRES_PER_CLUSTER }, (_, index) => ({
    agency,
    lat: Number((lat + 1.6 * sampleNoise(index, lat, 1)).toFixed(4)),
    lon: Number((lon + 3 * sampleNoise(index, lon, 2)).toFixed(4)),
    stage: STAGES[index % STAGES.length],
    sizeHa: Number((10 ** (2 + 3 * sampleNoise(index, lat, 3))).toFixed(1)),
    ageHours: 2 * index,
  }));
}

const SCENARIO_FIRES: Record<ScenarioName, SampleFire[]> = {
  summer: [...OKANAGAN_FIRES, ...CLUSTER_CENTERS.flatMap(createCluster)],
  winter: [{ agency: 'BC', lat: 59.1, lon: -121.9, stage: 'UC', sizeHa: 5200, ageHours: 20 * 24 }],
};

function listFires(context: SampleContext): (SampleFire & { id: string; updatedAt: Timestamp })[] {
  const year = new Date(context.startedAtMs).getUTCFullYear();
  const reportedAtMs = floorToStep(context.timeMs, REPORT_INTERVAL_MS);
  return SCENARIO_FIRES[context.scenarioName].map((fire, index) => ({
    ...fire,
    id: `${year}_${fire.agency}_${5100 + index}`,
    updatedAt: formatTimestamp(reportedAtMs - fire.ageHours * HOUR_MS),
  }));
}

export function listCiffcFires(context: SampleContext): Feature[] {
  return listFires(context).map((fire) =>
    createPointFeature(`ytd_fires.${fire.id}`, fire, {
      field_system_fire_id: fire.id,
      field_agency_fire_id: fire.id.split('_').at(-1),
      field_agency_code: fire.agency.toLowerCase(),
      field_latitude: fire.lat,
      field_longitude: fire.lon,
      field_fire_size: fire.sizeHa,
      field_stage_of_control_status: fire.stage,
      field_status_date: fire.updatedAt,
      field_fire_was_prescribed: 0,
      field_response_type: 'FUL',
    }),
  );
}

export function listCwfifFires(context: SampleContext): Feature[] {
  const activeFires = listFires(context).filter(({ stage }) => stage !== 'OUT');
  return activeFires.map((fire) =>
    createPointFeature(`cwfif_national_activefires.${fire.id}`, fire, {
      national_fire_id: fire.id,
      agency_fire_id: fire.id.split('_').at(-1),
      agency_code: fire.agency,
      latitude: fire.lat,
      longitude: fire.lon,
      fire_size: fire.sizeHa,
      stage_of_control_status: fire.stage,
      status_date: fire.updatedAt,
      fire_was_prescribed: 0,
      response_type: 'FUL',
    }),
  );
}
