import { MINUTE_MS, SECOND_MS } from '@nordet/core/time/durations';
import { getAgeMs, type Timestamp } from '@nordet/core/time/timestamp';

import type { FeatureContext } from '../feature';
import { FeedError } from '../feeds/feedError';
import { parseLayerTimes } from './capabilities';
import { getMercatorBounds, splitWindow, type PixelWindow } from './pixelWindow';

const MAX_IMAGE_WIDTH_PX = 4096;
const MAX_IMAGE_HEIGHT_PX = 2048;
const MAX_CLOCK_SKEW_MS = 10 * MINUTE_MS;
const MEBIBYTE = 1024 * 1024;
const SERVICE_QUERY = { SERVICE: 'WMS', VERSION: '1.3.0' };

export interface WmsLayer {
  name: string;
  style: string;
}

/** An unvalidated GetMap response, and the window that was requested. */
export interface WmsImage {
  body: Uint8Array;
  window: PixelWindow;
}

interface MapRequest<Result> {
  layer: WmsLayer;
  time: Timestamp;
  window: PixelWindow;
  decodeImage(image: WmsImage): Promise<Result>;
}

export interface WmsClient {
  /** Returns at least one advertised time, oldest first. The service rejects any other time. */
  fetchTimes(layer: WmsLayer): Promise<Timestamp[]>;
  /** Fetches `window` as a few large images, one after the other, and decodes each. */
  fetchImages<Result>(request: MapRequest<Result>): Promise<Result[]>;
}

export function createWmsClient({ config, clock, provider }: FeatureContext): WmsClient {
  function fetchImage<Result>({
    layer,
    time,
    window,
    decodeImage,
  }: MapRequest<Result>): Promise<Result> {
    return provider.fetchDocument({
      url: config.ECCC_WMS_URL,
      query: {
        ...SERVICE_QUERY,
        REQUEST: 'GetMap',
        LAYERS: layer.name,
        STYLES: layer.style,
        CRS: 'EPSG:3857',
        BBOX: getMercatorBounds(window)
          .map((metres) => metres.toFixed(2))
          .join(','),
        WIDTH: window.width,
        HEIGHT: window.height,
        FORMAT: 'image/png',
        TRANSPARENT: 'TRUE',
        TIME: time,
      },
      timeoutMs: 30 * SECOND_MS,
      maxBytes: 32 * MEBIBYTE,
      parseBody: (body) => decodeImage({ body, window }),
    });
  }

  return {
    async fetchTimes(layer) {
      const times = await provider.fetchDocument({
        url: config.ECCC_WMS_URL,
        query: { ...SERVICE_QUERY, REQUEST: 'GetCapabilities', LAYER: layer.name },
        timeoutMs: 10 * SECOND_MS,
        maxBytes: MEBIBYTE,
        parseBody: (body) => parseLayerTimes(body, layer.name),
      });
      // An observation dated in the future would stay the newest, and hide every real one.
      const pastTimes = times.filter(
        (time) => getAgeMs(time, clock.getTimeMs()) >= -MAX_CLOCK_SKEW_MS,
      );
      if (pastTimes.length === 0) {
        throw new FeedError(`Every time of layer="${layer.name}" is in the future`);
      }
      return pastTimes;
    },

    async fetchImages(request) {
      const results = [];
      for (const window of splitWindow(request.window, MAX_IMAGE_WIDTH_PX, MAX_IMAGE_HEIGHT_PX)) {
        results.push(await fetchImage({ ...request, window }));
      }
      return results;
    },
  };
}
