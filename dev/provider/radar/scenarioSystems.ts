import type { ScenarioName } from '../../controls/weatherControls';
import { BRANDON, EDMONTON, OTTAWA, ST_JOHNS, VANCOUVER, WINNIPEG } from '../cities';
import { sampleNoise } from '../noise';
import { getBandedLevel, getScatteredCellLevel, getSquallLineLevel } from './echoPatterns';
import type { PrecipitationType, WeatherSystem } from './weatherSystem';

/** Snow changes to mix, freezing rain and rain toward a warm front south of the center. */
function getWinterStormType(
  eastKm: number,
  northKm: number,
  elapsedHours: number,
): PrecipitationType {
  const southKm =
    14 * sampleNoise(eastKm / 90, northKm / 90, elapsedHours / 4) + 0.15 * eastKm - northKm;
  if (southKm < 35) {
    return 'snow';
  }
  if (southKm < 70) {
    return 'mix';
  }
  return southKm < 140 ? 'freezingRain' : 'rain';
}

export const SCENARIO_SYSTEMS: Record<ScenarioName, WeatherSystem[]> = {
  summer: [
    {
      center: OTTAWA,
      radiusKm: 400,
      velocityKmh: { east: 55, north: -24 },
      getLevel: getSquallLineLevel,
      getType: () => 'rain',
    },
    {
      center: BRANDON,
      radiusKm: 220,
      velocityKmh: { east: 50, north: 8 },
      getLevel: getScatteredCellLevel,
      getType: () => 'rain',
    },
    {
      center: EDMONTON,
      radiusKm: 180,
      velocityKmh: { east: 28, north: -16 },
      getLevel: getBandedLevel,
      getType: () => 'rain',
    },
    {
      center: ST_JOHNS,
      radiusKm: 220,
      velocityKmh: { east: 30, north: 34 },
      getLevel: getBandedLevel,
      getType: () => 'rain',
    },
  ],
  winter: [
    {
      center: OTTAWA,
      radiusKm: 480,
      velocityKmh: { east: 36, north: 28 },
      getLevel: getBandedLevel,
      getType: getWinterStormType,
    },
    {
      center: WINNIPEG,
      radiusKm: 220,
      velocityKmh: { east: 20, north: -40 },
      getLevel: getBandedLevel,
      getType: () => 'snow',
    },
    {
      center: VANCOUVER,
      radiusKm: 220,
      velocityKmh: { east: 34, north: 26 },
      getLevel: getBandedLevel,
      getType: () => 'rain',
    },
  ],
};
