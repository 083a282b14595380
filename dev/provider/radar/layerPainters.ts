import { HOUR_MS } from '@nordet/core/time/durations';

import { sampleNoise } from '../noise';
import type { SampleContext } from '../sampleState';
import { getEchoGrid, interpolateRate } from './echoGrid';
import {
  getRateColor,
  getTypeColor,
  LIGHTNING_COLOR,
  NO_COVERAGE_COLOR,
  TRANSPARENT,
} from './layerColors';
import { listCircleSpans, type MapView } from './mapView';
import { RADAR_RANGE_KM, RADAR_SITES } from './radarSites';
import { SCENARIO_SYSTEMS } from './scenarioSystems';
import type { WeatherSystem } from './weatherSystem';

const BYTES_PER_PIXEL = 4;
const LIGHTNING_CELL_KM = 2.5;
const MIN_LIGHTNING_RATE_MM_PER_HOUR = 16;

/** Returns the RGBA pixels of `view`. */
export type LayerPainter = (view: MapView, context: SampleContext) => Buffer;

interface Echo {
  system: WeatherSystem;
  rateMmPerHour: number;
  eastKm: number;
  northKm: number;
  elapsedHours: number;
}

/** Sets every byte of each pixel that a radar covers to `value`. */
function fillCoveredPixels(target: Uint8Array, view: MapView, value: number): void {
  const bytesPerPixel = target.length / (view.width * view.height);
  for (const site of RADAR_SITES) {
    for (const { startIndex, pixelCount } of listCircleSpans(view, site, RADAR_RANGE_KM)) {
      target.fill(value, startIndex * bytesPerPixel, (startIndex + pixelCount) * bytesPerPixel);
    }
  }
}

/** Paints the area that no radar covers. */
export function paintNoCoverage(view: MapView): Buffer {
  const byteLength = view.width * view.height * BYTES_PER_PIXEL;
  const pixels = Buffer.alloc(byteLength, NO_COVERAGE_COLOR.toString(16), 'hex');
  fillCoveredPixels(pixels, view, TRANSPARENT);
  return pixels;
}

function paintEchoes(
  view: MapView,
  context: SampleContext,
  getColor: (echo: Echo) => number,
): Buffer {
  const elapsedHours = (context.timeMs - context.startedAtMs) / HOUR_MS;
  const coverageMask = new Uint8Array(view.width * view.height);
  fillCoveredPixels(coverageMask, view, 1);

  const pixels = Buffer.alloc(coverageMask.length * BYTES_PER_PIXEL);
  for (const system of SCENARIO_SYSTEMS[context.scenarioName]) {
    const spans = listCircleSpans(view, system.center, system.radiusKm);
    if (spans.length === 0) {
      continue;
    }
    const grid = getEchoGrid(system, elapsedHours);
    for (const { startIndex, pixelCount, northKm, columnWidthKm, eastKm: startKm } of spans) {
      for (let offset = 0; offset < pixelCount; offset++) {
        const eastKm = startKm + offset * columnWidthKm;
        const rateMmPerHour = interpolateRate(grid, eastKm, northKm);
        if (rateMmPerHour > 0 && coverageMask[startIndex + offset] === 1) {
          const color = getColor({ system, rateMmPerHour, eastKm, northKm, elapsedHours });
          pixels.writeUInt32BE(color, (startIndex + offset) * BYTES_PER_PIXEL);
        }
      }
    }
  }
  return pixels;
}

export function paintRate(view: MapView, context: SampleContext): Buffer {
  return paintEchoes(view, context, ({ rateMmPerHour }) => getRateColor(rateMmPerHour));
}

export function paintType(view: MapView, context: SampleContext): Buffer {
  return paintEchoes(view, context, ({ system, rateMmPerHour, eastKm, northKm, elapsedHours }) =>
    getTypeColor(system.getType(eastKm, northKm, elapsedHours), rateMmPerHour),
  );
}

/** Paints a changing minority of the grid cells in the cores of thunderstorms. */
export function paintLightning(view: MapView, context: SampleContext): Buffer {
  return paintEchoes(view, context, ({ rateMmPerHour, eastKm, northKm, elapsedHours }) => {
    const column = Math.floor(eastKm / LIGHTNING_CELL_KM);
    const row = Math.floor(northKm / LIGHTNING_CELL_KM);
    const hasFlash =
      rateMmPerHour >= MIN_LIGHTNING_RATE_MM_PER_HOUR &&
      sampleNoise(column, row, elapsedHours * 40) > 0.55;
    return hasFlash ? LIGHTNING_COLOR : TRANSPARENT;
  });
}
