import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@nordet/core/time/durations';
import { beforeEach, expect, it } from 'vitest';

import { formatCapPath } from '../../../dev/provider/alerts/capXml';
import { claimDownload } from '../../../server/alertStream/downloadRepository';
import { MAX_DOCUMENT_BYTES } from '../../../server/alertStream/downloadStep';
import { buildCapDocument } from '../../builders/provider/capDocument';
import { TEST_NOW_MS } from '../../support/fakeClock';
import { startStubProvider } from '../../support/stubProvider';
import { createStreamServer, type StreamServer } from './streamServer';

const DOCUMENT = buildCapDocument();
const PATH = formatCapPath('tornado');

let server: StreamServer;

async function countWarnings() {
  return (await server.getWarnings()).data.length;
}

beforeEach(async () => {
  server = await createStreamServer();
  await server.pollAlerts([]);
});

it('downloads from the configured Datamart, whatever base URL is announced', async () => {
  const otherHost = await startStubProvider();

  await server.source.announcePath(PATH, otherHost.origin);
  await server.drainLoops();

  expect(server.provider.requests.at(-1)?.path).toBe(`/datamart/${PATH}`);
  expect(otherHost.requests).toEqual([]);
});

it('follows no redirect', async () => {
  const otherHost = await startStubProvider();

  await server.announceHandler((_request, response) => response.redirect(otherHost.origin));
  await server.drainLoops();

  expect(otherHost.requests).toEqual([]);
});

it('retries a document that is missing at first', async () => {
  await server.source.announcePath(PATH);
  await server.drainLoops();
  server.provider.setHandler(`/datamart/${PATH}`, (_request, response) => response.send(DOCUMENT));

  await server.advanceTime(SECOND_MS);

  expect(await countWarnings()).toBe(1);
});

it('stores a later document while an earlier one is missing', async () => {
  await server.source.announcePath(PATH);
  await server.drainLoops();

  await server.publishDocument(DOCUMENT);

  expect(await countWarnings()).toBe(1);
});

it('reports the stream stale an hour after a possible tsunami document failed', async () => {
  await server.source.announcePath(PATH);

  await server.advanceTime(HOUR_MS);
  await server.feeds.pollFeed('alertStream');

  expect(server.feeds.getFreshness('alertStream').status).not.toBe('fresh');
});

it.each([
  ['LAND', DAY_MS],
  ['CWTO', HOUR_MS],
])('abandons a download of office %s after %i ms', async (office, durationMs) => {
  await server.source.announcePath(PATH.replace('/LAND/', `/${office}/`));

  await server.advanceTime(durationMs);

  expect(await server.listRows('cap_downloads')).toEqual([]);
});

it('resumes the download of a process that died', async () => {
  await server.announceDocument(DOCUMENT);
  const leaseEndsAt = new Date(TEST_NOW_MS + MINUTE_MS);
  await claimDownload(server.database, { now: new Date(TEST_NOW_MS), leaseEndsAt });

  await server.advanceTime(MINUTE_MS);

  expect(await countWarnings()).toBe(1);
});

it('refuses a document over the size limit', async () => {
  await server.publishDocument(DOCUMENT.padEnd(MAX_DOCUMENT_BYTES + 1));

  expect(await countWarnings()).toBe(0);
});

it('acknowledges an announcement of another file without enqueueing it', async () => {
  await server.source.announcePath('citypage_weather/ON/file.xml');

  expect(await server.listRows('cap_downloads')).toEqual([]);
});
