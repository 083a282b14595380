import type { ReactNode } from 'react';

import { receivedMailSchema } from '../../controls/mailControls';
import { Row } from '../components/Row';
import { Section } from '../components/Section';
import { usePolledList } from '../controlRequests';

const VISIBLE_MESSAGE_COUNT = 4;

function openMessage(html: string): void {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' })));
}

export function InboxSection(): ReactNode {
  const messages = usePolledList('/inbox', receivedMailSchema);
  return (
    <Section title="Inbox">
      {messages.length === 0 && (
        <Row label="No mail yet" detail="Sign in with any address, and its code appears here." />
      )}
      {messages.slice(0, VISIBLE_MESSAGE_COUNT).map(({ to, subject, html, code }, index) => (
        <Row key={index} label={subject} detail={to}>
          {code !== null && (
            <button onClick={() => navigator.clipboard.writeText(code)}>Copy</button>
          )}
          <button onClick={() => openMessage(html)}>Open</button>
        </Row>
      ))}
    </Section>
  );
}
