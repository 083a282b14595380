import { DAY_MS, SECOND_MS } from '@nordet/core/time/durations';
import { formatTimestamp, getAgeMs } from '@nordet/core/time/timestamp';
import type { Wildfire } from '@nordet/core/wildfires/wildfire';

import type { FeatureContext } from '../feature';
import { FeedError } from '../feeds/feedError';
import { WILDFIRE_PAGE_TASK, type WildfirePage, type WildfireSource } from './wildfireParser';

const PAGE_SIZE = 10_000;
const MAX_PAGE_COUNT = 30;
/** Agencies leave records open for years. */
export const MAX_UPDATE_AGE_MS = 365 * DAY_MS;

const WFS_QUERY = {
  service: 'WFS',
  version: '2.0.0',
  request: 'GetFeature',
  outputFormat: 'application/json',
  srsName: 'EPSG:4326',
  count: PAGE_SIZE,
};

/** Every active fire according to one source, under that source's ids. */
export interface WildfireListing extends Pick<WildfirePage, 'unreadableIds'> {
  source: WildfireSource;
  fires: Wildfire[];
}

function buildLayerQuery(source: WildfireSource, nowMs: number): Record<string, string> {
  if (source === 'ciffc') {
    return {
      typeNames: 'ciffc:ytd_fires',
      CQL_FILTER: "field_stage_of_control_status IN ('OC','BH','UC')",
      sortBy: 'field_system_fire_id',
    };
  }
  const now = formatTimestamp(nowMs);
  return {
    typeNames: 'public:cwfif_national_activefires',
    CQL_FILTER: `record_start<='${now}' AND record_end>'${now}'`,
    sortBy: 'id',
  };
}

async function fetchPages(
  { config, provider, workers }: FeatureContext,
  source: WildfireSource,
  nowMs: number,
): Promise<WildfirePage[]> {
  const pages: WildfirePage[] = [];
  let startIndex = 0;
  while (pages.length < MAX_PAGE_COUNT) {
    const page = await provider.fetchDocument({
      url: source === 'ciffc' ? config.CIFFC_WFS_URL : config.CWFIF_WFS_URL,
      query: { ...WFS_QUERY, ...buildLayerQuery(source, nowMs), startIndex },
      timeoutMs: 30 * SECOND_MS,
      maxBytes: 30_000_000,
      parseBody: (body) => workers.runTask(WILDFIRE_PAGE_TASK, { body, source, nowMs }),
    });
    pages.push(page);
    startIndex += page.featureCount;
    // A total that changes between pages shifts the rows, so some may have been skipped.
    const isTotalStable = page.numberMatched === pages[0].numberMatched;
    if (isTotalStable && startIndex === page.numberMatched) {
      return pages;
    }
    if (!isTotalStable || page.featureCount === 0 || startIndex > page.numberMatched) {
      break;
    }
  }
  throw new FeedError(
    `Received ${startIndex} features from ${source}, expected numberMatched=${pages[0].numberMatched}`,
  );
}

async function fetchListing(
  context: FeatureContext,
  source: WildfireSource,
): Promise<WildfireListing> {
  const nowMs = context.clock.getTimeMs();
  const pages = await fetchPages(context, source, nowMs);
  const unreadableIds = pages.flatMap((page) => page.unreadableIds);
  const unreadableCount = unreadableIds.length;
  if (unreadableCount > 0) {
    context.logger.warn({ source, unreadableCount }, 'Wildfire records are unreadable');
  }
  const oldestFirst = pages
    .flatMap((page) => page.fires)
    .filter(({ updatedAt }) => getAgeMs(updatedAt, nowMs) <= MAX_UPDATE_AGE_MS)
    .sort((left, right) => Date.parse(left.updatedAt) - Date.parse(right.updatedAt));
  const fires = [...new Map(oldestFirst.map((fire) => [fire.id, fire])).values()];
  return { source, fires, unreadableIds };
}

/** Fetches from CIFFC, or from NRCan if that fails. */
export async function fetchWildfires(context: FeatureContext): Promise<WildfireListing> {
  try {
    return await fetchListing(context, 'ciffc');
  } catch (error) {
    context.logger.warn({ reason: String(error) }, 'CIFFC fetch failed; falling back to NRCan');
    return fetchListing(context, 'nrcan');
  }
}
