import { useState, type ReactNode } from 'react';

import { useCurrentLocation } from '../../state/location/useCurrentLocation';
import { useTranslator } from '../../state/settings/preferences';
import { Card } from '../components/Card';
import { Sheet } from '../components/Sheet';
import { LocationPrompt } from '../location/LocationPrompt';
import { MapChip } from './MapChip';

function PromptChip({ label }: { label: string }): ReactNode {
  const t = useTranslator();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <MapChip icon="navigate-outline" label={label} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet title={t('common.currentLocation')} onClose={() => setIsSheetOpen(false)}>
          <Card>
            <LocationPrompt hasSearch={false} />
          </Card>
        </Sheet>
      )}
    </>
  );
}

/** Says that there is no current location, so that a saved place is not mistaken for it. */
export function LocationChip(): ReactNode {
  const t = useTranslator();
  const { status } = useCurrentLocation();
  if (status === 'ready' || status === 'loading') {
    return null;
  }
  const label = t(
    status === 'undetermined' ? 'today.useLocation' : `forecast.location.${status}.title`,
  );
  return <PromptChip label={label} />;
}
