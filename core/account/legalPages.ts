import type { Locale } from '../locale/locale';

export const LEGAL_PAGES = ['privacy', 'terms', 'account-deletion'] as const;
export type LegalPage = (typeof LEGAL_PAGES)[number];

export function getLegalPagePath(page: LegalPage, locale: Locale): string {
  return `/${page}?locale=${locale}`;
}
