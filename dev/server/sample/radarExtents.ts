import type { Extent } from '../../../server/wms/extent';
import type { DevServer } from '../devServer';
import { deleteFeedData, invalidateRadarFrames } from './feedData';

/** Toronto to Québec. An hour of radar over it loads in seconds. */
export const OTTAWA_REGION_EXTENT: Extent = { west: -81.5, south: 43.1, east: -70.4, north: 47 };

/** Holds every large city, in less than half the pixels of the national extent. */
const SOUTHERN_CANADA_EXTENT: Extent = { west: -126.5, south: 41, east: -50.7, north: 54.1 };

/** Starts loading radar and lightning for southern Canada. The stored frames are served meanwhile. */
export async function widenRadarExtent(server: DevServer): Promise<void> {
  await server.restartServer({ radarExtent: SOUTHERN_CANADA_EXTENT, shouldPreload: true });
  const context = server.getContext();
  await deleteFeedData(context, 'lightning');
  await context.feeds.pollFeed('lightning');
  await invalidateRadarFrames(context);
  void context.feeds.pollFeed('radar');
}
