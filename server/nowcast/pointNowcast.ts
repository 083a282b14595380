import type { Coordinates } from '@nordet/core/geo/coordinates';
import type { Nowcast, NowcastMinute } from '@nordet/core/nowcast/nowcast';
import { MINUTE_MS } from '@nordet/core/time/durations';
import { formatTimestamp, getAgeMs } from '@nordet/core/time/timestamp';

import { NO_DATA_CODE } from '../radar/raster/pixelCodes';
import type { Raster } from '../radar/raster/raster';
import { getPixelSizeKm, projectToPixel } from '../wms/pixelWindow';
import { describeMinute } from './nowcastMinute';
import { forecastPosition } from './numerics/forecast';
import type { NowcastRun } from './runRepository';

export const HORIZON_MINUTES = 60;

/** Forecasts each minute of the hour after `nowMs`, up to the first that is unknown. */
export function forecastPoint(
  run: NowcastRun,
  analysis: Raster,
  point: Coordinates,
  nowMs: number,
): Nowcast {
  const startsAtMs = Math.floor(nowMs / MINUTE_MS) * MINUTE_MS;
  const radarAgeMinutes = Math.max(0, getAgeMs(run.frame.time, startsAtMs) / MINUTE_MS);
  const position = projectToPixel(point, analysis.zoom);
  const kmPerPixel = getPixelSizeKm(point.lat, analysis.zoom);
  const input = { analysis, motion: run.motion, kmPerPixel };

  const minutes: NowcastMinute[] = [];
  for (let offsetMin = 0; offsetMin <= HORIZON_MINUTES; offsetMin++) {
    const codes = forecastPosition(input, position, radarAgeMinutes + offsetMin);
    if (codes.rateCode === NO_DATA_CODE) {
      break;
    }
    minutes.push(describeMinute(offsetMin, codes));
  }
  return {
    startsAt: formatTimestamp(startsAtMs),
    minutes,
    radarTime: run.frame.time,
    generatedAt: run.generatedAt,
    estimate: true,
  };
}
