import { READING_MAX_AGE_MS, isReadingStale } from '../feeds/staleness';
import { listNearbyItems, type Located } from '../geo/bearing';
import type { Coordinates } from '../geo/coordinates';
import type { StormCell } from '../storms/stormCell';
import { MINUTE_MS } from '../time/durations';
import { getAgeMs, type Timestamp } from '../time/timestamp';
import type { LightningCell } from './lightningCell';

const NEARBY_RADIUS_KM = 30;
// Lightning is published later than radar, so a cell has moved on from its own lightning.
const STORM_MARGIN_KM = 15;
// The newest step is already about this old when it is published.
const FADE_START_AGE_MS = 15 * MINUTE_MS;
const MIN_OPACITY = 0.25;

export function selectRecentLightning(cells: LightningCell[], nowMs: number): LightningCell[] {
  return cells.filter((cell) => !isReadingStale('lightning', cell.time, nowMs));
}

/** Returns the nearest of `cells` within 30 km of `point`, or null. */
export function findNearbyLightning(
  cells: LightningCell[],
  point: Coordinates,
): Located<LightningCell> | null {
  return listNearbyItems(cells, point, NEARBY_RADIUS_KM)[0] ?? null;
}

/** Returns the time of the newest lightning in or beside `storm`, or null. */
export function findStormLightningTime(cells: LightningCell[], storm: StormCell): Timestamp | null {
  const nearbyCells = listNearbyItems(cells, storm, storm.radiusKm + STORM_MARGIN_KM);
  const times = nearbyCells.map(({ item }) => item.time).sort();
  return times.at(-1) ?? null;
}

export function getLightningOpacity(time: Timestamp, nowMs: number): number {
  const fadeDurationMs = READING_MAX_AGE_MS.lightning - FADE_START_AGE_MS;
  const opacity = 1 - (getAgeMs(time, nowMs) - FADE_START_AGE_MS) / fadeDurationMs;
  return Math.min(1, Math.max(MIN_OPACITY, opacity));
}
