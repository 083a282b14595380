import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { z } from 'zod';

import type { ReceivedMail } from '../controls/mailControls';
import { LOOPBACK_HOST } from './loopback';

const MAX_MESSAGE_COUNT = 50;

/** "refusing" answers each connection with an error, and "hanging" never greets it. */
type InboxMode = 'healthy' | 'refusing' | 'hanging';

export interface MailInbox {
  /** The settings that sign-in needs, with this inbox as the SMTP server. */
  environment: Record<'SMTP_URL' | 'MAIL_FROM' | 'AUTH_SECRET', string>;
  /** Newest first. */
  listMessages(): ReceivedMail[];
  clearMessages(): void;
  setMode(mode: InboxMode): void;
  closeInbox(): Promise<void>;
}

async function parseMail(stream: NodeJS.ReadableStream): Promise<ReceivedMail> {
  const {
    to = [],
    subject = '',
    text = '',
    html = '',
  } = await PostalMime.parse(await buffer(stream));
  const code = text.match(/\b\d{6}\b/)?.[0] ?? null;
  return { to: to.map(({ address }) => address).join(', '), subject, text, html, code };
}

/** Starts an SMTP server on a free loopback port. It keeps messages in memory and relays none. */
export async function startMailInbox(): Promise<MailInbox> {
  let messages: ReceivedMail[] = [];
  let mode: InboxMode = 'healthy';
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect(_session, respond) {
      if (mode !== 'hanging') {
        respond(mode === 'refusing' ? new Error('The inbox is refusing mail') : null);
      }
    },
    onData(stream, _session, respond) {
      parseMail(stream).then((mail) => {
        messages = [mail, ...messages].slice(0, MAX_MESSAGE_COUNT);
        respond();
      }, respond);
    },
  });
  smtpServer.on('error', (error) => console.warn(`SMTP connection failed (${error})`));
  const listener = smtpServer.listen(0, LOOPBACK_HOST);
  await once(listener, 'listening');
  const { port } = z.object({ port: z.number() }).parse(listener.address());

  return {
    environment: {
      SMTP_URL: `smtp://${LOOPBACK_HOST}:${port}`,
      MAIL_FROM: 'Nordet <hello@nordet.example>',
      AUTH_SECRET: 'development-secret-that-protects-nothing',
    },
    listMessages: () => messages,
    clearMessages() {
      messages = [];
    },
    setMode(newMode) {
      mode = newMode;
    },
    closeInbox: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
