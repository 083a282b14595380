import { DAY_MS, MINUTE_MS, SECOND_MS } from '@nordet/core/time/durations';
import { connect, type ChannelModel, type ConsumeMessage } from 'amqplib';
import type { Logger } from 'pino';

import type { Config } from '../config';
import type {
  AnnouncementHandler,
  AnnouncementSource,
  AnnouncementSubscription,
} from './announcementSource';

const EXCHANGE_NAME = 'xpublic';
const BINDING_KEY = 'v02.post.*.WXO-DD.alerts.cap.#';
const HEARTBEAT_SECONDS = 30;
export const PREFETCH_COUNT = 10;
/** The broker can refuse new queues, so this one must outlive its connections. */
const QUEUE_OPTIONS = { durable: true, autoDelete: false, exclusive: false, expires: DAY_MS };

interface AmqpOptions {
  url: string;
  queueName: string;
  logger: Logger;
}

function openAmqpSubscription(
  { url, queueName, logger }: AmqpOptions,
  handleAnnouncement: AnnouncementHandler,
): AnnouncementSubscription {
  let isConnected = false;

  function logFailure(error: unknown): void {
    logger.warn({ reason: String(error) }, 'Alert stream failed');
  }

  async function startConsumer(connection: ChannelModel): Promise<void> {
    const channel = await connection.createChannel();

    /** Recovery follows only a closed connection. The broker requeues unacknowledged messages. */
    function restartConnection(error: unknown): void {
      logFailure(error);
      connection.close().catch(logFailure);
    }

    async function handleMessage(message: ConsumeMessage | null): Promise<void> {
      if (message === null) {
        throw new Error('The broker cancelled the consumer');
      }
      const { content, properties } = message;
      await handleAnnouncement({ body: content.toString(), headers: properties.headers ?? {} });
      channel.ack(message);
    }

    channel.on('error', restartConnection);
    await channel.assertQueue(queueName, QUEUE_OPTIONS);
    await channel.bindQueue(queueName, EXCHANGE_NAME, BINDING_KEY);
    await channel.prefetch(PREFETCH_COUNT);
    await channel.consume(queueName, (message) => handleMessage(message).catch(restartConnection));
  }

  const recovery = {
    initialDelay: SECOND_MS,
    maxDelay: MINUTE_MS,
    waitForConnect: false,
    setup: startConsumer,
  };
  const clientStartup = connect(url, { timeout: 10 * SECOND_MS, recovery }).then((client) =>
    client
      .on('error', logFailure)
      .on('connect', () => {
        isConnected = true;
        logger.info('Alert stream connected');
      })
      .on('reconnect-scheduled', ({ delay, error }) => {
        isConnected = false;
        logger.warn({ delayMs: delay, reason: String(error) }, 'Alert stream reconnecting');
      }),
  );

  return {
    isConnected: () => isConnected,
    async closeSubscription() {
      isConnected = false;
      await (await clientStartup).close();
    },
  };
}

/** Returns undefined unless `ECCC_AMQP_QUEUE` is set. */
export function createAmqpSource(
  config: Pick<Config, 'ECCC_AMQP_URL' | 'ECCC_AMQP_QUEUE'>,
  logger: Logger,
): AnnouncementSource | undefined {
  const queueName = config.ECCC_AMQP_QUEUE;
  if (queueName === undefined) {
    return undefined;
  }
  const url = new URL(config.ECCC_AMQP_URL);
  url.searchParams.set('heartbeat', String(HEARTBEAT_SECONDS));
  return {
    openSubscription: (handleAnnouncement) =>
      openAmqpSubscription({ url: url.href, queueName, logger }, handleAnnouncement),
  };
}
