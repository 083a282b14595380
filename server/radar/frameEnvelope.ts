import type { FeedEnvelope } from '@nordet/core/feeds/envelope';
import type { RadarFrame } from '@nordet/core/radar/radarFrame';

import type { FeatureContext } from '../feature';
import type { StoredFrame } from './frameRepository';
import { formatTileTemplate } from './tiles/tileRoute';

function describeFrame({ time, rasterId, coverageId }: StoredFrame, baseUrl: string): RadarFrame {
  return {
    time,
    kind: 'observed',
    tileTemplate: formatTileTemplate(`${baseUrl}/tiles`, rasterId),
    coverageTileTemplate: formatTileTemplate(`${baseUrl}/coverage`, coverageId),
  };
}

/** `baseUrl` is the public URL under which the routes `/tiles` and `/coverage` serve `frames`. */
export function createFramesEnvelope(
  { feeds }: FeatureContext,
  frames: StoredFrame[],
  baseUrl: string,
): FeedEnvelope<RadarFrame[]> {
  const { status, fetchedAt } = feeds.getFreshness('radar');
  if (frames.length === 0) {
    return { status: 'unavailable', fetchedAt, data: null };
  }
  const data = frames.map((frame) => describeFrame(frame, baseUrl));
  return { status: status === 'fresh' ? 'fresh' : 'stale', fetchedAt, data };
}
