import type { ReactNode } from 'react';

import { SENT_PUSHES_PATH, sentPushSchema, syncedPlaceSchema } from '../../controls/pushControls';
import type { AlertKind, AlertRequest } from '../../controls/weatherControls';
import { Row } from '../components/Row';
import { Section } from '../components/Section';
import { useControlMutation, usePolledList } from '../controlRequests';

const VISIBLE_PUSH_COUNT = 5;

const ALERT_BUTTONS: { label: string; kind: AlertKind }[] = [
  { label: 'Tornado', kind: 'tornado-warning' },
  { label: 'Fog', kind: 'fog-advisory' },
];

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
