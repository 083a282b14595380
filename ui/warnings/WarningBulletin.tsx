import { getLocalized } from '@nordet/core/locale/locale';
import { getPlaceCommunity } from '@nordet/core/places/placeCommunity';
import type { Warning } from '@nordet/core/warnings/warning';
import { selectBulletin } from '@nordet/core/warnings/warningDetail';
import { getAffectedAreas, getAreaNames } from '@nordet/core/warnings/warningDisplay';
import type { ReactNode } from 'react';

import type { SelectablePlace } from '../../state/places/usePlaceSelection';
import { useServices } from '../../state/runtime/runtimeContext';
import { useLocale, useTranslator } from '../../state/settings/preferences';
import { useTimeFormat } from '../../state/time/useNow';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Card, CardHeading } from '../components/Card';
import { Notice } from '../components/Notice';
import { WarningAreasCard } from './WarningAreasCard';
import { WarningSummaryCard } from './WarningSummaryCard';
import { buildShareContent } from './warningText';

function getAreaTimeZone({ polygon }: Warning): string | undefined {
  const [lon, lat] = polygon.coordinates[0]?.[0]?.[0] ?? [];
  return lat === undefined || lon === undefined
    ? undefined
    : getPlaceCommunity({ lat, lon }).timeZone;
}

function BulletinTextCard({
  warning,
  bulletin,
}: {
  warning: Warning;
  bulletin: Warning;
}): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const areas = getAffectedAreas(warning);
  const matchingAreas = areas.filter(({ textEn }) => textEn === bulletin.textEn);
  const matchingNames = getAreaNames(matchingAreas, locale);
  return (
    <Card>
      <CardHeading title={t('warnings.detail.source')} />
      <AppText selectable variant="label" weight="regular" color="textBody">
        {getLocalized(bulletin, 'text', locale)}
      </AppText>
      {matchingAreas.length < areas.length && matchingNames.length > 0 && (
        <AppText variant="caption">
          {t('warnings.detail.bulletinFor', { areas: matchingNames.join(', ') })}
        </AppText>
      )}
    </Card>
  );
}

interface WarningBulletinProps {
  warning: Warning;
  /** In order of preference, for an alert whose areas have different bulletins. */
  places: SelectablePlace[];
}

export function WarningBulletin({ warning, places }: WarningBulletinProps): ReactNode {
  const t = useTranslator();
  const { system } = useServices();
  const { bulletin, place, hasEndedOnlyAtPlace } = selectBulletin(warning, places);
  const timeFormat = useTimeFormat(place?.timeZone ?? getAreaTimeZone(warning));
  return (
    <>
      {warning.status === 'ended' && (
        <Card>
          <Notice
            icon="time-outline"
            title={t('warnings.detail.ended')}
            message={t('warnings.detail.endedMessage')}
          />
        </Card>
      )}
      {hasEndedOnlyAtPlace && (
        <Card>
          <Notice
            icon="time-outline"
            title={t('warnings.detail.endedHere', { place: place?.name })}
            message={t('warnings.detail.activeElsewhere')}
          />
        </Card>
      )}
      <WarningSummaryCard bulletin={bulletin} timeFormat={timeFormat} />
      <WarningAreasCard warning={warning} bulletin={bulletin} timeZone={timeFormat.timeZone} />
      <BulletinTextCard warning={warning} bulletin={bulletin} />
      <Button
        icon="share-outline"
        label={t('warnings.detail.share')}
        onPress={() => void system.shareText(buildShareContent(bulletin, t, timeFormat))}
      />
    </>
  );
}
