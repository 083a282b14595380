import { locateItem } from '@nordet/core/geo/bearing';
import type { WarningEntry, WildfireEntry } from '@nordet/core/history/historyEntries';
import { formatTime } from '@nordet/core/locale/timeFormat';
import { getWarningTitle, getWarningTone } from '@nordet/core/warnings/warningDisplay';
import type { ReactNode } from 'react';

import type { SelectablePlace } from '../../state/places/usePlaceSelection';
import { useTranslator } from '../../state/settings/preferences';
import { useTimeFormat } from '../../state/time/useNow';
import { joinDetails } from '../components/joinDetails';
import { ListRow } from '../components/ListRow';
import { formatFireSize, formatPosition } from '../hazards/hazardText';
import { openWarning } from '../warnings/openWarning';
import { formatShortWarningLevel } from '../warnings/warningText';
import { formatWarningPeriod } from './historyText';

interface EntryRowProps<Entry> {
  entry: Entry;
  place: SelectablePlace;
}

export function PastWarningRow({ entry, place }: EntryRowProps<WarningEntry>): ReactNode {
  const t = useTranslator();
  const timeFormat = useTimeFormat(place.timeZone);
  const warning = entry.item;
  return (
    <ListRow
      icon={warning.type === 'statement' ? 'information-circle' : 'warning'}
      iconTone={getWarningTone(warning)}
      title={getWarningTitle(warning, timeFormat.locale)}
      subtitle={joinDetails(
        formatShortWarningLevel(warning, t),
        formatWarningPeriod(entry, timeFormat),
      )}
      onPress={() => openWarning(warning.id, place.id)}
    />
  );
}

export function PastWildfireRow({
  entry: { item, changeKind, hectares, stage, time },
  place,
  onPress,
}: EntryRowProps<WildfireEntry> & { onPress(): void }): ReactNode {
  const t = useTranslator();
  const timeFormat = useTimeFormat(place.timeZone);
  const { locale } = timeFormat;

  function describeChange(): string {
    if (changeKind === 'reported') {
      return t('history.firstReported');
    }
    return changeKind === 'ended' ? t('history.fireEnded') : t(`hazards.wildfire.stages.${stage}`);
  }

  return (
    <ListRow
      icon="flame"
      title={t('history.wildfire', {
        position: formatPosition(locateItem(item, place.point), locale),
      })}
      subtitle={joinDetails(
        hectares !== null && formatFireSize(hectares, locale),
        describeChange(),
        formatTime(Date.parse(time), timeFormat),
      )}
      onPress={onPress}
    />
  );
}
