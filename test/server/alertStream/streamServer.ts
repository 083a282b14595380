import { randomUUID } from 'node:crypto';

import type { RequestHandler } from 'express';

import { formatCapPath } from '../../../dev/provider/alerts/capXml';
import { createFakeAnnouncementSource } from '../../../dev/server/fakeAnnouncementSource';
import { createNotificationServer } from '../notifications/notificationServer';

/** Starts a server with a connected stream. The collection is empty and has not been polled. */
export async function createStreamServer() {
  const broker = { isConnected: true };
  const source = createFakeAnnouncementSource(() => broker.isConnected);
  const server = await createNotificationServer({ announcementSource: source });
  server.context.alertStream.startConsumer();
  server.provider.setCollection('weather-alerts', []);

  /** Announces a new path that `handleRequest` serves. */
  async function announceHandler(handleRequest: RequestHandler) {
    const path = formatCapPath(randomUUID());
    server.provider.setHandler(`/datamart/${path}`, handleRequest);
    await source.announcePath(path);
  }

  async function announceDocument(xml: string) {
    await announceHandler((_request, response) => response.send(xml));
  }

  return {
    ...server,
    broker,
    source,
    announceHandler,
    announceDocument,

    /** Announces `xml`, downloads it, then sends every push that is due. */
    async publishDocument(xml: string) {
      await announceDocument(xml);
      await server.drainLoops();
    },

    /** Moves the clock, does the work that is due, and checks both channels. */
    async advanceTime(durationMs: number) {
      await server.advanceTime(durationMs);
      await server.feeds.pollFeed('alertStream');
    },
  };
}

export type StreamServer = Awaited<ReturnType<typeof createStreamServer>>;
