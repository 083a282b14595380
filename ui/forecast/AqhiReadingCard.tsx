import { formatAqhi, getAqhiBand } from '@nordet/core/aqhi/aqhiBand';
import type { AqhiReading } from '@nordet/core/aqhi/aqhiReading';
import type { AqhiSummary } from '@nordet/core/aqhi/aqhiSummary';
import type { FeedState } from '@nordet/core/feeds/readingFreshness';
import { getLocalized } from '@nordet/core/locale/locale';
import { formatTimePhrase, type TimeFormatContext } from '@nordet/core/locale/timeFormat';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslator } from '../../state/settings/preferences';
import { createStylesHook, useFontScale } from '../../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { joinDetails } from '../components/joinDetails';
import { Touchable } from '../components/Touchable';
import { AqhiAdviceSheet } from './AqhiAdviceSheet';
import { formatAqhiPeriodName } from './aqhiPeriodName';
import { AqhiScale } from './AqhiScale';
import { ReadingHeading } from './ReadingHeading';

interface AqhiReadingCardProps {
  reading: AqhiReading;
  summary: AqhiSummary;
  feed: FeedState;
  timeFormat: TimeFormatContext;
}

/** The first in-smoke forecast and the issuer's special note, if there is either. */
function AqhiNotes({
  reading,
  summary,
  timeFormat,
}: Omit<AqhiReadingCardProps, 'feed'>): ReactNode {
  const t = useTranslator();
  const styles = useStyles();
  const smokePeriod = summary.periods.find(({ valueInSmoke }) => valueInSmoke !== null);
  const specialNote = getLocalized(reading, 'specialNote', timeFormat.locale);
  if (smokePeriod === undefined && specialNote === null) {
    return null;
  }
  return (
    <View style={styles.notes}>
      {smokePeriod && smokePeriod.valueInSmoke !== null && (
        <AppText weight="bold" color="textPrimary">
          {t('forecast.aqhi.inSmoke', {
            value: formatAqhi(smokePeriod.valueInSmoke),
            period: formatAqhiPeriodName(smokePeriod, t, timeFormat),
          })}
        </AppText>
      )}
      {specialNote !== null && (
        <AppText variant="caption" color="textBody">
          {specialNote}
        </AppText>
      )}
    </View>
  );
}

export function AqhiReadingCard({
  reading,
  summary,
  feed,
  timeFormat,
}: AqhiReadingCardProps): ReactNode {
  const t = useTranslator();
  const styles = useStyles();
  const fontScale = useFontScale();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { locale } = timeFormat;
  const { value, time, freshness, advice } = summary;
  const [nextPeriod] = summary.periods;
  const isForecast = summary.kind === 'forecast';
  const color = advice ? 'textPrimary' : 'textSecondary';
  const generalAdvice = locale === 'fr' ? advice?.adviceGeneralFr : advice?.adviceGeneral;
  const footnotes = [
    t(isForecast ? 'forecast.aqhi.forecastIssued' : 'forecast.observed', {
      time: formatTimePhrase(Date.parse(time), timeFormat),
    }),
    getLocalized(reading, 'locationName', locale),
    isForecast && freshness === 'latest' && t('forecast.latestIssued'),
  ];
  return (
    <Card style={styles.card}>
      <ReadingHeading title={t('forecast.aqhi.title')} time={time} freshness={freshness} />
      <View style={styles.row}>
        <View accessible style={styles.value}>
          <AppText variant="smallReading" color={color}>
            {formatAqhi(value)}
          </AppText>
          <AppText variant="label" weight="bold" color={color} style={styles.shrinkingText}>
            {t(`forecast.aqhi.bands.${getAqhiBand(value)}`)}
          </AppText>
        </View>
        {nextPeriod && (
          <AppText variant="caption" style={styles.shrinkingText}>
            {t(isForecast ? 'forecast.aqhi.forecastFor' : 'forecast.aqhi.forecastValue', {
              value: formatAqhi(nextPeriod.value),
              period: formatAqhiPeriodName(nextPeriod, t, timeFormat),
            })}
          </AppText>
        )}
      </View>
      <AqhiScale value={value} isDimmed={advice === null} />
      <AppText>{generalAdvice ?? t('forecast.aqhi.staleAdvice')}</AppText>
      <AqhiNotes reading={reading} summary={summary} timeFormat={timeFormat} />
      <View style={styles.row}>
        <AppText variant="caption" style={styles.shrinkingText}>
          {joinDetails(...footnotes)}
        </AppText>
        <Touchable onPress={() => setIsSheetOpen(true)} style={styles.link}>
          <AppText variant="caption" weight="bold" color="accent" style={styles.shrinkingText}>
            {t('forecast.aqhi.atRisk')}
          </AppText>
          <Icon name="chevron-forward" size={13 * fontScale} color="accent" />
        </Touchable>
      </View>
      {isSheetOpen && (
        <AqhiAdviceSheet
          summary={summary}
          feed={feed}
          forecastIssuedAt={reading.forecastIssuedAt}
          timeFormat={timeFormat}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: { gap: SPACING.small, paddingBottom: SPACING.tiny },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
  },
  value: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 10 },
  shrinkingText: { flexShrink: 1 },
  notes: {
    gap: 2,
    padding: SPACING.gap,
    borderRadius: RADIUS.tile,
    backgroundColor: palette.surfaceInset,
  },
  link: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    minHeight: MIN_TOUCH_SIZE,
  },
}));
