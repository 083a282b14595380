import { formatNumber } from '@nordet/core/locale/numberFormat';
import {
  formatClockTime,
  formatRelativeDay,
  formatTimePhrase,
} from '@nordet/core/locale/timeFormat';
import { getLocalTime } from '@nordet/core/time/timeZone';
import type { Weather } from '@nordet/core/weather/weather';
import type { ReactNode } from 'react';

import { useTranslator } from '../../state/settings/preferences';
import { useTimeFormat } from '../../state/time/useNow';
import { OfficialBadge } from '../components/Badges';
import { Card, CardHeading } from '../components/Card';
import { MeasurementRow, type Measurement } from './MeasurementRow';

interface SunCardProps {
  weather: Weather;
  timeZone: string;
}

/** Renders nothing for a past date, or during polar day and night. */
export function SunCard({
  weather: { sunriseAt, sunsetAt, daily },
  timeZone,
}: SunCardProps): ReactNode {
  const t = useTranslator();
  const timeFormat = useTimeFormat(timeZone);
  const { locale } = timeFormat;
  if (sunriseAt === null || sunsetAt === null) {
    return null;
  }

  const sunrise = getLocalTime(Date.parse(sunriseAt), timeZone);
  const sunset = getLocalTime(Date.parse(sunsetAt), timeZone);
  if (sunset.date < getLocalTime(timeFormat.nowMs, timeZone).date) {
    return null;
  }

  const day = daily.find(({ date, isNight }) => date === sunrise.date && !isNight);
  const measurements: Measurement[] = [
    { label: t('forecast.sun.sunrise'), value: formatClockTime(sunrise.time, locale) },
    { label: t('forecast.sun.sunset'), value: formatClockTime(sunset.time, locale) },
  ];
  if (day && day.uvIndex !== null) {
    measurements.push({
      label: t('forecast.sun.uvIndex'),
      value: formatNumber(day.uvIndex, locale),
      detail: t('forecast.issued', {
        time: formatTimePhrase(Date.parse(day.issuedAt), timeFormat),
      }),
    });
  }
  return (
    <Card>
      <CardHeading
        title={t('forecast.sun.title', { day: formatRelativeDay(sunrise.date, timeFormat) })}
      >
        <OfficialBadge />
      </CardHeading>
      <MeasurementRow measurements={measurements} />
    </Card>
  );
}
