import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@nordet/core/time/durations';

import { runInTransaction } from '../database/transaction';
import type { FeatureContext } from '../feature';
import { FeedError } from '../feeds/feedError';
import { incrementFeedRevision } from '../feeds/feedStateRepository';
import { mergeStreamBulletin } from '../warnings/channelMerge';
import { upsertUnlistedAlert } from '../warnings/unlistedAlertRepository';
import { parseCapBulletins, type CapBulletin } from './capBulletins';
import {
  claimDownload,
  deleteDownload,
  rescheduleDownload,
  type Download,
} from './downloadRepository';

export const MAX_DOCUMENT_BYTES = 5_000_000;
const DOWNLOAD_TIMEOUT_MS = 10 * SECOND_MS;
/** After this time another process takes over the download of one that has died. */
const LEASE_MS = 2 * DOWNLOAD_TIMEOUT_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;
const MAX_CLOCK_SKEW_MS = HOUR_MS;

function fetchBulletins(
  { config, provider }: FeatureContext,
  path: string,
): Promise<CapBulletin[]> {
  return provider.fetchDocument({
    url: `${config.ECCC_DATAMART_URL}/${path}`,
    query: {},
    timeoutMs: DOWNLOAD_TIMEOUT_MS,
    maxBytes: MAX_DOCUMENT_BYTES,
    maxRedirects: 0,
    retryCount: 0,
    parseBody: (body) => parseCapBulletins(body.toString()),
  });
}

async function storeBulletins(
  { clock, database, feeds }: FeatureContext,
  { path, announcedAt }: Download,
  bulletins: CapBulletin[],
): Promise<void> {
  const now = new Date(clock.getTimeMs());
  // Such a bulletin would stay the newest, and hide every later one of its alert in both channels.
  const futureBulletin = bulletins.find(
    ({ issuedAt }) => Date.parse(issuedAt) > now.getTime() + MAX_CLOCK_SKEW_MS,
  );
  if (futureBulletin !== undefined) {
    throw new FeedError(`CAP document has sent=${futureBulletin.issuedAt}, which is in the future`);
  }
  await runInTransaction(database, async (client) => {
    for (const { records, isExpectedInCollection, ...bulletin } of bulletins) {
      if (records !== null) {
        await mergeStreamBulletin(client, { ...bulletin, records }, now);
        await incrementFeedRevision(client, 'alertStream');
      }
      if (isExpectedInCollection) {
        await upsertUnlistedAlert(client, { ...bulletin, announcedAt });
      }
    }
    await deleteDownload(client, path);
  });
  // The app fetches warnings when the push arrives, so do not wait for the next tick.
  await feeds.pollFeed('alertStream');
}

/** A document under LAND can be a tsunami alert, so it stays pending while it could be in effect. */
function getRetryPeriodMs(path: string): number {
  return path.includes('/LAND/') ? DAY_MS : HOUR_MS;
}

async function handleFailure(
  { clock, database, logger }: FeatureContext,
  { path, announcedAt, attemptCount }: Download,
  error: unknown,
): Promise<void> {
  const nowMs = clock.getTimeMs();
  const logFields = { path, attemptCount, reason: String(error) };
  if (nowMs - announcedAt.getTime() >= getRetryPeriodMs(path)) {
    logger.error(logFields, 'CAP download abandoned');
    await deleteDownload(database, path);
  } else {
    logger.warn(logFields, 'CAP download failed');
    const delayMs = Math.min(SECOND_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS);
    await rescheduleDownload(database, path, new Date(nowMs + delayMs));
  }
}

/** Makes one attempt at one due download. Returns false if none was due. */
export async function runDownloadStep(context: FeatureContext): Promise<boolean> {
  const nowMs = context.clock.getTimeMs();
  const download = await claimDownload(context.database, {
    now: new Date(nowMs),
    leaseEndsAt: new Date(nowMs + LEASE_MS),
  });
  if (download === null) {
    return false;
  }
  try {
    await storeBulletins(context, download, await fetchBulletins(context, download.path));
  } catch (error) {
    await handleFailure(context, download, error);
  }
  return true;
}
