import type { Locale } from '../locale/locale';
import { formatNumber } from '../locale/numberFormat';
import type { Wind } from './weather';

const VARIABLE_DIRECTION = 'VR';

/** Formats as "SW 22" or "SO 22", without the unit. A variable wind has only its speed. */
export function formatWind({ direction, speedKmh }: Wind, locale: Locale): string {
  const speed = formatNumber(speedKmh, locale);
  if (direction === null || direction === VARIABLE_DIRECTION) {
    return speed;
  }
  return `${locale === 'fr' ? direction.replaceAll('W', 'O') : direction}\u00a0${speed}`;
}
