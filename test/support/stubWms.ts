import { OTTAWA } from '../builders/points';
import {
  buildCapabilities,
  buildMapPng,
  TRANSPARENT,
  WMS_EXCEPTION,
  type Disc,
} from '../builders/wms';
import { formatTestTime, TEST_NOW } from './fakeClock';
import type { StubProvider } from './stubProvider';

/** Two zoom-7 tiles, which hold Ottawa and Montréal. Pass it as `radarExtent`. */
export const TEST_EXTENT = { west: -78, south: 45.2, east: -73.5, north: 46.9 };

interface StubLayer {
  name: string;
  /** The advertised times. With none, GetCapabilities answers with an exception. */
  times: string[];
  /** Times for which GetMap answers with an exception under HTTP 200. */
  failingTimes: string[];
  listDiscs(time: string): Disc[] | Promise<Disc[]>;
}

/** Returns the times that are each of `minuteOffsets` from TEST_NOW. */
export function listTimes(...minuteOffsets: number[]) {
  return minuteOffsets.map(formatTestTime);
}

function createLayer(name: string, discs: Disc[]): StubLayer {
  return { name, times: [TEST_NOW], failingTimes: [], listDiscs: () => discs };
}

/**
 * Serves one step at TEST_NOW: rain within 10 km of Ottawa, coverage within 100 km, no lightning.
 * Assign to the returned layers to change them.
 */
export function serveStubWms(provider: StubProvider) {
  const layers = {
    rate: createLayer('RADAR_1KM_RRAI', [{ center: OTTAWA, radiusKm: 10, color: '#00ff66' }]),
    type: createLayer('Radar_1km_SfcPrecipType', [
      { center: OTTAWA, radiusKm: 10, color: '#9bfe9b' },
    ]),
    coverage: createLayer('RADAR_COVERAGE_RRAI.INV', [
      { center: OTTAWA, radiusKm: Infinity, color: '#b9b9b980' },
      { center: OTTAWA, radiusKm: 100, color: TRANSPARENT },
    ]),
    lightning: createLayer('Lightning_2.5km_Density', []),
  };

  provider.setHandler('/geomet', async (request, response) => {
    const query = new URL(request.url, provider.origin).searchParams;
    const layerName = query.get('LAYER') ?? query.get('LAYERS');
    const layer = Object.values(layers).find(({ name }) => name === layerName);
    const time = query.get('TIME') ?? '';
    if (query.get('REQUEST') === 'GetCapabilities' && layer?.times.length) {
      response.type('xml').send(buildCapabilities(layer.name, layer.times.join(',')));
    } else if (layer?.times.includes(time) && !layer.failingTimes.includes(time)) {
      response.type('png').send(await buildMapPng(await layer.listDiscs(time), query));
    } else {
      response.type('xml').send(WMS_EXCEPTION);
    }
  });

  return {
    ...layers,
    setRadarTimes(times: string[]) {
      for (const layer of [layers.rate, layers.type, layers.coverage]) {
        layer.times = times;
      }
    },
    countImageRequests: () => provider.requests.filter(({ url }) => url.includes('GetMap')).length,
  };
}
