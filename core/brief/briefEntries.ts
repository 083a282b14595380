import { isReadingStale } from '../feeds/staleness';
import { formatInterestMatch } from '../interests/interestText';
import { getLocalized } from '../locale/locale';
import { formatNumber, formatTemperature } from '../locale/numberFormat';
import { capitalizeFirst } from '../locale/textFormat';
import { formatTimePhrase, type TimeFormatContext } from '../locale/timeFormat';
import { formatWarningName } from '../notifications/warningTitle';
import { listAttentionItems, type AttentionItem, type AttentionItemOf } from '../places/attention';
import type { PlaceSummary } from '../places/placeSummary';
import type { Timestamp } from '../time/timestamp';
import { BRIEF_WORDING, type FailureName } from './briefWording';

/** `deviceTimeZone` is the zone of the brief's settings. */
export type BriefContext = Omit<TimeFormatContext, 'timeZone'>;

export interface BriefEntry {
  /** Null if the entry applies to every place. */
  summary: PlaceSummary | null;
  text: string;
}

function getTimeFormat(
  { community }: PlaceSummary,
  { locale, nowMs, deviceTimeZone }: BriefContext,
): TimeFormatContext {
  return { locale, nowMs, deviceTimeZone, timeZone: community.timeZone };
}

/** `staleTime` is when a stale value was observed or issued, and null for a current one. */
function createPlaceEntry(
  summary: PlaceSummary,
  text: string,
  staleTime: Timestamp | null,
  context: BriefContext,
): BriefEntry {
  if (staleTime === null) {
    return { summary, text };
  }
  const time = formatTimePhrase(Date.parse(staleTime), getTimeFormat(summary, context));
  const staleNote = BRIEF_WORDING[context.locale].stale.replace('{value}', time);
  return { summary, text: `${text} (${staleNote})` };
}

function createWildfireEntry(
  { summary, wildfire }: AttentionItemOf<'wildfire'>,
  context: BriefContext,
): BriefEntry {
  const { locale, nowMs } = context;
  const { updatedAt } = wildfire.item;
  const distance = formatNumber(Math.max(wildfire.distanceKm, 1), locale);
  const text = BRIEF_WORDING[locale].wildfire.replace('{value}', distance);
  const isStale =
    summary.checks.wildfires !== 'available' || isReadingStale('wildfire', updatedAt, nowMs);
  return createPlaceEntry(summary, text, isStale ? updatedAt : null, context);
}

/** Returns null for a failure, and for any fire but the nearest to its place. */
function createHazardEntry(item: AttentionItem, context: BriefContext): BriefEntry | null {
  switch (item.kind) {
    case 'warning':
      return { summary: item.summary, text: formatWarningName(item.warning, context.locale) };
    case 'wildfire':
      return item.wildfire === item.summary.wildfires[0]
        ? createWildfireEntry(item, context)
        : null;
    case 'interest': {
      const { summary, match } = item;
      const text = formatInterestMatch(match, getTimeFormat(summary, context));
      const staleTime = match.isStale ? match.sample.sourceTime : null;
      return createPlaceEntry(summary, text, staleTime, context);
    }
    case 'failure':
      return null;
  }
}

/** Returns the alerts, fires and interest matches of all places, most severe first. */
export function listHazardEntries(summaries: PlaceSummary[], context: BriefContext): BriefEntry[] {
  return listAttentionItems(summaries)
    .map((item) => createHazardEntry(item, context))
    .filter((entry) => entry !== null);
}

function hasForecast({ weatherStatus, currentPeriod }: PlaceSummary): boolean {
  return weatherStatus === 'available' && currentPeriod !== null;
}

function hasFailure(summary: PlaceSummary, name: FailureName): boolean {
  switch (name) {
    case 'forecast':
      return !hasForecast(summary);
    case 'interests':
      // A missing forecast already explains it.
      return hasForecast(summary) && summary.checks.interests !== 'available';
    default:
      return summary.checks[name] !== 'available';
  }
}

/** Returns one entry if the check `name` failed everywhere, or else one for each failed place. */
export function listFailureEntries(
  summaries: PlaceSummary[],
  name: FailureName,
  { locale }: BriefContext,
): BriefEntry[] {
  const { failures, checkOfficialSources } = BRIEF_WORDING[locale];
  const text = name === 'warnings' ? `${failures[name]} — ${checkOfficialSources}` : failures[name];
  const failedSummaries = summaries.filter((summary) => hasFailure(summary, name));
  return failedSummaries.length === summaries.length
    ? [{ summary: null, text }]
    : failedSummaries.map((summary) => ({ summary, text }));
}

/** Describes the current forecast period, such as "Sunny, high 24°". Null if there is none. */
export function createForecastEntry(
  summary: PlaceSummary,
  context: BriefContext,
): BriefEntry | null {
  const period = summary.currentPeriod;
  if (period === null) {
    return null;
  }
  const { locale, nowMs } = context;
  const template = BRIEF_WORDING[locale][period.isNight ? 'low' : 'high'];
  const parts = [
    getLocalized(period, 'summary', locale),
    template.replace('{value}', formatTemperature(period.tempC)),
  ];
  const text = capitalizeFirst(parts.filter((part) => part !== null).join(', '));
  const isStale = !hasForecast(summary) || isReadingStale('forecast', period.issuedAt, nowMs);
  return createPlaceEntry(summary, text, isStale ? period.issuedAt : null, context);
}
