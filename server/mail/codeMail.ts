import { CODE_LIFETIME_MINUTES } from '@nordet/core/account/signIn';
import type { Locale } from '@nordet/core/locale/locale';

import type { CodePurpose } from '../auth/codeRepository';
import type { MailContent } from './mailer';

const MAIL_TEXT = {
  en: {
    'sign-in': {
      subject: 'is your Nordet sign-in code',
      instruction: 'Enter this code in Nordet to sign in.',
    },
    'account-deletion': {
      subject: 'is your code to delete your Nordet account',
      instruction: 'Enter this code on the web page to permanently delete your Nordet account.',
    },
    validity: `It works once and expires in ${CODE_LIFETIME_MINUTES} minutes. Don’t share it with anyone.`,
    footnote: 'If you didn’t ask for this code, you can ignore this email.',
  },
  fr: {
    'sign-in': {
      subject: 'est votre code de connexion Nordet',
      instruction: 'Entrez ce code dans Nordet pour vous connecter.',
    },
    'account-deletion': {
      subject: 'est votre code pour supprimer votre compte Nordet',
      instruction:
        'Entrez ce code sur la page Web pour supprimer définitivement votre compte Nordet.',
    },
    validity: `Il est à usage unique et expire dans ${CODE_LIFETIME_MINUTES}\u00a0minutes. Ne le communiquez à personne.`,
    footnote: 'Si vous n’avez pas demandé ce code, vous pouvez ignorer ce courriel.',
  },
};

export function buildCodeMail(code: string, purpose: CodePurpose, locale: Locale): MailContent {
  const { validity, footnote } = MAIL_TEXT[locale];
  const { subject, instruction } = MAIL_TEXT[locale][purpose];
  return {
    subject: `${code} ${subject}`,
    text: [instruction, code, validity, footnote].join('\n\n'),
    // Mail clients ignore style sheets.
    html: `<!doctype html>
<html lang="${locale}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
  </head>
  <body style="margin:0;padding:32px 16px;background:#F4EFE6;color:#22365A;font:16px/1.5 system-ui,sans-serif">
    <div style="max-width:460px;margin:auto;border-radius:24px;background:#FFFFFF">
      <h1 style="margin:0;padding:22px 24px;border-radius:24px 24px 0 0;background:#0D2446;color:#FFFFFF;font-size:24px">Nordet</h1>
      <div style="padding:24px">
        <p style="margin:0">${instruction}</p>
        <p style="padding:14px 0 14px 8px;border-radius:16px;background:#E4F3FB;color:#0D2446;font-size:34px;font-weight:700;letter-spacing:8px;text-align:center">${code}</p>
        <p>${validity}</p>
        <p style="margin:0;color:#52688A;font-size:14px">${footnote}</p>
      </div>
    </div>
  </body>
</html>`,
  };
}
