// Hermes lacks Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import type { Locale } from '@nordet/core/locale/locale';
import { createInstance, type TFunction } from 'i18next';

import { ENGLISH_STRINGS } from './english';
import { FRENCH_STRINGS } from './french';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ENGLISH_STRINGS };
  }
}

export type Translator = TFunction;

const i18n = createInstance();
void i18n.init({
  resources: { en: { translation: ENGLISH_STRINGS }, fr: { translation: FRENCH_STRINGS } },
  lng: 'en',
  initAsync: false,
  // Strings are rendered as text, never as markup.
  interpolation: { escapeValue: false },
});

export const TRANSLATORS: Record<Locale, Translator> = {
  en: i18n.getFixedT('en'),
  fr: i18n.getFixedT('fr'),
};
