import type { NowcastOutlook } from '@nordet/core/nowcast/nowcastOutlook';

import type { Translator } from '../../locales/translator';

export function formatOutlook(outlook: NowcastOutlook, t: Translator): string {
  if (!('kind' in outlook)) {
    return t(`nowcast.sentences.${outlook.trend}`);
  }
  const precipitation = t(`nowcast.precipitation.${outlook.kind}.${outlook.intensity}`);
  if (outlook.trend === 'continuing') {
    return outlook.knownMin === null
      ? t('nowcast.sentences.continuing', { precipitation })
      : t('nowcast.sentences.continuingAtLeast', { precipitation, minutes: outlook.knownMin });
  }
  const isIntermittentLater = outlook.trend === 'intermittent' && outlook.inMin > 0;
  const sentenceKey = isIntermittentLater ? 'intermittentLater' : outlook.trend;
  return t(`nowcast.sentences.${sentenceKey}`, { precipitation, minutes: outlook.inMin });
}
