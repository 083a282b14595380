// Needs RabbitMQ on loopback with its default login. TEST_AMQP_PORT overrides port 5672.
import { randomUUID } from 'node:crypto';

import { DAY_MS, SECOND_MS } from '@nordet/core/time/durations';
import { connect } from 'amqplib';
import { pino } from 'pino';
import { afterAll, beforeEach, expect, it, onTestFinished, vi } from 'vitest';

import { formatCapPath } from '../../dev/provider/alerts/capXml';
import { formatAnnouncement } from '../../dev/server/fakeAnnouncementSource';
import { createAmqpSource, PREFETCH_COUNT } from '../../server/alertStream/amqpSource';
import type {
  AnnouncementHandler,
  AnnouncementSource,
} from '../../server/alertStream/announcementSource';
import { buildCapDocument } from '../builders/provider/capDocument';
import { createNotificationServer } from '../server/notifications/notificationServer';
import { startBrokerProxy } from './brokerProxy';

const BROKER_PORT = Number(process.env.TEST_AMQP_PORT ?? 5672);
const CAP_ROUTING_KEY = 'v02.post.20270713.WXO-DD.alerts.cap.20270713.LAND.20';
const HEADERS = { sum: 'd,0a1b' };

const publisher = await connect(`amqp://127.0.0.1:${BROKER_PORT}`);
const channel = await publisher.createConfirmChannel();
afterAll(() => publisher.close());

let queueName: string;
let proxy: Awaited<ReturnType<typeof startBrokerProxy>>;
let source: AnnouncementSource;
let logLines: string[];

function waitUntil(isMet: () => boolean) {
  return vi.waitUntil(isMet, { timeout: 30 * SECOND_MS });
}

async function publishBody(body: string, routingKey = CAP_ROUTING_KEY) {
  channel.publish('xpublic', routingKey, Buffer.from(body), { headers: HEADERS });
  await channel.waitForConfirms();
}

function openConsumer() {
  const handleAnnouncement = vi.fn<AnnouncementHandler>().mockResolvedValue();
  const subscription = source.openSubscription(handleAnnouncement);
  onTestFinished(subscription.closeSubscription);

  function listBodies() {
    return handleAnnouncement.mock.calls.map(([{ body }]) => body);
  }

  return { ...subscription, handleAnnouncement, listBodies };
}

async function connectConsumer() {
  const consumer = openConsumer();
  await waitUntil(consumer.isConnected);
  return consumer;
}

beforeEach(async () => {
  await channel.assertExchange('xpublic', 'topic');
  queueName = `q_anonymous.nordet.test.${randomUUID()}`;
  onTestFinished(async () => {
    await channel.deleteQueue(queueName);
  });
  proxy = await startBrokerProxy(BROKER_PORT);
  logLines = [];
  source = createAmqpSource(
    { ECCC_AMQP_URL: `amqp://127.0.0.1:${proxy.port}`, ECCC_AMQP_QUEUE: queueName },
    pino({}, { write: (line) => logLines.push(line) }),
  ) as AnnouncementSource;
});

it('receives CAP announcements and no other product', async () => {
  const { handleAnnouncement, listBodies } = await connectConsumer();

  await publishBody('city', 'v02.post.20270713.WXO-DD.citypage_weather.ON.20');
  await publishBody('alert');

  await waitUntil(() => listBodies().includes('alert'));
  expect(handleAnnouncement).toHaveBeenCalledExactlyOnceWith({ body: 'alert', headers: HEADERS });
});

it('declares a durable, shared queue that expires after a day', async () => {
  await connectConsumer();

  // The broker rejects a declaration whose options differ from those of the existing queue.
  const queue = await channel.assertQueue(queueName, { durable: true, expires: DAY_MS });

  expect(queue.consumerCount).toBe(1);
});

it('acknowledges each announcement, so that it receives more than its prefetch count', async () => {
  const { listBodies } = await connectConsumer();
  const bodies = Array.from({ length: PREFETCH_COUNT + 1 }, (_, index) => `alert ${index}`);

  await Promise.all(bodies.map((body) => publishBody(body)));

  await waitUntil(() => listBodies().length >= bodies.length);
  expect(listBodies()).toEqual(bodies);
});

it('receives an announcement again if its handler failed', async () => {
  const { handleAnnouncement, listBodies } = await connectConsumer();
  handleAnnouncement.mockRejectedValueOnce(new Error('Insert failed'));

  await publishBody('alert');

  await waitUntil(() => listBodies().length >= 2);
  expect(listBodies()).toEqual(['alert', 'alert']);
});

it('reports a dropped connection', async () => {
  const consumer = await connectConsumer();

  proxy.blockConnections();

  await waitUntil(() => proxy.getRefusedCount() > 0);
  expect(consumer.isConnected()).toBe(false);
});

it('increases the delay after each failed attempt', async () => {
  proxy.blockConnections();

  openConsumer();

  await waitUntil(() => logLines.length >= 2);
  const [firstDelayMs, secondDelayMs] = logLines.map((line) => JSON.parse(line).delayMs);
  expect(secondDelayMs).toBeGreaterThan(firstDelayMs);
});

it('declares the queue again after the broker deletes it', async () => {
  const { isConnected, listBodies } = await connectConsumer();

  await channel.deleteQueue(queueName);
  await waitUntil(() => logLines.join().includes('reconnecting') && isConnected());
  await publishBody('alert');

  await waitUntil(() => listBodies().length > 0);
  expect(listBodies()).toEqual(['alert']);
});

it('retries a declaration that the broker refuses', async () => {
  await channel.assertQueue(queueName, { expires: 2 * DAY_MS });
  const consumer = openConsumer();
  await waitUntil(() => logLines.join().includes('PRECONDITION_FAILED'));

  await channel.deleteQueue(queueName);

  await expect(waitUntil(consumer.isConnected)).resolves.toBe(true);
});

it('pushes a warning that was announced while the connection was down', async () => {
  const server = await createNotificationServer({ announcementSource: source });
  const path = formatCapPath('tornado');
  server.provider.setHandler(`/datamart/${path}`, (_request, response) =>
    response.send(buildCapDocument()),
  );
  await server.addHomePhone();
  server.context.alertStream.startConsumer();
  server.context.loops.startTimers();
  await waitUntil(server.context.alertStream.isConnected);

  proxy.blockConnections();
  await publishBody(formatAnnouncement(path));
  proxy.allowConnections();

  await waitUntil(() => server.listTitles().length > 0);
  expect(server.listTitles()).toEqual(['Tornado warning (red) · Home']);
});
