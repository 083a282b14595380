import type { WatchConfig } from '@nordet/core/watch/watchConfig';
import { watchSummarySchema, type WatchReading } from '@nordet/core/watch/watchSummary';
import { useQuery } from '@tanstack/react-query';
import axios from 'axios';
import type { ReactNode } from 'react';

import { Row } from '../components/Row';
import { Section } from '../components/Section';
import { useDeviceState } from '../previewDevice';

type WatchPlace = WatchConfig['places'][number];

async function fetchReadings(
  config: WatchConfig,
  { lat, lon }: WatchPlace,
): Promise<WatchReading[]> {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const params = { lat, lon, locale: config.locale, timeZone };
  const response = await axios.get(`${config.apiUrl}/watch/summary`, { params });
  return Object.values(watchSummarySchema.parse(response.data));
}

function PlaceRow({ config, place }: { config: WatchConfig; place: WatchPlace }): ReactNode {
  const { data: readings, error } = useQuery({
    queryKey: ['watch', config, place],
    queryFn: () => fetchReadings(config, place),
  });
  const rowText = readings?.map(({ current }) => current.rowText).join(' · ');
  const hasStaleReading = readings?.some(({ current }) => current.style === 'stale');
  return (
    <Row label={place.name} detail={error?.message ?? rowText}>
      {hasStaleReading && <span className="badge stale">stale</span>}
    </Row>
  );
}

/** Lists what the app sent to the watch, and the text that the server gives for each place. */
export function WatchSection(): ReactNode {
  const { watchConfig: config } = useDeviceState();
  return (
    <Section title="Watch">
      <Row
        label="Config"
        detail={config?.proExpiresAt ? `Pro until ${config.proExpiresAt}` : 'No Pro expiry'}
      >
        <span className="badge accent">{config?.locale ?? 'not sent'}</span>
      </Row>
      {config?.places.map((place) => (
        <PlaceRow key={place.id} config={config} place={place} />
      ))}
    </Section>
  );
}
