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

const OTTAWA_ZONE: AlertArea = {
  zoneId: 'fea1-ottawa',
  name: { en: 'Ottawa North - Kanata - Orléans', fr: 'Ottawa-Nord - Kanata - Orléans' },
  province: 'ON',
  vertices: [
    [-76.35, 45.42],
    [-75.95, 45.17],
    [-75.3, 45.33],
    [-75.36, 45.53],
    [-75.68, 45.46],
    [-75.85, 45.38],
    [-76.2, 45.52],
  ],
};

const GATINEAU_ZONE: AlertArea = {
  zoneId: 'fea1-gatineau',
  name: { en: 'Gatineau', fr: 'Gatineau' },
  province: 'QC',
  vertices: [
    [-76.2, 45.52],
    [-75.85, 45.38],
    [-75.68, 45.46],
    [-75.36, 45.53],
    [-75.39, 45.7],
    [-76.12, 45.71],
  ],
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
