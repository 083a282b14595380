import { MINUTE_MS } from '@nordet/core/time/durations';

import type { AlertKind, ScenarioName } from '../../controls/weatherControls';
import { getCommunityByName } from '../communityLookup';
import { createAlert, createZoneArea, type AlertArea, type SampleAlert } from './sampleAlert';

interface ScenarioAlert {
  kind: AlertKind;
  /** The alert's age when the scenario starts. */
  ageMinutes: number;
  areas: AlertArea[];
}

const OTTAWA_STORM_POLYGON: AlertArea = {
  zoneId: null,
  name: { en: 'Ottawa - Gatineau', fr: 'Ottawa - Gatineau' },
  province: 'ON',
  vertices: [
    [-76.47, 45.55],
    [-76.25, 45.1],
    [-75.3, 45.34],
    [-75.54, 45.76],
  ],
};

/** The boundary of the two zones below, from west to east. */
const OTTAWA_RIVER = [
  [-76.66, 45.57],
  [-76.33, 45.46],
  [-76.2, 45.52],
  [-76.03, 45.5],
  [-75.85, 45.38],
  [-75.69, 45.45],
  [-75.1, 45.59],
];

const OTTAWA_ZONE: AlertArea = {
  zoneId: 'fea1-ottawa',
  name: { en: 'Ottawa North - Kanata - Orléans', fr: 'Ottawa-Nord - Kanata - Orléans' },
  province: 'ON',
  vertices: [
    ...OTTAWA_RIVER,
    [-74.93, 45.25],
    [-75.2, 44.98],
    [-75.9, 44.86],
    [-76.5, 44.95],
    [-76.85, 45.3],
  ],
};

const GATINEAU_ZONE: AlertArea = {
  zoneId: 'fea1-gatineau',
  name: { en: 'Gatineau', fr: 'Gatineau' },
  province: 'QC',
  vertices: [...OTTAWA_RIVER, [-75.12, 45.92], [-75.55, 46.12], [-76.2, 46.06], [-76.6, 45.85]],
};

function createZoneAreas(...communityNames: string[]): AlertArea[] {
  return communityNames.map((name) => createZoneArea(getCommunityByName(name)));
}

const SCENARIO_ALERTS: Record<ScenarioName, ScenarioAlert[]> = {
  summer: [
    { kind: 'thunderstorm-warning', ageMinutes: 11, areas: [OTTAWA_STORM_POLYGON] },
    {
      kind: 'thunderstorm-watch',
      ageMinutes: 154,
      areas: [OTTAWA_ZONE, GATINEAU_ZONE],
    },
    { kind: 'tornado-warning', ageMinutes: 6, areas: createZoneAreas('Brandon') },
    {
      kind: 'heat-warning',
      ageMinutes: 320,
      areas: createZoneAreas('Toronto', 'Hamilton', 'London'),
    },
    {
      kind: 'air-quality-warning',
      ageMinutes: 205,
      areas: createZoneAreas('Kelowna', 'Penticton'),
    },
    { kind: 'fog-advisory', ageMinutes: 95, areas: createZoneAreas('Halifax') },
    { kind: 'special-statement', ageMinutes: 240, areas: createZoneAreas('Calgary') },
  ],
  winter: [
    { kind: 'snowfall-warning', ageMinutes: 75, areas: [OTTAWA_ZONE, GATINEAU_ZONE] },
    {
      kind: 'freezing-rain-warning',
      ageMinutes: 48,
      areas: createZoneAreas('Kingston', 'Brockville'),
    },
    {
      kind: 'winter-storm-watch',
      ageMinutes: 190,
      areas: createZoneAreas('Québec', 'Trois-Rivières'),
    },
    { kind: 'blizzard-warning', ageMinutes: 130, areas: createZoneAreas('Winnipeg') },
    { kind: 'fog-advisory', ageMinutes: 95, areas: createZoneAreas('Halifax') },
    { kind: 'special-statement', ageMinutes: 240, areas: createZoneAreas('Calgary') },
  ],
};

export function listScenarioAlerts(scenarioName: ScenarioName, startedAtMs: number): SampleAlert[] {
  return SCENARIO_ALERTS[scenarioName].map(({ kind, ageMinutes, areas }, index) =>
    createAlert(index, { kind, areas, issuedAtMs: startedAtMs - ageMinutes * MINUTE_MS }),
  );
}
