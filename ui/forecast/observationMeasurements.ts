import type { Locale } from '@nordet/core/locale/locale';
import { formatNumber, formatTemperature, MISSING_VALUE } from '@nordet/core/locale/numberFormat';
import type { Observation, Wind } from '@nordet/core/weather/weather';
import { formatWind } from '@nordet/core/weather/windFormat';

import type { Translator } from '../../locales/translator';
import type { Measurement } from './MeasurementRow';

function describeWind(wind: Wind | null, t: Translator, locale: Locale): Measurement {
  const label = t('forecast.current.wind');
  if (wind === null) {
    return { label, value: MISSING_VALUE };
  }
  if (wind.speedKmh === 0) {
    return { label, value: t('forecast.current.calm') };
  }
  return {
    label,
    value: formatWind(wind, locale),
    unit: t('forecast.units.speed'),
    detail:
      wind.gustKmh === null
        ? undefined
        : t('forecast.current.gusts', { value: formatNumber(wind.gustKmh, locale) }),
  };
}

function formatVisibility(visibilityKm: number, locale: Locale): string {
  return formatNumber(visibilityKm, locale, visibilityKm < 10 ? 1 : 0);
}

export function describeMeasurements(
  { wind, humidityPct, dewPointC, pressureKpa, visibilityKm }: Observation,
  t: Translator,
  locale: Locale,
): Measurement[] {
  return [
    describeWind(wind, t, locale),
    {
      label: t('forecast.current.humidity'),
      value: formatNumber(humidityPct, locale),
      unit: t('forecast.units.percent'),
      detail:
        dewPointC === null
          ? undefined
          : t('forecast.current.dewPoint', { value: formatTemperature(dewPointC) }),
    },
    {
      label: t('forecast.current.pressure'),
      value: formatNumber(pressureKpa, locale, 1),
      unit: t('forecast.units.pressure'),
      detail:
        visibilityKm === null
          ? undefined
          : t('forecast.current.visibility', { value: formatVisibility(visibilityKm, locale) }),
    },
  ];
}
