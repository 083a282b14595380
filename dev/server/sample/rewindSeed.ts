import { NOMINAL_STEP_MS, REWIND_DURATION_MS } from '@nordet/core/rewind/rewindSteps';
import { HOUR_MS } from '@nordet/core/time/durations';
import { formatTimestamp } from '@nordet/core/time/timestamp';

import { runInTransaction } from '../../../server/database/transaction';
import type { FeatureContext } from '../../../server/feature';
import { insertFrame, listRecentFrames } from '../../../server/radar/frameRepository';
import { encodeEchoBlocks, type Block } from '../../../server/radar/raster/blocks';
import { DRY_CODE, encodeRate, TYPE_CODES } from '../../../server/radar/raster/pixelCodes';
import { createRaster, getRadarGrid } from '../../../server/radar/raster/raster';
import { insertRaster } from '../../../server/radar/raster/rasterRepository';
import { getMercatorBounds } from '../../../server/wms/pixelWindow';
import { getEchoGrid, interpolateRate } from '../../provider/radar/echoGrid';
import { listCircleSpans, type MapView } from '../../provider/radar/mapView';
import { SCENARIO_SYSTEMS } from '../../provider/radar/scenarioSystems';
import type { SampleState } from '../../provider/sampleState';

const RADIUS_KM = 230;
/** Contains the circle of RADIUS_KM around Ottawa. */
const GRID = getRadarGrid({ west: -78.7, south: 43.3, east: -72.7, north: 47.5 });
/** The time between two squall lines, after which the frames repeat. */
const CYCLE_FRAME_COUNT = 46;
const OUTAGE = { minAgeMs: 30 * HOUR_MS, maxAgeMs: 33 * HOUR_MS };

/** Encodes the scenario's first system, which is the one over Ottawa. */
function encodePastFrame({ scenarioName, startedAtMs }: SampleState, timeMs: number): Block[] {
  const system = { ...SCENARIO_SYSTEMS[scenarioName][0], radiusKm: RADIUS_KM };
  const elapsedHours = (timeMs - startedAtMs) / HOUR_MS;
  const echoGrid = getEchoGrid(system, elapsedHours);
  const [west, south, east, north] = getMercatorBounds(GRID);
  const view: MapView = { ...GRID, bbox: [west, south, east, north] };
  const raster = createRaster(GRID);
  raster.rates.fill(DRY_CODE);
  for (const span of listCircleSpans(view, system.center, RADIUS_KM)) {
    for (let offset = 0; offset < span.pixelCount; offset++) {
      const eastKm = span.eastKm + offset * span.columnWidthKm;
      const rateMmPerHour = interpolateRate(echoGrid, eastKm, span.northKm);
      if (rateMmPerHour > 0) {
        const index = span.startIndex + offset;
        raster.rates[index] = encodeRate(rateMmPerHour);
        raster.types[index] = TYPE_CODES[system.getType(eastKm, span.northKm, elapsedHours)];
      }
    }
  }
  return encodeEchoBlocks(raster);
}

/** Fills the 48 hours before the oldest stored frame, except for one outage. */
export async function seedRewindFrames(
  { database }: FeatureContext,
  state: SampleState,
): Promise<void> {
  const [{ time: oldestTime, coverageId, coveragePolarity }] = await listRecentFrames(
    database,
    REWIND_DURATION_MS,
  );
  const availableMs = Date.parse(oldestTime) - (state.startedAtMs - REWIND_DURATION_MS);
  const cycle: Block[][] = [];
  for (let stepCount = 1; stepCount * NOMINAL_STEP_MS <= availableMs; stepCount++) {
    const timeMs = Date.parse(oldestTime) - stepCount * NOMINAL_STEP_MS;
    const ageMs = state.startedAtMs - timeMs;
    if (ageMs > OUTAGE.minAgeMs && ageMs < OUTAGE.maxAgeMs) {
      continue;
    }
    const blocks = (cycle[stepCount % CYCLE_FRAME_COUNT] ??= encodePastFrame(state, timeMs));
    const time = formatTimestamp(timeMs);
    const rasterId = crypto.randomUUID();
    const frame = { time, typeTime: time, coverageTime: time, coverageId, coveragePolarity };
    await runInTransaction(database, async (client) => {
      await insertRaster(client, { id: rasterId, kind: 'observed', blocks });
      await insertFrame(client, { ...frame, rasterId });
    });
  }
}
