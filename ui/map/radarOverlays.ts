import { RADAR_MAX_ZOOM, RADAR_TILE_SIZE_PX, type RadarFrame } from '@nordet/core/radar/radarFrame';

import type { MapOverlay } from '../../services/map/mapRenderer';
import type { TileFailures } from '../../state/radar/useTileFailures';
import { ANCHOR_IDS } from './mapStyle';

const RADAR_OPACITY = 0.85;

/** A mounted source ignores a new URL, so each template and each retry has its own id. */
function getTileOverlayId(tileTemplate: string, retryCount: number): string {
  return `tiles-${retryCount}-${tileTemplate.replace(/\W+/g, '-')}`;
}

function buildTileOverlay(
  tileTemplate: string,
  retryCount: number,
  beforeId: string,
  opacity: number,
): MapOverlay {
  const id = getTileOverlayId(tileTemplate, retryCount);
  const paint = { 'raster-opacity': opacity, 'raster-fade-duration': 0 };
  return {
    id,
    source: {
      type: 'raster',
      tiles: [tileTemplate],
      tileSize: RADAR_TILE_SIZE_PX,
      maxzoom: RADAR_MAX_ZOOM,
    },
    layers: [{ beforeId, specification: { id, type: 'raster', source: id, paint } }],
  };
}

/** A hidden frame has opacity 0, so it loads and keeps its tiles. */
export function buildFrameOverlay(
  frame: RadarFrame,
  isVisible: boolean,
  retryCount = 0,
): MapOverlay {
  const opacity = isVisible ? RADAR_OPACITY : 0;
  return buildTileOverlay(frame.tileTemplate, retryCount, ANCHOR_IDS.radar, opacity);
}

export function buildCoverageOverlay(frame: RadarFrame, retryCount = 0): MapOverlay {
  return buildTileOverlay(frame.coverageTileTemplate, retryCount, ANCHOR_IDS.coverage, 1);
}

/** Reports the tile template of `frames` that `overlayId` currently draws, if there is one. */
export function reportOverlayFailure(
  overlayId: string,
  frames: RadarFrame[],
  { getRetryCount, reportFailure }: TileFailures,
): void {
  const failedTemplate = frames
    .flatMap((frame) => [frame.tileTemplate, frame.coverageTileTemplate])
    .find((template) => getTileOverlayId(template, getRetryCount(template)) === overlayId);
  if (failedTemplate !== undefined) {
    reportFailure(failedTemplate);
  }
}
