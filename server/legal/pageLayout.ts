import { getLegalPagePath, LEGAL_PAGES, type LegalPage } from '@nordet/core/account/legalPages';
import type { Locale } from '@nordet/core/locale/locale';
import escapeHtml from 'escape-html';

import { ENGLISH_TEXT } from './englishText';
import { FRENCH_TEXT } from './frenchText';

export const LEGAL_TEXT = { en: ENGLISH_TEXT, fr: FRENCH_TEXT };

/** The Content-Security-Policy header blocks inline styles. */
export const STYLE_SHEET_PATH = '/legal.css';

interface PageOptions {
  page: LegalPage;
  locale: Locale;
  contactEmail: string;
  /** Markup placed above the page's sections. */
  formHtml: string;
}

export function renderSection({ heading, text }: { heading: string; text: string }): string {
  return `<section><h2>${heading}</h2><p>${text}</p></section>`;
}

export function renderPage({ page, locale, contactEmail, formHtml }: PageOptions): string {
  const { pages, contact, disclaimer } = LEGAL_TEXT[locale];
  const { title, summary, sections } = pages[page];
  const otherLocale = locale === 'en' ? 'fr' : 'en';
  const pageLinks = LEGAL_PAGES.map(
    (name) => `<a href="${getLegalPagePath(name, locale)}">${pages[name].title}</a>`,
  );
  return `<!doctype html>
<html lang="${locale}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title} · Nordet</title>
    <link rel="stylesheet" href="${STYLE_SHEET_PATH}">
  </head>
  <body>
    <nav>
      <strong>Nordet</strong>
      <a lang="${otherLocale}" href="${getLegalPagePath(page, otherLocale)}">${LEGAL_TEXT[otherLocale].languageName}</a>
    </nav>
    <main>
      <header><h1>${title}</h1><p>${summary}</p></header>
      ${formHtml}
      ${sections.map(renderSection).join('')}
    </main>
    <footer>
      <nav>${pageLinks.join('')}</nav>
      <p>${contact} <a href="mailto:${escapeHtml(contactEmail)}">${escapeHtml(contactEmail)}</a></p>
      <p>${disclaimer}</p>
    </footer>
  </body>
</html>`;
}
