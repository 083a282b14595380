import { healthSchema, type FeedHealth, type Health } from '@nordet/core/feeds/health';
import { HOUR_MS, MINUTE_MS } from '@nordet/core/time/durations';
import { useQuery } from '@tanstack/react-query';
import axios from 'axios';
import type { ReactNode } from 'react';

import {
  HEALTHY_CONDITION,
  type FeedCondition,
  type ProviderFeedName,
} from '../../controls/weatherControls';
import { MenuPicker, type Option } from '../components/OptionPickers';
import { Row } from '../components/Row';
import { Section } from '../components/Section';
import { useControlMutation, useSampleStatus } from '../controlRequests';

const FEEDS: { name: ProviderFeedName; label: string }[] = [
  { name: 'warnings', label: 'Warnings' },
  { name: 'alertStream', label: 'Alert stream' },
  { name: 'weather', label: 'Forecasts' },
  { name: 'aqhi', label: 'Air quality' },
  { name: 'radar', label: 'Radar' },
  { name: 'lightning', label: 'Lightning' },
  { name: 'wildfires', label: 'Wildfires' },
];

const CONDITION_OPTIONS: Option<FeedCondition>[] = [
  { label: 'Healthy', value: HEALTHY_CONDITION },
  { label: 'Down from now', value: { mode: 'failing', ageMs: 0 } },
  { label: 'Down for 30 minutes', value: { mode: 'aged', ageMs: 30 * MINUTE_MS } },
  { label: 'Down for 2 hours', value: { mode: 'aged', ageMs: 2 * HOUR_MS } },
  { label: 'Down for 8 hours', value: { mode: 'aged', ageMs: 8 * HOUR_MS } },
  { label: 'Data 30 minutes late', value: { mode: 'delayed', ageMs: 30 * MINUTE_MS } },
  { label: 'Data 2 hours late', value: { mode: 'delayed', ageMs: 2 * HOUR_MS } },
  { label: 'Data 8 hours late', value: { mode: 'delayed', ageMs: 8 * HOUR_MS } },
  { label: 'Never fetched', value: { mode: 'unavailable', ageMs: 0 } },
];

const STREAM_OPTIONS = CONDITION_OPTIONS.filter(({ value }) => value.mode !== 'delayed');

const STATUS_TONES: Record<FeedHealth['status'], string> = {
  fresh: 'accent',
  stale: 'stale',
  unavailable: 'danger',
  'not-covered': 'stale',
};

async function fetchHealth(apiUrl: string): Promise<Health> {
  // A degraded server answers 503 with the same body.
  const response = await axios.get(`${apiUrl}/health`, { validateStatus: null });
  return healthSchema.parse(response.data);
}

export function FeedsSection({ apiUrl }: { apiUrl: string }): ReactNode {
  const sampleStatus = useSampleStatus();
  const { data: health } = useQuery({
    queryKey: ['health', apiUrl],
    queryFn: () => fetchHealth(apiUrl),
  });
  const mutation = useControlMutation();
  return (
    <Section title="Feeds" mutation={mutation}>
      {FEEDS.map(({ name, label }) => {
        const status = health?.feeds[name]?.status;
        return (
          <Row key={name} label={label}>
            {status && <span className={`badge ${STATUS_TONES[status]}`}>{status}</span>}
            <MenuPicker
              label={label}
              options={name === 'alertStream' ? STREAM_OPTIONS : CONDITION_OPTIONS}
              value={sampleStatus?.feedConditions[name] ?? HEALTHY_CONDITION}
              onChange={(data) =>
                mutation.mutate({ method: 'PUT', url: `/sample/feeds/${name}`, data })
              }
            />
          </Row>
        );
      })}
    </Section>
  );
}
