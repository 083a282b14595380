import type { Locale } from '@nordet/core/locale/locale';
import { createContext, useContext } from 'react';

import { TRANSLATORS, type Translator } from '../../locales/translator';

export const LocaleContext = createContext<Locale>('en');
export const DeviceTimeZoneContext = createContext('UTC');

export function useLocale(): Locale {
  return useContext(LocaleContext);
}

export function useTranslator(): Translator {
  return TRANSLATORS[useLocale()];
}

export function useDeviceTimeZone(): string {
  return useContext(DeviceTimeZoneContext);
}
