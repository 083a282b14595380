import type { Locale } from '../locale/locale';
import { formatTimePhrase } from '../locale/timeFormat';
import { MAX_PUSH_BODY_BYTES } from '../notifications/pushPayload';
import { getPlaceName } from '../places/placeCommunity';
import type { PlaceSummary } from '../places/placeSummary';
import type { Timestamp } from '../time/timestamp';
import {
  createForecastEntry,
  listFailureEntries,
  listHazardEntries,
  type BriefContext,
  type BriefEntry,
} from './briefEntries';
import { BRIEF_WORDING } from './briefWording';

const ENTRY_SEPARATOR = ' · ';
/** Reserved for the line that counts the omitted entries. */
const OMITTED_LINE_BYTES = 30;

const textEncoder = new TextEncoder();

export interface Brief {
  title: string;
  body: string;
  /** False only if every check succeeded and found nothing. */
  isNeeded: boolean;
}

function formatLinePrefix(summary: PlaceSummary | null, locale: Locale): string {
  return summary === null
    ? ''
    : `${getPlaceName(summary.place, locale)}${BRIEF_WORDING[locale].placeSeparator}`;
}

/** Writes one line per place, from as many of the leading `entries` as fit in a push. */
function formatBody(entries: BriefEntry[], locale: Locale): string {
  const linesByKey = new Map<PlaceSummary | string, string>();
  let byteCount = OMITTED_LINE_BYTES;
  for (const [index, { summary, text }] of entries.entries()) {
    const lineKey = summary ?? text;
    const line = linesByKey.get(lineKey) ?? '';
    const addition = `${line === '' ? formatLinePrefix(summary, locale) : ENTRY_SEPARATOR}${text}`;
    byteCount += textEncoder.encode(`${addition}\n`).length;
    if (byteCount > MAX_PUSH_BODY_BYTES) {
      const omittedCount = String(entries.length - index);
      const omittedLine = BRIEF_WORDING[locale].omitted.replace('{value}', omittedCount);
      return [...linesByKey.values(), omittedLine].join('\n');
    }
    linesByKey.set(lineKey, `${line}${addition}`);
  }
  return [...linesByKey.values()].join('\n');
}

/** Creates an entry for every place, dated from the oldest of `times`. */
function createDatedEntry(
  key: 'noAlerts' | 'source',
  times: Timestamp[],
  context: BriefContext,
): BriefEntry {
  const time = formatTimePhrase(Math.min(...times.map(Date.parse)), {
    ...context,
    timeZone: context.deviceTimeZone,
  });
  return { summary: null, text: BRIEF_WORDING[context.locale][key].replace('{value}', time) };
}

/** Returns null unless the warnings of every place are confirmed empty. */
function createNoAlertsEntry(summaries: PlaceSummary[], context: BriefContext): BriefEntry | null {
  const statuses = summaries.map(({ warningStatus }) => warningStatus);
  const isConfirmed = summaries.every(
    ({ checks }) => checks.warnings === 'available' && checks.tsunamis === 'available',
  );
  if (!isConfirmed || statuses.some(({ warnings }) => warnings.length > 0)) {
    return null;
  }
  const checkTimes = statuses.flatMap(({ checkedAt }) => checkedAt ?? []);
  return createDatedEntry('noAlerts', checkTimes, context);
}

function createSourceEntry(summaries: PlaceSummary[], context: BriefContext): BriefEntry | null {
  const issueTimes = summaries.flatMap(({ currentPeriod }) => currentPeriod?.issuedAt ?? []);
  return issueTimes.length === 0 ? null : createDatedEntry('source', issueTimes, context);
}

/** `summaries` must not be empty. */
export function composeBrief(summaries: PlaceSummary[], context: BriefContext): Brief {
  const { title, failures } = BRIEF_WORDING[context.locale];
  const warningFailures = listFailureEntries(summaries, 'warnings', context);
  const neededEntries = [
    ...warningFailures.filter(({ summary }) => summary === null),
    ...listHazardEntries(summaries, context),
    ...warningFailures.filter(({ summary }) => summary !== null),
    ...listFailureEntries(summaries, 'tsunamis', context),
    ...listFailureEntries(summaries, 'wildfires', context),
    ...listFailureEntries(summaries, 'forecast', context),
    ...listFailureEntries(summaries, 'interests', context),
  ];
  const entries = [
    ...neededEntries,
    ...summaries.map((summary) => createForecastEntry(summary, context)),
    createNoAlertsEntry(summaries, context),
    createSourceEntry(summaries, context),
  ].filter((entry) => entry !== null);
  return {
    title: warningFailures.length > 0 ? `${title}${ENTRY_SEPARATOR}${failures.warnings}` : title,
    body: formatBody(entries, context.locale),
    isNeeded: neededEntries.length > 0,
  };
}
