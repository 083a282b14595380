import { getLegalPagePath } from '@nordet/core/account/legalPages';
import type { Locale } from '@nordet/core/locale/locale';
import escapeHtml from 'escape-html';

import type { ENGLISH_TEXT } from './englishText';
import { LEGAL_TEXT } from './pageLayout';

export const CONFIRMATION_PATH = '/account-deletion/confirmation';

export type FormError = keyof typeof ENGLISH_TEXT.deletionForm.errors;

interface FormState {
  locale: Locale;
  email: string;
  error?: FormError;
}

function renderError({ locale, error }: FormState): string {
  return error ? `<p role="alert">${LEGAL_TEXT[locale].deletionForm.errors[error]}</p>` : '';
}

export function renderEmailForm(state: FormState): string {
  const text = LEGAL_TEXT[state.locale].deletionForm;
  return `<form method="post" action="${getLegalPagePath('account-deletion', state.locale)}">
    <h2>${text.emailHeading}</h2>
    <p>${text.emailText}</p>
    <label for="email">${text.emailLabel}</label>
    <input id="email" name="email" type="email" autocomplete="email" required value="${escapeHtml(state.email)}">
    ${renderError(state)}
    <button>${text.sendCode}</button>
  </form>`;
}

export function renderCodeForm(state: FormState): string {
  const text = LEGAL_TEXT[state.locale].deletionForm;
  return `<form method="post" action="${CONFIRMATION_PATH}?locale=${state.locale}">
    <h2>${text.codeHeading}</h2>
    <p>${text.codeText} <strong>${escapeHtml(state.email)}</strong>.</p>
    <input name="email" type="hidden" value="${escapeHtml(state.email)}">
    <label for="code">${text.codeLabel}</label>
    <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus>
    ${renderError(state)}
    <button class="destructive">${text.confirm}</button>
    <a href="${getLegalPagePath('account-deletion', state.locale)}">${text.restart}</a>
  </form>`;
}
