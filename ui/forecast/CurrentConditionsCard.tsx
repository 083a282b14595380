import { getReadingFreshness, type FeedState } from '@nordet/core/feeds/readingFreshness';
import { getLocalized } from '@nordet/core/locale/locale';
import { formatNumber, formatTemperature } from '@nordet/core/locale/numberFormat';
import { formatTimePhrase } from '@nordet/core/locale/timeFormat';
import { getApparentTemperature } from '@nordet/core/weather/apparentTemperature';
import type { ForecastDay } from '@nordet/core/weather/upcomingPeriods';
import type { Weather } from '@nordet/core/weather/weather';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../state/settings/preferences';
import { useTimeFormat } from '../../state/time/useNow';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { Card, CardHeading } from '../components/Card';
import { Chip } from '../components/Chip';
import { joinDetails } from '../components/joinDetails';
import { Notice } from '../components/Notice';
import { useIsNarrowScreen } from '../components/useIsNarrowScreen';
import { ConditionIcon } from './ConditionIcon';
import { MeasurementRow } from './MeasurementRow';
import { describeMeasurements } from './observationMeasurements';
import { ReadingHeading } from './ReadingHeading';
import { TemperatureExtreme } from './TemperatureExtreme';

interface CurrentConditionsCardProps {
  weather: Weather;
  today: ForecastDay | undefined;
  feed: FeedState;
  timeZone: string;
}

export function CurrentConditionsCard({
  weather: { observation, hourly },
  today,
  feed,
  timeZone,
}: CurrentConditionsCardProps): ReactNode {
  const t = useTranslator();
  const timeFormat = useTimeFormat(timeZone);
  const isNarrow = useIsNarrowScreen();
  const { locale, nowMs } = timeFormat;
  if (observation === null) {
    return (
      <Card>
        <CardHeading title={t('forecast.current.title')} />
        <Notice
          icon="thermometer-outline"
          title={t('forecast.current.missing')}
          message={t('forecast.current.missingMessage')}
        />
      </Card>
    );
  }

  const { observedAt } = observation;
  const freshness = getReadingFreshness('observation', observedAt, feed, nowMs);
  const isCurrent = freshness === 'current';
  const summary = getLocalized(observation, 'summary', locale);
  const apparent = getApparentTemperature(observation, hourly);
  const footnotes = [
    t('forecast.observed', { time: formatTimePhrase(Date.parse(observedAt), timeFormat) }),
    locale === 'fr' ? observation.stationNameFr : observation.stationName,
  ];
  return (
    <Card style={styles.card}>
      <ReadingHeading
        title={t(isCurrent ? 'forecast.current.title' : 'forecast.current.staleTitle')}
        time={observedAt}
        freshness={freshness}
      />
      <View style={styles.reading}>
        <View style={[styles.wrappingRow, styles.temperatures]}>
          <AppText variant="reading" color={isCurrent ? 'textPrimary' : 'textSecondary'}>
            {formatTemperature(observation.tempC)}
          </AppText>
          {today && (
            <View style={styles.extremes}>
              <TemperatureExtreme kind="high" tempC={today.highC} />
              <TemperatureExtreme kind="low" tempC={today.lowC} />
              {today.highC === null && today.lowC !== null && (
                <AppText variant="caption" maxScale={1.4}>
                  {t('forecast.periods.overnight')}
                </AppText>
              )}
            </View>
          )}
        </View>
        <View style={styles.icon}>
          <ConditionIcon conditionCode={observation.conditionCode} size={isNarrow ? 68 : 88} />
        </View>
      </View>
      <View style={styles.wrappingRow}>
        {summary !== null && (
          <AppText variant="label" style={styles.summary}>
            {summary}
          </AppText>
        )}
        {apparent && (
          <Chip
            icon={apparent.kind === 'windChill' ? 'snow-outline' : 'thermometer-outline'}
            label={t(`forecast.${apparent.kind}`, { value: formatNumber(apparent.value, locale) })}
          />
        )}
      </View>
      <AppText variant="caption" style={styles.footnote}>
        {joinDetails(...footnotes)}
      </AppText>
      <MeasurementRow measurements={describeMeasurements(observation, t, locale)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.small },
  reading: { flexDirection: 'row', alignItems: 'center' },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: SPACING.tiny,
  },
  temperatures: { flex: 1 },
  extremes: { gap: 3 },
  icon: { marginVertical: -6, marginHorizontal: -SPACING.tiny },
  summary: { flexShrink: 1 },
  footnote: { marginBottom: SPACING.tiny },
});
