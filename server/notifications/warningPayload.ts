import { createHash } from 'node:crypto';

import { getLocalized } from '@nordet/core/locale/locale';
import type { PushPayload } from '@nordet/core/notifications/pushPayload';
import { formatWarningPushTitle } from '@nordet/core/notifications/warningTitle';
import { getPlaceName } from '@nordet/core/places/placeCommunity';
import { formatTimestamp } from '@nordet/core/time/timestamp';
import { isCriticalWarning } from '@nordet/core/warnings/severity';
import type { Warning } from '@nordet/core/warnings/warning';
import { getWarningLapseMs } from '@nordet/core/warnings/warningStatus';

import { truncatePushBody } from '../push/pushText';
import type { Recipient } from './recipientRepository';

export function createWarningPayload(
  warning: Warning,
  { placeId, place, locale, notifiedLevels }: Recipient,
): PushPayload {
  const text = getLocalized(warning, 'text', locale);
  return {
    title: formatWarningPushTitle(warning, getPlaceName(place, locale), locale),
    body: truncatePushBody(text.replace(/\s+/g, ' ').trim()),
    data: { kind: 'warning', placeId, warningId: warning.id, upgradeCount: notifiedLevels.length },
    channel: isCriticalWarning(warning) ? 'critical' : 'warnings',
    collapseId: createHash('sha256').update(`${placeId}_${warning.id}`).digest('base64url'),
    expiresAt: formatTimestamp(getWarningLapseMs(warning)),
  };
}
