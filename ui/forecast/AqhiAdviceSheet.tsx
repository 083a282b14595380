import { AQHI_HEALTH_MESSAGES_URL } from '@nordet/core/aqhi/aqhiAdvice';
import { formatAqhi, getAqhiBand } from '@nordet/core/aqhi/aqhiBand';
import type { AqhiSummary } from '@nordet/core/aqhi/aqhiSummary';
import type { FeedState } from '@nordet/core/feeds/readingFreshness';
import { capitalizeFirst } from '@nordet/core/locale/textFormat';
import type { TimeFormatContext } from '@nordet/core/locale/timeFormat';
import type { Timestamp } from '@nordet/core/time/timestamp';
import type { ReactNode } from 'react';

import { useTranslator } from '../../state/settings/preferences';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Card, CardHeading } from '../components/Card';
import { Chip } from '../components/Chip';
import { DividedList } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { Notice } from '../components/Notice';
import { Sheet } from '../components/Sheet';
import { useUrlOpener } from '../components/useUrlOpener';
import { formatAqhiPeriodName } from './aqhiPeriodName';
import { IssuedForecastCard } from './IssuedForecastCard';

interface AqhiAdviceSheetProps {
  summary: AqhiSummary;
  feed: FeedState;
  forecastIssuedAt: Timestamp | null;
  timeFormat: TimeFormatContext;
  onClose(): void;
}

export function AqhiAdviceSheet({
  summary: { advice, periods },
  feed,
  forecastIssuedAt,
  timeFormat,
  onClose,
}: AqhiAdviceSheetProps): ReactNode {
  const t = useTranslator();
  const openUrl = useUrlOpener();
  const { locale, timeZone } = timeFormat;
  return (
    <Sheet title={t('forecast.aqhi.adviceTitle')} onClose={onClose}>
      {advice ? (
        <>
          <Card>
            <CardHeading title={t('forecast.aqhi.atRisk')} />
            <AppText variant="label">
              {locale === 'fr' ? advice.adviceAtRiskFr : advice.adviceAtRisk}
            </AppText>
            <AppText variant="caption">{t('forecast.aqhi.atRiskGroups')}</AppText>
          </Card>
          <Card>
            <CardHeading title={t('forecast.aqhi.general')} />
            <AppText>{locale === 'fr' ? advice.adviceGeneralFr : advice.adviceGeneral}</AppText>
          </Card>
        </>
      ) : (
        <Card>
          <Notice icon="time-outline" tone="stale" title={t('forecast.aqhi.staleAdvice')} />
        </Card>
      )}
      {forecastIssuedAt !== null && periods.length > 0 && (
        <IssuedForecastCard
          title={t('forecast.aqhi.forecastTitle')}
          issuedAt={forecastIssuedAt}
          feed={feed}
          timeZone={timeZone}
        >
          <DividedList>
            {periods.map((period) => (
              <ListRow
                key={period.start}
                title={capitalizeFirst(formatAqhiPeriodName(period, t, timeFormat))}
                subtitle={t(`forecast.aqhi.bands.${getAqhiBand(period.value)}`)}
              >
                {period.valueInSmoke !== null && (
                  <Chip
                    label={t('forecast.aqhi.inSmokeValue', {
                      value: formatAqhi(period.valueInSmoke),
                    })}
                  />
                )}
                <AppText variant="headline">{formatAqhi(period.value)}</AppText>
              </ListRow>
            ))}
          </DividedList>
        </IssuedForecastCard>
      )}
      <Button
        variant="secondary"
        icon="open-outline"
        label={t('forecast.aqhi.officialMessages')}
        onPress={() => openUrl(AQHI_HEALTH_MESSAGES_URL[locale])}
      />
    </Sheet>
  );
}
