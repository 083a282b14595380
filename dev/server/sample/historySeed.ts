import type { Coordinates } from '@nordet/core/geo/coordinates';
import { DAY_MS, HOUR_MS } from '@nordet/core/time/durations';

import type { Queryable } from '../../../server/database/connection';
import type { FeatureContext } from '../../../server/feature';
import { upsertAreas } from '../../../server/warnings/alertChangeRepository';
import { computeAlertChanges } from '../../../server/warnings/alertChanges';
import type { AlertKind } from '../../controls/weatherControls';
import { createAlertFeatures } from '../../provider/alerts/alertFeatures';
import { createAlert, createZoneArea, type SampleAlert } from '../../provider/alerts/sampleAlert';
import { KELOWNA, OTTAWA, TORONTO } from '../../provider/cities';
import type { SampleState } from '../../provider/sampleState';

/** Less than the 30 days that History shows, so that its first days have no record. */
const RECORDED_DURATION_MS = 27 * DAY_MS;

interface PastAlert {
  kind: AlertKind;
  position: Coordinates;
  ageHours: number;
  durationHours: number;
}

const PAST_ALERTS: PastAlert[] = [
  { kind: 'heat-warning', position: OTTAWA, ageHours: 108.4, durationHours: 40 },
  { kind: 'tornado-warning', position: OTTAWA, ageHours: 215.2, durationHours: 0.7 },
  { kind: 'thunderstorm-watch', position: OTTAWA, ageHours: 220.6, durationHours: 9 },
  { kind: 'special-statement', position: OTTAWA, ageHours: 418.1, durationHours: 14 },
  { kind: 'heat-warning', position: KELOWNA, ageHours: 84.5, durationHours: 16.2 },
  { kind: 'special-statement', position: KELOWNA, ageHours: 345.3, durationHours: 11 },
  { kind: 'heat-warning', position: KELOWNA, ageHours: 563.8, durationHours: 38 },
  { kind: 'fog-advisory', position: TORONTO, ageHours: 157.2, durationHours: 6 },
];

async function storeBulletin(
  database: Queryable,
  alert: SampleAlert,
  timeMs: number,
): Promise<void> {
  const features = createAlertFeatures(alert, timeMs);
  const collection = { type: 'FeatureCollection', features, numberMatched: features.length };
  const body = Buffer.from(JSON.stringify(collection));
  const { changedRows } = computeAlertChanges({ body, areaStates: [] });
  await upsertAreas(database, changedRows, new Date(timeMs));
}

/** Adds ended alerts and earlier reports of the uncontrolled fires, and backdates the record. */
export async function seedHistory(
  { database }: FeatureContext,
  { startedAtMs }: SampleState,
): Promise<void> {
  for (const [index, { kind, position, ageHours, durationHours }] of PAST_ALERTS.entries()) {
    const issuedAtMs = Math.round(startedAtMs - ageHours * HOUR_MS);
    const endedAtMs = issuedAtMs + durationHours * HOUR_MS;
    const alert = createAlert(index, { kind, areas: [createZoneArea(position)], issuedAtMs });
    await storeBulletin(database, alert, issuedAtMs);
    await storeBulletin(database, { ...alert, endedAtMs }, endedAtMs);
  }
  await database.query(
    `WITH latest AS (
       UPDATE wildfire_changes
       SET kind = 'updated'
       WHERE kind = 'reported' AND stage = 'out-of-control'
       RETURNING fire_id, hectares, stage, changed_at
     )
     INSERT INTO wildfire_changes (fire_id, kind, hectares, stage, changed_at)
     SELECT fire_id, 'reported', hectares / 80, stage, changed_at - interval '19 hours 35 minutes'
     FROM latest`,
  );
  await database.query(
    `INSERT INTO recorded_periods (feed_name, starts_at, ends_at)
     SELECT feed_name, $1, max(ends_at) FROM recorded_periods GROUP BY feed_name
     ON CONFLICT DO NOTHING`,
    [new Date(startedAtMs - RECORDED_DURATION_MS)],
  );
}
