import { formatAqhi } from '../aqhi/aqhiBand';
import { formatNumber } from '../locale/numberFormat';
import { capitalizeFirst } from '../locale/textFormat';
import { formatTime, isToday, type TimeFormatContext } from '../locale/timeFormat';
import { getLocalTime } from '../time/timeZone';
import type { InterestMatch } from './interestRules';
import { INTEREST_WORDING } from './interestWording';
import type { Sample } from './samples';

const NOON_HOUR = 12;
const ZERO_MINUTES_PATTERN = /[:\u00a0]00/;

function formatSampleTime({ kind, startMs }: Sample, context: TimeFormatContext): string {
  const { times } = INTEREST_WORDING[context.locale];
  const hasStarted = kind === 'observation' || startMs < context.nowMs;
  const startsToday = hasStarted || isToday(startMs, context);
  if (kind === 'period') {
    const isNight = getLocalTime(startMs, context.timeZone).hour > NOON_HOUR;
    if (isNight) {
      return startsToday ? times.tonight : times.tomorrowNight;
    }
    return startsToday ? times.today : times.tomorrow;
  }
  if (hasStarted) {
    return times.now;
  }
  const time = formatTime(startMs, context).replace(ZERO_MINUTES_PATTERN, '');
  return `${startsToday ? times.todayAt : times.tomorrowAt} ${time}`;
}

/** Formats `match` with its value and time, such as "Frost risk tonight, low 1°". */
export function formatInterestMatch(
  { interest, measure, value, sample }: InterestMatch,
  context: TimeFormatContext,
): string {
  const { matches, measures } = INTEREST_WORDING[context.locale];
  const valueText =
    measure === 'aqhi' && value !== null ? formatAqhi(value) : formatNumber(value, context.locale);
  return capitalizeFirst(
    matches[interest]
      .replace('{measure}', measures[measure])
      .replace('{value}', valueText)
      .replace('{when}', formatSampleTime(sample, context)),
  );
}
