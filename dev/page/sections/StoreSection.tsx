import { useQuery } from '@tanstack/react-query';
import axios from 'axios';
import type { ReactNode } from 'react';

import {
  storeStateSchema,
  TEST_STORE_PATH,
  type StoreEvent,
  type StoreSettings,
  type TestPurchase,
} from '../../controls/storeControls';
import { MenuPicker, SegmentedPicker, type Option } from '../components/OptionPickers';
import { Row } from '../components/Row';
import { Section } from '../components/Section';
import { useControlMutation } from '../controlRequests';

const OUTCOME_OPTIONS: Option<StoreSettings['purchaseOutcome']>[] = [
  { label: 'Succeeds', value: 'purchased' },
  { label: 'Awaits approval', value: 'pending' },
  { label: 'Is cancelled', value: 'cancelled' },
  { label: 'Fails', value: 'failed' },
];

const AVAILABILITY_OPTIONS: Option<boolean>[] = [
  { label: 'Up', value: true },
  { label: 'Down', value: false },
];

const EVENT_OPTIONS: Option<StoreEvent | null>[] = [
  { label: 'Send an event…', value: null },
  { label: 'Renew', value: 'renew' },
  { label: 'Turn renewal off', value: 'cancel' },
  { label: 'Enter grace', value: 'grace' },
  { label: 'Lapse', value: 'lapse' },
  { label: 'Refund', value: 'refund' },
];

function describePurchase({ plan, status, expiresAtMs, willRenew }: TestPurchase): string {
  const expiryDate = new Date(expiresAtMs).toLocaleDateString('en-CA');
  return `${plan}, ${status}, ${willRenew ? 'renews' : 'ends'} ${expiryDate}`;
}

export function StoreSection({ apiUrl }: { apiUrl: string }): ReactNode {
  const storeUrl = apiUrl + TEST_STORE_PATH;
  const { data: state } = useQuery({
    queryKey: ['store', storeUrl],
    queryFn: async () => storeStateSchema.parse((await axios.get(storeUrl)).data),
  });
  const mutation = useControlMutation();
  const purchase = state?.purchases.at(-1);

  function setSettings(data: Partial<StoreSettings>): void {
    mutation.mutate({ method: 'PATCH', url: storeUrl, data });
  }

  function sendEvent(event: StoreEvent | null): void {
    if (event !== null) {
      mutation.mutate({ method: 'POST', url: `${storeUrl}/events/${event}` });
    }
  }

  return (
    <Section title="Store" mutation={mutation}>
      <Row
        label="Subscription"
        detail={purchase ? describePurchase(purchase) : 'Buy one in the app'}
      >
        {purchase?.status === 'pending' && (
          <button onClick={() => sendEvent('approve')}>Approve</button>
        )}
        {purchase && purchase.status !== 'pending' && (
          <MenuPicker
            label="Store event"
            options={EVENT_OPTIONS}
            value={null}
            onChange={sendEvent}
          />
        )}
      </Row>
      <Row label="Next purchase">
        <MenuPicker
          label="Next purchase"
          options={OUTCOME_OPTIONS}
          value={state?.purchaseOutcome}
          onChange={(purchaseOutcome) => setSettings({ purchaseOutcome })}
        />
      </Row>
      <Row label="Prices">
        <SegmentedPicker
          label="Prices"
          options={AVAILABILITY_OPTIONS}
          value={state?.arePricesAvailable}
          onChange={(arePricesAvailable) => setSettings({ arePricesAvailable })}
        />
      </Row>
      <Row label="Verification" detail="From the server to the store">
        <SegmentedPicker
          label="Verification"
          options={AVAILABILITY_OPTIONS}
          value={state?.isVerificationAvailable}
          onChange={(isVerificationAvailable) => setSettings({ isVerificationAvailable })}
        />
      </Row>
    </Section>
  );
}
