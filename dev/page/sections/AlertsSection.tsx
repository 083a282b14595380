import { useState, type ReactNode } from 'react';

import { alertKindSchema, type AlertKind } from '../../controls/weatherControls';
import { MenuPicker } from '../components/OptionPickers';
import { Row } from '../components/Row';
import { Section } from '../components/Section';
import { useControlMutation, useSampleStatus } from '../controlRequests';
import { useDeviceState } from '../previewDevice';

function formatKind(kind: AlertKind): string {
  return kind.charAt(0).toUpperCase() + kind.slice(1).replaceAll('-', ' ');
}

const KIND_OPTIONS = alertKindSchema.options.map((value) => ({ label: formatKind(value), value }));

export function AlertsSection(): ReactNode {
  const status = useSampleStatus();
  const { position } = useDeviceState();
  const [newKind, setNewKind] = useState<AlertKind>('tornado-warning');
  const mutation = useControlMutation();

  function issueAlert(): void {
    mutation.mutate({ method: 'POST', url: '/sample/alerts', data: { kind: newKind, position } });
  }

  return (
    <Section title="Alerts" mutation={mutation}>
      <Row
        label="New alert"
        detail={newKind === 'tsunami-warning' ? 'On the stream only' : 'Around the phone'}
      >
        <MenuPicker
          label="New alert"
          options={KIND_OPTIONS}
          value={newKind}
          onChange={setNewKind}
        />
        <button disabled={position === null} onClick={issueAlert}>
          Issue
        </button>
      </Row>
      {status?.activeAlerts.map(({ id, kind, color, areaNames }) => (
        <Row
          key={id}
          detail={areaNames.join(', ')}
          label={
            <>
              <span
                className="alert-dot"
                style={{ background: `var(--alert-${color ?? 'statement'})` }}
              />
              {formatKind(kind)}
            </>
          }
        >
          <button
            onClick={() => mutation.mutate({ method: 'DELETE', url: `/sample/alerts/${id}` })}
          >
            End
          </button>
        </Row>
      ))}
    </Section>
  );
}
