import { HOUR_MS } from '@nordet/core/time/durations';

import { sampleNoise } from '../noise';
import type { SampleContext } from '../sampleState';
import {
  getRateColor,
  getTypeColor,
  LIGHTNING_COLOR,
  NO_COVERAGE_COLOR,
  TRANSPARENT,
} from './layerColors';
import { visitCirclePixels, type MapView } from './mapView';
import { RADAR_RANGE_KM, RADAR_SITES } from './radarSites';
import { SCENARIO_SYSTEMS } from './scenarioSystems';
import { getRateMmH, type WeatherSystem } from './weatherSystem';

const BYTES_PER_PIXEL = 4;
const LIGHTNING_CELL_KM = 2.5;
const MIN_LIGHTNING_RATE_MM_H = 32;

/** Returns the RGBA pixels of `view`. */
export type LayerPainter = (view: MapView, context: SampleContext) => Buffer;

interface Echo {
  system: WeatherSystem;
  rateMmH: number;
  eastKm: number;
  northKm: number;
  hours: number;
}

/** Paints the area that no radar covers. */
export function paintNoCoverage(view: MapView): Buffer {
  const byteLength = view.width * view.height * BYTES_PER_PIXEL;
  const pixels = Buffer.alloc(byteLength, NO_COVERAGE_COLOR.toString(16), 'hex');
  for (const site of RADAR_SITES) {
    visitCirclePixels(view, site, RADAR_RANGE_KM, (pixelIndex) => {
      pixels.writeUInt32BE(TRANSPARENT, pixelIndex * BYTES_PER_PIXEL);
    });
  }
  return pixels;
}

function paintEchoes(
  view: MapView,
  context: SampleContext,
  getColor: (echo: Echo) => number,
): Buffer {
  const hours = (context.timeMs - context.startedAtMs) / HOUR_MS;
  const noCoveragePixels = paintNoCoverage(view);
  const pixels = Buffer.alloc(noCoveragePixels.length);
  for (const system of SCENARIO_SYSTEMS[context.scenarioName]) {
    visitCirclePixels(view, system.center, system.radiusKm, (pixelIndex, eastKm, northKm) => {
      const offset = pixelIndex * BYTES_PER_PIXEL;
      const isCovered = noCoveragePixels[offset] === TRANSPARENT;
      const rateMmH = isCovered ? getRateMmH(system, eastKm, northKm, hours) : 0;
      if (rateMmH > 0) {
        pixels.writeUInt32BE(getColor({ system, rateMmH, eastKm, northKm, hours }), offset);
      }
    });
  }
  return pixels;
}

export function paintRate(view: MapView, context: SampleContext): Buffer {
  return paintEchoes(view, context, ({ rateMmH }) => getRateColor(rateMmH));
}

export function paintType(view: MapView, context: SampleContext): Buffer {
  return paintEchoes(view, context, ({ system, rateMmH, eastKm, northKm, hours }) =>
    getTypeColor(system.getType(eastKm, northKm, hours), rateMmH),
  );
}

/** Paints a changing minority of the grid cells in the cores of thunderstorms. */
export function paintLightning(view: MapView, context: SampleContext): Buffer {
  return paintEchoes(view, context, ({ rateMmH, eastKm, northKm, hours }) => {
    const column = Math.floor(eastKm / LIGHTNING_CELL_KM);
    const row = Math.floor(northKm / LIGHTNING_CELL_KM);
    const hasFlash =
      rateMmH >= MIN_LIGHTNING_RATE_MM_H && sampleNoise(column, row, hours * 50) > 0.65;
    return hasFlash ? LIGHTNING_COLOR : TRANSPARENT;
  });
}
