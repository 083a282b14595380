import { LEGAL_PAGES } from '@nordet/core/account/legalPages';

import { buildCodeMail } from '../../server/mail/codeMail';
import { EMAIL } from '../e2e/support/accountActions';
import { captureState } from './support/captureState';

for (const legalPage of LEGAL_PAGES) {
  captureState(
    `legal-${legalPage}`,
    async ({ page }) => {
      await page.goto(`${process.env.E2E_API_URL}/${legalPage}`);
    },
    { height: 1400 },
  );
}

captureState('legal-wrong-code', async ({ page }) => {
  await page.goto(`${process.env.E2E_API_URL}/account-deletion`);
  await page.getByRole('textbox').fill(EMAIL);
  await page.getByRole('button').click();
  await page.getByRole('textbox', { name: /code/i }).fill('407123');
  await page.getByRole('button').click();
  await page.getByRole('alert').waitFor();
});

captureState('mail-sign-in', ({ page, locale }) =>
  page.setContent(buildCodeMail('407123', 'sign-in', locale).html),
);
