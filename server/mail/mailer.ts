import { SECOND_MS } from '@nordet/core/time/durations';
import { createTransport } from 'nodemailer';
import pTimeout from 'p-timeout';
import { z } from 'zod';

import type { FeatureContext } from '../feature';
import { HttpError } from '../http/httpError';

/** Less than the app's request timeout, so that the app learns why no mail was sent. */
const SEND_TIMEOUT_MS = 8 * SECOND_MS;

/** The loggable fields of a failure. Its message can quote the recipient's address. */
const failureSchema = z
  .object({ name: z.string(), code: z.string().optional(), responseCode: z.number().optional() })
  .catch({ name: 'UnknownError' });

export interface MailContent {
  subject: string;
  text: string;
  html: string;
}

/** Resolves once the SMTP server has accepted the message. Answers 503 otherwise. */
export async function sendMail(
  { config, logger }: FeatureContext,
  to: string,
  content: MailContent,
): Promise<void> {
  const transport = createTransport({
    url: config.SMTP_URL,
    connectionTimeout: SEND_TIMEOUT_MS,
    greetingTimeout: SEND_TIMEOUT_MS,
    socketTimeout: SEND_TIMEOUT_MS,
  });
  try {
    const delivery = transport.sendMail({ from: config.MAIL_FROM, to, ...content });
    await pTimeout(delivery, { milliseconds: SEND_TIMEOUT_MS });
  } catch (error) {
    logger.error({ reason: failureSchema.parse(error) }, 'Mail delivery failed');
    throw new HttpError(503, 'MAIL_UNAVAILABLE', 'The SMTP server did not accept the message');
  }
}
