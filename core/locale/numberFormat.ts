import type { Locale } from './locale';

/** Shown for a value that the source did not report, so that it cannot be read as zero. */
export const MISSING_VALUE = '–';

const MINUS_SIGN = '−';
const SEPARATORS = {
  en: { decimal: '.', thousands: ',' },
  fr: { decimal: ',', thousands: '\u00a0' },
};

/** Formats without Intl, whose output differs between phones. */
export function formatNumber(value: number | null, locale: Locale, fractionDigits = 0): string {
  if (value === null) {
    return MISSING_VALUE;
  }
  const { decimal, thousands } = SEPARATORS[locale];
  const digits = Math.abs(value).toFixed(fractionDigits);
  const sign = value < 0 && Number(digits) !== 0 ? MINUS_SIGN : '';
  const [integerDigits = '', fraction] = digits.split('.');
  const integer = integerDigits.replace(/\B(?=(\d{3})+$)/g, thousands);
  return fraction === undefined ? `${sign}${integer}` : `${sign}${integer}${decimal}${fraction}`;
}

export function formatTemperature(tempC: number | null): string {
  return tempC === null ? MISSING_VALUE : `${formatNumber(tempC, 'en')}°`;
}
