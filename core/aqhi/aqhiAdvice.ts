import type { Locale } from '../locale/locale';
import { getAqhiBand, type AqhiBand } from './aqhiBand';
import type { AqhiReading } from './aqhiReading';

export type AqhiAdvice = Pick<
  AqhiReading,
  'adviceGeneral' | 'adviceGeneralFr' | 'adviceAtRisk' | 'adviceAtRiskFr'
>;

/** The official health messages, which the advice below paraphrases. */
export const AQHI_HEALTH_MESSAGES_URL: Record<Locale, string> = {
  en: 'https://weather.gc.ca/airquality/healthmessage_e.html',
  fr: 'https://meteo.gc.ca/airquality/healthmessage_f.html',
};

const ADVICE_BY_BAND: Record<AqhiBand, AqhiAdvice> = {
  low: {
    adviceGeneral: 'The air is great for being outside.',
    adviceGeneralFr: 'L’air est idéal pour profiter de l’extérieur.',
    adviceAtRisk: 'Carry on with your usual outdoor plans.',
    adviceAtRiskFr: 'Poursuivez vos activités extérieures comme d’habitude.',
  },
  moderate: {
    adviceGeneral: 'Keep your outdoor plans unless you start coughing or your throat is irritated.',
    adviceGeneralFr:
      'Maintenez vos activités extérieures, sauf si vous toussez ou avez la gorge irritée.',
    adviceAtRisk:
      'If you have symptoms, consider shortening or postponing strenuous outdoor exercise.',
    adviceAtRiskFr:
      'En cas de symptômes, pensez à écourter ou à reporter les efforts intenses à l’extérieur.',
  },
  high: {
    adviceGeneral:
      'If you cough or your throat is irritated, consider shortening or postponing strenuous outdoor exercise.',
    adviceGeneralFr:
      'Si vous toussez ou avez la gorge irritée, pensez à écourter ou à reporter les efforts intenses à l’extérieur.',
    adviceAtRisk:
      'Shorten or postpone strenuous outdoor exercise. Children and seniors should take it easy too.',
    adviceAtRiskFr:
      'Écourtez ou reportez les efforts intenses à l’extérieur. Les enfants et les aînés devraient aussi se ménager.',
  },
  veryHigh: {
    adviceGeneral:
      'Shorten or postpone strenuous outdoor exercise, especially if you cough or your throat is irritated.',
    adviceGeneralFr:
      'Écourtez ou reportez les efforts intenses à l’extérieur, surtout si vous toussez ou avez la gorge irritée.',
    adviceAtRisk: 'Avoid strenuous outdoor exercise. Children and seniors should avoid it too.',
    adviceAtRiskFr:
      'Évitez les efforts intenses à l’extérieur. Les enfants et les aînés devraient aussi les éviter.',
  },
};

/** "At risk" means people with a heart or breathing condition. */
export function getAqhiAdvice(value: number): AqhiAdvice {
  return ADVICE_BY_BAND[getAqhiBand(value)];
}
