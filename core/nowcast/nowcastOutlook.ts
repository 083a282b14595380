import { isReadingStale } from '../feeds/staleness';
import { MINUTE_MS } from '../time/durations';
import { getAgeMs } from '../time/timestamp';
import type { Nowcast, NowcastMinute, PrecipitationIntensity } from './nowcast';

// Leaves time for the next request, while a response's first minutes pass.
const FULL_HOUR_MIN_MINUTES = 55;
// A pause shorter than one radar step is below what the nowcast can resolve.
const MIN_PAUSE_MINUTES = 6;
const ROUNDING_STEP_MIN = 5;

export interface Precipitation {
  kind: 'rain' | 'snow' | 'mix' | 'freezingRain' | 'unknown';
  intensity: Exclude<PrecipitationIntensity, 'none'>;
}

export type NowcastOutlook =
  /** "outdated": the radar is too old. "incomplete": dry as far as known, which is under an hour. */
  | { trend: 'dry' | 'outdated' | 'incomplete' }
  /** For "intermittent", `inMin` is the first start, and 0 if precipitation is falling now. */
  | ({ trend: 'starting' | 'stopping' | 'intermittent'; inMin: number } & Precipitation)
  /** `knownMin` is null if the whole hour is known. */
  | ({ trend: 'continuing'; knownMin: number | null } & Precipitation);

/** Minutes from now. `endMin` is exclusive. */
interface WetInterval {
  startMin: number;
  endMin: number;
}

/** Returns the minutes that have not passed, with `offsetMin` counted from `nowMs`. */
export function listUpcomingMinutes(nowcast: Nowcast, nowMs: number): NowcastMinute[] {
  const elapsedMin = Math.max(0, Math.floor(getAgeMs(nowcast.startsAt, nowMs) / MINUTE_MS));
  return nowcast.minutes
    .map((minute) => ({ ...minute, offsetMin: minute.offsetMin - elapsedMin }))
    .filter((minute) => minute.offsetMin >= 0);
}

function findWetIntervals(wetMinutes: NowcastMinute[]): WetInterval[] {
  const intervals: WetInterval[] = [];
  for (const { offsetMin } of wetMinutes) {
    const lastInterval = intervals.at(-1);
    if (lastInterval && offsetMin - lastInterval.endMin < MIN_PAUSE_MINUTES) {
      lastInterval.endMin = offsetMin + 1;
    } else {
      intervals.push({ startMin: offsetMin, endMin: offsetMin + 1 });
    }
  }
  return intervals;
}

/** Any freezing rain names the whole period, because it is the most dangerous. */
function getPrecipitationKind(wetMinutes: NowcastMinute[]): Precipitation['kind'] {
  if (wetMinutes.some((minute) => minute.isFreezingRain)) {
    return 'freezingRain';
  }
  const types = [...new Set(wetMinutes.flatMap((minute) => minute.type ?? []))];
  return types.length > 1 ? 'mix' : (types[0] ?? 'unknown');
}

function getPeakIntensity(wetMinutes: NowcastMinute[]): Precipitation['intensity'] {
  const intensities = wetMinutes.map((minute) => minute.intensity);
  if (intensities.includes('heavy')) {
    return 'heavy';
  }
  return intensities.includes('moderate') ? 'moderate' : 'light';
}

function roundMinutes(minutes: number, round = Math.round): number {
  return minutes < ROUNDING_STEP_MIN
    ? minutes
    : round(minutes / ROUNDING_STEP_MIN) * ROUNDING_STEP_MIN;
}

/** Classifies the hour after `nowMs`. It is "dry" only if current radar covers all of it. */
export function classifyNowcast(nowcast: Nowcast, nowMs: number): NowcastOutlook {
  if (isReadingStale('radar', nowcast.radarTime, nowMs)) {
    return { trend: 'outdated' };
  }
  const minutes = listUpcomingMinutes(nowcast, nowMs);
  const isFullHour = minutes.length >= FULL_HOUR_MIN_MINUTES;
  const wetMinutes = minutes.filter((minute) => minute.intensity !== 'none');
  const [firstInterval, ...laterIntervals] = findWetIntervals(wetMinutes);
  if (firstInterval === undefined) {
    return { trend: isFullHour ? 'dry' : 'incomplete' };
  }

  const { startMin, endMin } = firstInterval;
  const precipitation = {
    kind: getPrecipitationKind(wetMinutes),
    intensity: getPeakIntensity(wetMinutes),
  };
  if (laterIntervals.length > 0) {
    return { trend: 'intermittent', inMin: roundMinutes(startMin), ...precipitation };
  }
  if (startMin > 0) {
    return { trend: 'starting', inMin: roundMinutes(startMin), ...precipitation };
  }
  if (minutes.length - endMin >= MIN_PAUSE_MINUTES) {
    return { trend: 'stopping', inMin: roundMinutes(endMin), ...precipitation };
  }
  const knownMin = isFullHour ? null : roundMinutes(endMin, Math.floor);
  return { trend: 'continuing', knownMin, ...precipitation };
}
