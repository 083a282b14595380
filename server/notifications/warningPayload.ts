import { createHash } from 'node:crypto';

import { getLocalized, type Locale } from '@nordet/core/locale/locale';
import { formatDateAndTime } from '@nordet/core/locale/timeFormat';
import { MAX_PUSH_BODY_BYTES, type PushPayload } from '@nordet/core/notifications/pushPayload';
import { formatWarningPushTitle } from '@nordet/core/notifications/warningTitle';
import { getPlaceCommunity, getPlaceName } from '@nordet/core/places/placeCommunity';
import { formatTimestamp } from '@nordet/core/time/timestamp';
import { isCriticalWarning } from '@nordet/core/warnings/severity';
import type { Warning } from '@nordet/core/warnings/warning';
import { getWarningLapseMs } from '@nordet/core/warnings/warningStatus';

import { truncatePushBody } from '../push/pushText';
import type { Recipient } from './recipientRepository';

const SOURCE_LABELS: Record<Locale, string> = { en: 'Official · Issued', fr: 'Officiel · Émis le' };
/** Reserved for the ellipsis and the line that gives the source and issue time. */
const SOURCE_LINE_BYTES = 70;

/** The push can be read on another day or in another zone, so its issue time names both. */
function formatBody(warning: Warning, locale: Locale, timeZone: string): string {
  const text = getLocalized(warning, 'text', locale).replace(/\s+/g, ' ').trim();
  const issueTime = formatDateAndTime(Date.parse(warning.issuedAt), {
    locale,
    timeZone,
    deviceTimeZone: 'UTC',
  });
  const excerpt = truncatePushBody(text, MAX_PUSH_BODY_BYTES - SOURCE_LINE_BYTES);
  return `${excerpt}\n${SOURCE_LABELS[locale]} ${issueTime}`;
}

export function createWarningPayload(
  warning: Warning,
  { placeId, place, locale, notifiedLevels }: Recipient,
): PushPayload {
  return {
    title: formatWarningPushTitle(warning, getPlaceName(place, locale), locale),
    body: formatBody(warning, locale, getPlaceCommunity(place).timeZone),
    data: { kind: 'warning', placeId, warningId: warning.id, upgradeCount: notifiedLevels.length },
    channel: isCriticalWarning(warning) ? 'critical' : 'warnings',
    collapseId: createHash('sha256').update(`${placeId}_${warning.id}`).digest('base64url'),
    expiresAt: formatTimestamp(getWarningLapseMs(warning)),
  };
}
