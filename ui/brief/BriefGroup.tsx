import type { ReactNode } from 'react';

import { useBriefSettings, type BriefEdit } from '../../state/brief/useBriefSettings';
import { usePushStatus } from '../../state/notifications/usePushStatus';
import { useSavedPlaces } from '../../state/places/useSavedPlaces';
import { useTranslator } from '../../state/settings/preferences';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { TimeField } from '../components/TimeField';
import { useToast } from '../components/Toast';
import { Toggle } from '../components/Toggle';
import { BriefPreview } from './BriefPreview';

/** A Pro user's settings of the morning brief. */
export function BriefGroup(): ReactNode {
  const t = useTranslator();
  const showToast = useToast();
  const [{ enabled, time, onlyWhenNeeded }, changeSettings] = useBriefSettings();
  const hasPlaces = useSavedPlaces().places.length > 0;
  const isDenied = usePushStatus().status === 'denied';
  const isOn = enabled && !isDenied;

  function saveEdit(edit: BriefEdit): void {
    changeSettings(edit).catch(() => showToast({ message: t('account.errors.storage') }));
  }

  function getSubtitle(): string {
    if (isDenied) {
      return t('notifications.summary.denied');
    }
    return t(hasPlaces ? 'brief.description' : 'brief.noPlaces');
  }

  return (
    <ListGroup title={t('brief.groupTitle')}>
      <ListRow icon="sunny" title={t('brief.title')} subtitle={getSubtitle()}>
        <Toggle
          label={t('brief.title')}
          isOn={isOn}
          isDisabled={isDenied}
          onChange={(value) => saveEdit({ enabled: value })}
        />
      </ListRow>
      {isOn && (
        <ListRow title={t('brief.time')} subtitle={t('brief.timeHint')}>
          <TimeField
            label={t('brief.timeLabel')}
            time={time}
            onChange={(value) => saveEdit({ time: value })}
          />
        </ListRow>
      )}
      {isOn && (
        <ListRow title={t('brief.onlyWhenNeeded')} subtitle={t('brief.onlyWhenNeededHint')}>
          <Toggle
            label={t('brief.onlyWhenNeeded')}
            isOn={onlyWhenNeeded}
            onChange={(value) => saveEdit({ onlyWhenNeeded: value })}
          />
        </ListRow>
      )}
      {isOn && hasPlaces && <BriefPreview onlyWhenNeeded={onlyWhenNeeded} />}
    </ListGroup>
  );
}
