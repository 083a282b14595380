import { randomUUID } from 'node:crypto';

import { roundCoordinates, type Coordinates } from '@nordet/core/geo/coordinates';

import { insertFrame } from '../../../server/radar/frameRepository';
import { applyCoverage } from '../../../server/radar/ingestion/coverage';
import { encodeCoverageBlocks, encodeEchoBlocks } from '../../../server/radar/raster/blocks';
import {
  createRaster,
  cropRaster,
  getRadarGrid,
  GRID_ZOOM,
  type Raster,
} from '../../../server/radar/raster/raster';
import { insertRaster } from '../../../server/radar/raster/rasterRepository';
import { getPixelSizeKm, projectToPixel, unprojectPixel } from '../../../server/wms/pixelWindow';
import { buildDiscRaster } from '../../builders/movingEchoes';
import { OTTAWA } from '../../builders/points';
import { formatTestTime } from '../../support/fakeClock';
import { createTestServer } from '../../support/testServer';

/** Three tiles by two, around Ottawa. */
const EXTENT = { west: -78, south: 44.5, east: -72, north: 46.5 };
const GRID = getRadarGrid(EXTENT);
const OTTAWA_PIXEL = projectToPixel(roundCoordinates(OTTAWA), GRID_ZOOM);
const KM_PER_PIXEL = getPixelSizeKm(OTTAWA.lat, GRID_ZOOM);

/** A round echo that moves east at 1 km per minute. */
interface Echo {
  /** The distance of its center east of Ottawa at TEST_NOW. */
  eastKm: number;
  radiusKm?: number;
  rateMmPerHour?: number;
  typeCode?: number;
}

interface RadarSequence {
  echoes?: Echo[];
  /** The time of each frame, in minutes after TEST_NOW. */
  frameMinutes?: number[];
  /** How far coverage reaches west of Ottawa. */
  coveredWestKm?: number;
  hasCoverageLayer?: boolean;
}

export function getPointEastOfOttawa(eastKm: number): Coordinates {
  return unprojectPixel({ ...OTTAWA_PIXEL, x: OTTAWA_PIXEL.x + eastKm / KM_PER_PIXEL }, GRID_ZOOM);
}

function encodeEchoes(echoes: Echo[], minutes: number, coverage: Raster) {
  const discs = echoes.map(({ eastKm, radiusKm = 15, ...echo }) => ({
    ...echo,
    ...projectToPixel(getPointEastOfOttawa(eastKm + minutes), GRID_ZOOM),
    radiusPx: radiusKm / KM_PER_PIXEL,
  }));
  const raster = buildDiscRaster(discs, GRID);
  applyCoverage(raster, coverage);
  return encodeEchoBlocks(raster);
}

function buildCoverage({ coveredWestKm = 500, hasCoverageLayer = true }: RadarSequence) {
  const left = Math.round(OTTAWA_PIXEL.x - coveredWestKm / KM_PER_PIXEL);
  const covered = buildDiscRaster([], { ...GRID, left, width: GRID.left + GRID.width - left });
  return hasCoverageLayer ? cropRaster(covered, GRID) : createRaster(GRID);
}

export async function createNowcastServer() {
  const server = await createTestServer({ radarExtent: EXTENT });
  const { api, database, feeds } = server;

  /** Stores the frames as the radar feed does, then polls the feeds that are derived from them. */
  async function ingestRadar(sequence: RadarSequence = {}) {
    const { echoes = [], frameMinutes = [-24, -18, -12, -6], hasCoverageLayer = true } = sequence;
    const coverage = buildCoverage(sequence);
    const coverageId = randomUUID();
    await insertRaster(database, {
      id: coverageId,
      kind: 'coverage',
      blocks: encodeCoverageBlocks(coverage),
    });
    for (const minutes of frameMinutes) {
      const rasterId = randomUUID();
      const time = formatTestTime(minutes);
      await insertRaster(database, {
        id: rasterId,
        kind: 'observed',
        blocks: encodeEchoes(echoes, minutes, coverage),
      });
      await insertFrame(database, {
        time,
        rasterId,
        coverageId,
        typeTime: time,
        coverageTime: hasCoverageLayer ? time : null,
        coveragePolarity: hasCoverageLayer ? 'paints-covered' : null,
      });
    }
    await feeds.pollFeed('nowcast');
    await feeds.pollFeed('storms');
  }

  async function fetchEnvelope(path: string, point: Coordinates = OTTAWA) {
    return (await api.get(path, { params: roundCoordinates(point) })).data;
  }

  return { ...server, ingestRadar, fetchEnvelope };
}
