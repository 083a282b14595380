import type { Coordinates } from '@nordet/core/geo/coordinates';
import type { Nowcast, NowcastMinute } from '@nordet/core/nowcast/nowcast';
import { MINUTE_MS } from '@nordet/core/time/durations';
import { formatTimestamp, getAgeMs } from '@nordet/core/time/timestamp';
import { LRUCache } from 'lru-cache';

import { NO_DATA_CODE } from '../radar/raster/pixelCodes';
import type { Raster } from '../radar/raster/raster';
import { getPixelSizeKm, projectToPixel } from '../wms/pixelWindow';
import { describeMinute } from './nowcastMinute';
import { forecastPosition, type ForecastInput } from './numerics/forecast';
import { createKernel, type Kernel } from './numerics/kernel';
import type { NowcastRun } from './runRepository';

export const HORIZON_MINUTES = 60;

const MAX_CACHED_POINT_COUNT = 2000;

export type PointForecaster = (point: Coordinates, nowMs: number) => Nowcast;

/** Creating an hour's kernels costs more than applying them, and a band of latitude shares them. */
const kernelCache = new LRUCache<string, Kernel[]>({ max: 64 });

/** Returns the kernel of each minute from `firstLeadMinutes` to the horizon. */
function listKernels({ analysis, kmPerPixel }: ForecastInput, firstLeadMinutes: number): Kernel[] {
  const key = `${firstLeadMinutes}/${kmPerPixel}/${analysis.width}`;
  let kernels = kernelCache.get(key);
  if (kernels === undefined) {
    kernels = Array.from({ length: HORIZON_MINUTES + 1 }, (_, offsetMin) =>
      createKernel(firstLeadMinutes + offsetMin, kmPerPixel, analysis.width),
    );
    kernelCache.set(key, kernels);
  }
  return kernels;
}

/** Forecasts each minute of the hour after `startsAtMs`, up to the first that is unknown. */
export function forecastPoint(
  run: NowcastRun,
  analysis: Raster,
  point: Coordinates,
  startsAtMs: number,
): Nowcast {
  const radarAgeMinutes = Math.max(0, getAgeMs(run.frame.time, startsAtMs) / MINUTE_MS);
  const position = projectToPixel(point, analysis.zoom);
  const kmPerPixel = Math.round(100 * getPixelSizeKm(point.lat, analysis.zoom)) / 100;
  const input = { analysis, motion: run.motion, kmPerPixel };

  const minutes: NowcastMinute[] = [];
  for (const kernel of listKernels(input, radarAgeMinutes)) {
    const codes = forecastPosition(input, position, kernel);
    if (codes.rateCode === NO_DATA_CODE) {
      break;
    }
    minutes.push(describeMinute(minutes.length, codes));
  }
  return {
    placeKey: `${point.lat},${point.lon}`,
    startsAt: formatTimestamp(startsAtMs),
    minutes,
    radarTime: run.frame.time,
    generatedAt: run.generatedAt,
    estimate: true,
  };
}

/** Forecasts from the start of the current minute, so requests within it share a point's result. */
export function createPointForecaster(run: NowcastRun, analysis: Raster): PointForecaster {
  const cache = new LRUCache<string, Nowcast>({ max: MAX_CACHED_POINT_COUNT });
  return (point, nowMs) => {
    const minute = Math.floor(nowMs / MINUTE_MS);
    const key = `${minute}/${point.lat}/${point.lon}`;
    const nowcast = cache.get(key) ?? forecastPoint(run, analysis, point, minute * MINUTE_MS);
    cache.set(key, nowcast);
    return nowcast;
  };
}
