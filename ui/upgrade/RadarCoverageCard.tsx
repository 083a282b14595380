import type { ReactNode } from 'react';

import { usePlacesWithoutRadar } from '../../state/radar/usePlacesWithoutRadar';
import { useTranslator } from '../../state/settings/preferences';
import { Notice } from '../components/Notice';
import { OutlinedCard } from './OutlinedCard';

/** Renders nothing unless one of the user's places has no radar. */
export function RadarCoverageCard(): ReactNode {
  const t = useTranslator();
  const names = new Set(usePlacesWithoutRadar().map(({ name }) => name));
  if (names.size === 0) {
    return null;
  }
  return (
    <OutlinedCard>
      <Notice
        icon="radio"
        tone="stale"
        title={t('upgrade.noRadar.title', { names: [...names].join(', ') })}
        message={t('upgrade.noRadar.message')}
      />
    </OutlinedCard>
  );
}
