import { formatDuration } from '@nordet/core/locale/timeFormat';
import { MINUTE_MS } from '@nordet/core/time/durations';

import { ApiError } from '../../services/api/apiError';
import { useLocale, useTranslator } from '../../state/settings/preferences';

/** Explains a failed account request to the user. Returns null without an `error`. */
export function useFailureMessage(error: Error | null): string | null {
  const t = useTranslator();
  const locale = useLocale();
  if (error === null) {
    return null;
  }
  if (!(error instanceof ApiError)) {
    return t('account.errors.storage');
  }
  switch (error.code) {
    case 'INVALID_CODE':
    case 'CODE_EXPIRED':
    case 'MAIL_UNAVAILABLE':
    case 'NETWORK':
    case 'TIMEOUT':
      return t(`account.errors.${error.code}`);
    case 'RATE_LIMITED': {
      const minuteCount = Math.ceil((error.retryAfterMs ?? MINUTE_MS) / MINUTE_MS);
      return t('account.errors.RATE_LIMITED', {
        delay: formatDuration(minuteCount * MINUTE_MS, locale),
      });
    }
    default:
      return t('account.errors.server');
  }
}
