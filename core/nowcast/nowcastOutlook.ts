import { isReadingStale } from '../feeds/staleness';
import { MINUTE_MS } from '../time/durations';
import { getAgeMs } from '../time/timestamp';
import type { Nowcast, NowcastMinute, PrecipitationIntensity } from './nowcast';

// Leaves time for the next request, while a response's first minutes pass.
const MIN_FULL_HOUR_MINUTES = 55;
// A pause shorter than one radar step is below what the nowcast can resolve.
const MIN_PAUSE_MINUTES = 6;
const ROUNDING_STEP_MINUTES = 5;

export interface Precipitation {
  kind: 'rain' | 'snow' | 'mix' | 'freezingRain' | 'unknown';
  intensity: Exclude<PrecipitationIntensity, 'none'>;
}

export type NowcastOutlook =
  /** "outdated": the radar is too old. "incomplete": dry as far as known, which is under an hour. */
  | { trend: 'dry' | 'outdated' | 'incomplete' }
  /** For "intermittent", `leadMinutes` is the first start, and 0 if precipitation is falling now. */
  | ({ trend: 'starting' | 'stopping' | 'intermittent'; leadMinutes: number } & Precipitation)
  /** `knownMinutes` is null if the whole hour is known. */
  | ({ trend: 'continuing'; knownMinutes: number | null } & Precipitation);

/** Minutes from now. `endMinute` is exclusive. */
interface WetInterval {
  startMinute: number;
  endMinute: number;
}

/** Returns the minutes that have not passed, with `offsetMin` counted from `nowMs`. */
export function listUpcomingMinutes(nowcast: Nowcast, nowMs: number): NowcastMinute[] {
  const elapsedMinutes = Math.max(0, Math.floor(getAgeMs(nowcast.startsAt, nowMs) / MINUTE_MS));
  return nowcast.minutes
    .map((minute) => ({ ...minute, offsetMin: minute.offsetMin - elapsedMinutes }))
    .filter((minute) => minute.offsetMin >= 0);
}

function findWetIntervals(wetMinutes: NowcastMinute[]): WetInterval[] {
  const intervals: WetInterval[] = [];
  for (const { offsetMin } of wetMinutes) {
    const lastInterval = intervals.at(-1);
    if (lastInterval && offsetMin - lastInterval.endMinute < MIN_PAUSE_MINUTES) {
      lastInterval.endMinute = offsetMin + 1;
    } else {
      intervals.push({ startMinute: offsetMin, endMinute: offsetMin + 1 });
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
  return minutes < ROUNDING_STEP_MINUTES
    ? minutes
    : round(minutes / ROUNDING_STEP_MINUTES) * ROUNDING_STEP_MINUTES;
}

/** Classifies the hour after `nowMs`. It is "dry" only if current radar covers all of it. */
export function classifyNowcast(nowcast: Nowcast, nowMs: number): NowcastOutlook {
  if (isReadingStale('radar', nowcast.radarTime, nowMs)) {
    return { trend: 'outdated' };
  }
  const minutes = listUpcomingMinutes(nowcast, nowMs);
  const isFullHour = minutes.length >= MIN_FULL_HOUR_MINUTES;
  const wetMinutes = minutes.filter((minute) => minute.intensity !== 'none');
  const [firstInterval, ...laterIntervals] = findWetIntervals(wetMinutes);
  if (firstInterval === undefined) {
    return { trend: isFullHour ? 'dry' : 'incomplete' };
  }

  const { startMinute, endMinute } = firstInterval;
  const precipitation = {
    kind: getPrecipitationKind(wetMinutes),
    intensity: getPeakIntensity(wetMinutes),
  };
  if (laterIntervals.length > 0) {
    return { trend: 'intermittent', leadMinutes: roundMinutes(startMinute), ...precipitation };
  }
  if (startMinute > 0) {
    return { trend: 'starting', leadMinutes: roundMinutes(startMinute), ...precipitation };
  }
  if (minutes.length - endMinute >= MIN_PAUSE_MINUTES) {
    return { trend: 'stopping', leadMinutes: roundMinutes(endMinute), ...precipitation };
  }
  const knownMinutes = isFullHour ? null : roundMinutes(endMinute, Math.floor);
  return { trend: 'continuing', knownMinutes, ...precipitation };
}
