import { THRESHOLDS } from '@nordet/core/interests/findings';
import {
  DEFAULT_DROP_OFF_TIME,
  type Interest,
  type InterestProfile,
} from '@nordet/core/interests/interest';
import { getAqhiThreshold } from '@nordet/core/interests/interestRules';
import type { Locale } from '@nordet/core/locale/locale';
import { formatNumber } from '@nordet/core/locale/numberFormat';
import { capitalizeFirst } from '@nordet/core/locale/textFormat';
import { formatClockTime } from '@nordet/core/locale/timeFormat';

import { TRANSLATORS } from '../../locales/translator';

/** Formats as "Heat, wind, frost". */
export function formatInterestNames(interests: Interest[], locale: Locale): string {
  const names = interests.map((interest) =>
    TRANSLATORS[locale](`interests.rules.${interest}.name`),
  );
  return capitalizeFirst(names.join(', ').toLowerCase());
}

export function formatThreshold(
  interest: Interest,
  profile: InterestProfile | null,
  locale: Locale,
  dropOffTime = DEFAULT_DROP_OFF_TIME,
): string {
  return TRANSLATORS[locale](`interests.rules.${interest}.threshold`, {
    ...THRESHOLDS,
    coldC: formatNumber(THRESHOLDS.coldC, locale),
    aqhi: getAqhiThreshold(profile),
    time: formatClockTime(dropOffTime, locale),
  });
}
