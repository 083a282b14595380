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
      instruction:
        'Enter this code on the deletion page to permanently delete your Nordet account.',
    },
    validity: `It works once, for ${CODE_LIFETIME_MINUTES} minutes. Don’t share it with anyone.`,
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
        'Entrez ce code sur la page de suppression pour supprimer définitivement votre compte Nordet.',
    },
    validity: `Il est valide une seule fois, pendant ${CODE_LIFETIME_MINUTES}\u00a0minutes. Ne le donnez à personne.`,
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
  <body style="margin:0;padding:32px 16px;background:#F4EFE6;color:#22365A;font:16px/1.5 system-ui,sans-serif">
    <div style="max-width:420px;margin:auto;padding:28px;border-radius:24px;background:#FFFFFF">
      <h1 style="margin:0;color:#0D2446;font-size:24px">Nordet</h1>
      <p>${instruction}</p>
      <p style="padding:14px;border-radius:16px;background:#E4F3FB;color:#0D2446;font-size:34px;font-weight:700;letter-spacing:8px;text-align:center">${code}</p>
      <p>${validity}</p>
      <p style="margin:0;color:#52688A;font-size:14px">${footnote}</p>
    </div>
  </body>
</html>`,
  };
}
