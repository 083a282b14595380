import { provinceSchema } from '@nordet/core/communities/community';
import { isReadingStale } from '@nordet/core/feeds/staleness';
import { locateItem } from '@nordet/core/geo/bearing';
import type { Coordinates } from '@nordet/core/geo/coordinates';
import { capitalizeFirst } from '@nordet/core/locale/textFormat';
import { formatTimePhrase } from '@nordet/core/locale/timeFormat';
import type { Wildfire } from '@nordet/core/wildfires/wildfire';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Translator } from '../../locales/translator';
import { useTranslator } from '../../state/settings/preferences';
import { useTimeFormat } from '../../state/time/useNow';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { BadgeRow } from '../components/BadgeRow';
import { OfficialBadge, StaleBadge } from '../components/Badges';
import { Card } from '../components/Card';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { Notice } from '../components/Notice';
import { Sheet } from '../components/Sheet';
import { MapIcon } from '../map/MapIcon';
import { FactRow } from './FactRow';
import { formatFireSize, formatPosition } from './hazardText';

interface WildfireSheetProps {
  wildfire: Wildfire;
  /** Where the distance is measured from. Null leaves it out. */
  point: Coordinates | null;
  timeZone?: string;
  onClose(): void;
  /** Shown above the report. */
  children?: ReactNode;
}

function getAgencyName({ agencyCode }: Wildfire, t: Translator): string | null {
  if (agencyCode === 'PC') {
    return t('hazards.wildfire.parksCanada');
  }
  const { data: province } = provinceSchema.safeParse(agencyCode);
  return province ? t(`common.provinces.${province}`) : null;
}

export function WildfireSheet({
  wildfire,
  point,
  timeZone,
  onClose,
  children,
}: WildfireSheetProps): ReactNode {
  const t = useTranslator();
  const timeFormat = useTimeFormat(timeZone);
  const { locale, nowMs } = timeFormat;
  const { stage, hectares, source, updatedAt } = wildfire;
  const agencyName = getAgencyName(wildfire, t);
  const time = formatTimePhrase(Date.parse(updatedAt), timeFormat);
  return (
    <Sheet title={t('hazards.wildfire.title')} onClose={onClose}>
      {children}
      <Card>
        <View style={styles.stage}>
          <MapIcon name={`fire-${stage}`} size={36} />
          <View style={styles.stageText}>
            <AppText variant="headline">{t(`hazards.wildfire.stages.${stage}`)}</AppText>
            <AppText variant="caption">{t(`hazards.wildfire.stageMeanings.${stage}`)}</AppText>
          </View>
        </View>
        <BadgeRow caption={t('hazards.wildfire.updated', { time })}>
          <OfficialBadge />
          {isReadingStale('wildfire', updatedAt, nowMs) && <StaleBadge time={updatedAt} />}
        </BadgeRow>
      </Card>
      <ListGroup>
        <FactRow
          icon="resize-outline"
          title={t('hazards.wildfire.size')}
          value={formatFireSize(hectares, locale)}
        />
        {point && (
          <FactRow
            icon="navigate-outline"
            title={t('hazards.distance')}
            value={capitalizeFirst(formatPosition(locateItem(wildfire, point), locale))}
          />
        )}
        {agencyName !== null && (
          <FactRow icon="flag-outline" title={t('hazards.wildfire.agency')} value={agencyName} />
        )}
        <ListRow
          icon="library-outline"
          title={t('hazards.wildfire.source')}
          subtitle={t(`hazards.wildfire.sources.${source}`)}
        />
      </ListGroup>
      {point && (
        <AppText variant="caption" style={styles.note}>
          {t('hazards.wildfire.distanceNote')}
        </AppText>
      )}
      <Card>
        <Notice icon="megaphone-outline" tone="stale" title={t('hazards.wildfire.evacuation')} />
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stage: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  stageText: { flex: 1, gap: 2 },
  note: { marginHorizontal: 6 },
});
