import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import type { LegalPage } from '@nordet/core/account/legalPages';
import { codeSubmissionSchema, emailSchema } from '@nordet/core/account/signIn';
import { localeSchema, type Locale } from '@nordet/core/locale/locale';
import express, { type Request, type Response } from 'express';
import parseAddresses from 'nodemailer/lib/addressparser';
import { z } from 'zod';

import { deleteAccount } from '../account/accountDeletion';
import { consumeCode, sendCode } from '../auth/emailCodes';
import type { FeatureContext } from '../feature';
import { convertToHttpError } from '../http/httpError';
import { parseInput } from '../http/requestInput';
import {
  CONFIRMATION_PATH,
  renderCodeForm,
  renderEmailForm,
  type FormError,
} from './deletionForms';
import { LEGAL_TEXT, renderPage, renderSection, STYLE_SHEET_PATH } from './pageLayout';

const STYLE_SHEET = readFileSync(new URL('page.css', import.meta.url));
const FONT_STYLES = ['400Regular', '700Bold'];
/** Replaces the API's policy, which blocks every style sheet. */
const PAGE_SECURITY_POLICY =
  "default-src 'none'; style-src 'self'; font-src 'self'; form-action 'self'; frame-ancestors 'none'";

const parseFormBody = express.urlencoded({ limit: 2048 });
const typedEmailSchema = z.object({ email: z.string() }).catch({ email: '' });

function readFont(style: string): Buffer {
  const { resolve } = createRequire(import.meta.url);
  return readFileSync(resolve(`@expo-google-fonts/figtree/${style}/Figtree_${style}.ttf`));
}

/** The `locale` query parameter takes precedence over the Accept-Language header. */
function getPageLocale(request: Request): Locale {
  const requested = request.query.locale ?? request.acceptsLanguages(localeSchema.options);
  return localeSchema.catch('en').parse(requested);
}

function getFormError(statusCode: number, field: 'email' | 'code'): FormError {
  if (statusCode >= 500) {
    return 'unavailable';
  }
  return statusCode === 429 ? 'rateLimited' : field;
}

export function registerLegal(context: FeatureContext): void {
  const { router, config, logger } = context;
  const [{ address: contactEmail = '' }] = parseAddresses(config.MAIL_FROM, { flatten: true });

  function sendPage(response: Response, page: LegalPage, formHtml = ''): void {
    const locale = getPageLocale(response.req);
    response.set('Content-Security-Policy', PAGE_SECURITY_POLICY);
    response.send(renderPage({ page, locale, contactEmail, formHtml }));
  }

  /** Sends the form of `field` again, with the typed address and the reason for `error`. */
  function sendFailedForm(response: Response, field: 'email' | 'code', error: unknown): void {
    const { statusCode, headers } = convertToHttpError(error, logger);
    const renderForm = field === 'email' ? renderEmailForm : renderCodeForm;
    const formHtml = renderForm({
      locale: getPageLocale(response.req),
      email: typedEmailSchema.parse(response.req.body).email,
      error: getFormError(statusCode, field),
    });
    sendPage(response.status(statusCode).set(headers), 'account-deletion', formHtml);
  }

  router.get(STYLE_SHEET_PATH, (_request, response) => response.type('css').send(STYLE_SHEET));
  for (const style of FONT_STYLES) {
    const font = readFont(style);
    router.get(`/fonts/${style}.ttf`, (_request, response) => response.type('ttf').send(font));
  }
  router.get('/privacy', (_request, response) => sendPage(response, 'privacy'));
  router.get('/terms', (_request, response) => sendPage(response, 'terms'));
  router.get('/account-deletion', (request, response) => {
    const locale = getPageLocale(request);
    sendPage(response, 'account-deletion', renderEmailForm({ locale, email: '' }));
  });

  router.post('/account-deletion', parseFormBody, async (request, response) => {
    try {
      const form = {
        locale: getPageLocale(request),
        email: parseInput(emailSchema, request.body?.email),
      };
      await sendCode(context, form, { purpose: 'account-deletion', clientIp: request.ip });
      sendPage(response, 'account-deletion', renderCodeForm(form));
    } catch (error) {
      sendFailedForm(response, 'email', error);
    }
  });

  router.post(CONFIRMATION_PATH, parseFormBody, async (request, response) => {
    try {
      const submission = parseInput(codeSubmissionSchema, request.body);
      await consumeCode(context, submission, { purpose: 'account-deletion', clientIp: request.ip });
      const isDeleted = await deleteAccount(context, submission.email);
      const { deleted, notFound } = LEGAL_TEXT[getPageLocale(request)].deletionForm;
      sendPage(response, 'account-deletion', renderSection(isDeleted ? deleted : notFound));
    } catch (error) {
      sendFailedForm(response, 'code', error);
    }
  });
}
