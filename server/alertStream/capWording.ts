import type { Locale } from '@nordet/core/locale/locale';

import { findNamedValue, type CapInfo } from './capDocument';

export function getInfoLocale({ language }: CapInfo): Locale {
  return language.startsWith('fr') ? 'fr' : 'en';
}

/**
 * Returns the name as the collection words it, without a color: "tornado warning" for
 * "red warning - tornado", and "alerte de tornade" for "alerte rouge - tornade".
 */
export function formatAlertName(info: CapInfo): string {
  const name = findNamedValue(info.parameter, 'Alert_Name') ?? (info.headline || info.event);
  if (!name.includes(' - ')) {
    return name;
  }
  const [level, hazard] = name.split(' - ');
  const levelWords = level.split(' ');
  if (getInfoLocale(info) === 'en') {
    return `${hazard} ${levelWords.at(-1)}`;
  }
  const preposition = /^[aeéiou]/i.test(hazard) ? "d'" : 'de ';
  return `${levelWords[0]} ${preposition}${hazard}`;
}

/** Joins the description and the instruction. The collection omits the "###" separator too. */
export function formatAlertText({ description, instruction }: CapInfo): string {
  return [...description.split(/^###$/m), instruction]
    .map((section) => section.trim())
    .filter((section) => section !== '')
    .join('\n\n');
}
