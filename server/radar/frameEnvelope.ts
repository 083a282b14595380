import type { FeedEnvelope } from '@nordet/core/feeds/envelope';
import { isReadingStale } from '@nordet/core/feeds/staleness';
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
  { clock, feeds }: FeatureContext,
  frames: StoredFrame[],
  baseUrl: string,
): FeedEnvelope<RadarFrame[]> {
  const { status, fetchedAt } = feeds.getFreshness('radar');
  const newestFrame = frames.at(-1);
  if (newestFrame === undefined) {
    return { status: 'unavailable', fetchedAt, data: null };
  }
  const isFresh =
    status === 'fresh' && !isReadingStale('radar', newestFrame.time, clock.getTimeMs());
  const data = frames.map((frame) => describeFrame(frame, baseUrl));
  return { status: isFresh ? 'fresh' : 'stale', fetchedAt, data };
}
