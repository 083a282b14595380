import { SECOND_MS } from '@nordet/core/time/durations';
import { useQuery } from '@tanstack/react-query';
import axios from 'axios';
import type { ReactNode } from 'react';
import type { z } from 'zod';

import { SENT_PUSHES_PATH, sentPushSchema, syncedPlaceSchema } from '../../controls/pushControls';
import type { AlertKind, AlertRequest } from '../../controls/weatherControls';
import { Row } from '../components/Row';
import { Section } from '../components/Section';
import { useControlMutation } from '../controlRequests';

const VISIBLE_PUSH_COUNT = 5;

const ALERT_BUTTONS: { label: string; kind: AlertKind }[] = [
  { label: 'Tornado', kind: 'tornado-warning' },
  { label: 'Fog', kind: 'fog-advisory' },
];

function usePolledList<Item>(url: string, itemSchema: z.ZodType<Item>): Item[] {
  const { data = [] } = useQuery({
    queryKey: [url],
    queryFn: async () => itemSchema.array().parse((await axios.get(url)).data),
    refetchInterval: SECOND_MS,
  });
  return data;
}

export function PushesSection({ apiUrl, isLive }: { apiUrl: string; isLive: boolean }): ReactNode {
  const places = usePolledList('/synced-places', syncedPlaceSchema);
  const pushes = usePolledList(`${apiUrl}${SENT_PUSHES_PATH}`, sentPushSchema);
  const mutation = useControlMutation();

  function issueAlert(data: AlertRequest): void {
    mutation.mutate({ method: 'POST', url: '/sample/alerts', data });
  }

  return (
    <Section title="Pushes" mutation={mutation}>
      {!isLive &&
        places.map(({ id, name, lat, lon }) => (
          <Row key={id} label={name} detail="Issue an alert here">
            {ALERT_BUTTONS.map(({ label, kind }) => (
              <button key={kind} onClick={() => issueAlert({ kind, position: { lat, lon } })}>
                {label}
              </button>
            ))}
          </Row>
        ))}
      <Row label="Morning brief" detail="For Pro accounts">
        <button onClick={() => mutation.mutate({ method: 'POST', url: '/due-briefs' })}>
          Send now
        </button>
      </Row>
      {pushes.length === 0 && (
        <Row label="No pushes yet" detail="Save a place, sign in and turn on notifications." />
      )}
      {pushes
        .slice(-VISIBLE_PUSH_COUNT)
        .reverse()
        .map(({ id, token, payload }) => (
          <Row key={id} label={payload.title} detail={`Sent to ${token} on “${payload.channel}”`} />
        ))}
    </Section>
  );
}
