import { SECOND_MS } from '@nordet/core/time/durations';
import { useQuery } from '@tanstack/react-query';
import axios from 'axios';
import type { ReactNode } from 'react';

import { receivedMailSchema } from '../../controls/mailControls';
import { Row } from '../components/Row';
import { Section } from '../components/Section';

const VISIBLE_MESSAGE_COUNT = 4;

function openMessage(html: string): void {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' })));
}

export function InboxSection(): ReactNode {
  const { data: messages = [] } = useQuery({
    queryKey: ['inbox'],
    queryFn: async () => receivedMailSchema.array().parse((await axios.get('/inbox')).data),
    refetchInterval: SECOND_MS,
  });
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
