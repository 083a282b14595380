import type { Locale } from '../locale/locale';
import type { NowcastOutlook } from './nowcastOutlook';
import { NOWCAST_WORDING, type SentenceKey } from './nowcastWording';

function getSentenceKey(outlook: NowcastOutlook): SentenceKey {
  if (outlook.trend === 'continuing' && outlook.knownMinutes !== null) {
    return 'continuingAtLeast';
  }
  if (outlook.trend === 'intermittent' && outlook.leadMinutes > 0) {
    return 'intermittentLater';
  }
  return outlook.trend;
}

export function formatOutlook(outlook: NowcastOutlook, locale: Locale): string {
  const { precipitation, sentences } = NOWCAST_WORDING[locale];
  const sentence = sentences[getSentenceKey(outlook)];
  if (!('kind' in outlook)) {
    return sentence;
  }
  const minutes = outlook.trend === 'continuing' ? outlook.knownMinutes : outlook.leadMinutes;
  return sentence
    .replace('{precipitation}', precipitation[outlook.kind][outlook.intensity])
    .replace('{minutes}', String(minutes));
}
