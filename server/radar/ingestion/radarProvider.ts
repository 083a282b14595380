import type { Timestamp } from '@nordet/core/time/timestamp';

import type { FeatureContext } from '../../feature';
import { createWmsClient } from '../../wms/wmsClient';
import { getRadarGrid } from '../raster/raster';
import type { FramePlan } from './framePlan';
import {
  DECODE_LAYER_IMAGE_TASK,
  RADAR_LAYERS,
  type LayerImage,
  type RadarLayerKey,
} from './layerImage';

export interface FrameImages {
  rateImages: LayerImage[];
  /** Null if the layer is unavailable. */
  typeImages: LayerImage[] | null;
  coverageImages: LayerImage[] | null;
}

/** Both methods throw only if the rate layer fails: echoes are shown without type or coverage. */
export interface RadarProvider {
  fetchAdvertisedTimes(): Promise<Record<RadarLayerKey, Timestamp[]>>;
  fetchFrameImages(plan: FramePlan): Promise<FrameImages>;
}

export function createRadarProvider(context: FeatureContext): RadarProvider {
  const { logger, workers, radarExtent } = context;
  const wms = createWmsClient(context);

  function fetchImages(layerKey: RadarLayerKey, time: Timestamp): Promise<LayerImage[]> {
    return wms.fetchImages({
      layer: RADAR_LAYERS[layerKey],
      time,
      window: getRadarGrid(radarExtent),
      decodeImage: (image) => workers.runTask(DECODE_LAYER_IMAGE_TASK, { layerKey, image }),
    });
  }

  async function fetchOptionalImages(
    layerKey: RadarLayerKey,
    time: Timestamp | null,
  ): Promise<LayerImage[] | null> {
    try {
      return time === null ? null : await fetchImages(layerKey, time);
    } catch (error) {
      logger.warn({ layerKey, stepTime: time, reason: String(error) }, 'Radar layer failed');
      return null;
    }
  }

  async function fetchOptionalTimes(layerKey: RadarLayerKey): Promise<Timestamp[]> {
    try {
      return await wms.fetchTimes(RADAR_LAYERS[layerKey]);
    } catch (error) {
      logger.warn({ layerKey, reason: String(error) }, 'Radar capabilities failed');
      return [];
    }
  }

  return {
    async fetchAdvertisedTimes() {
      const rate = await wms.fetchTimes(RADAR_LAYERS.rate);
      const [type, coverage] = await Promise.all([
        fetchOptionalTimes('type'),
        fetchOptionalTimes('coverage'),
      ]);
      return { rate, type, coverage };
    },
    async fetchFrameImages({ time, typeTime, coverageTime }) {
      return {
        rateImages: await fetchImages('rate', time),
        typeImages: await fetchOptionalImages('type', typeTime),
        coverageImages: await fetchOptionalImages('coverage', coverageTime),
      };
    },
  };
}
