import { expect, it } from 'vitest';

import { signInUser } from '../../support/signInUser';
import { createTestServer, type TestServer } from '../../support/testServer';
import { EMAIL, getWrongCode, requestCode } from '../auth/codeRequests';

async function requestDeletionCode({ api, inbox }: TestServer) {
  await api.post('/account-deletion', new URLSearchParams({ email: EMAIL }));
  return inbox.listMessages()[0].code ?? '';
}

function confirmDeletion({ api }: TestServer, code: string) {
  return api.post('/account-deletion/confirmation', new URLSearchParams({ email: EMAIL, code }));
}

it('serves each page in English and French', async () => {
  const { api } = await createTestServer();
  const paths = ['/privacy', '/terms', '/account-deletion'].flatMap((path) => [
    path,
    `${path}?locale=fr`,
  ]);

  const responses = await Promise.all(paths.map((path) => api.get(path)));

  expect(responses.map(({ data }) => data.match(/<h1>(.*)<\/h1>/)[1])).toEqual([
    'Privacy policy',
    'Politique de confidentialité',
    'Terms of use',
    'Conditions d’utilisation',
    'Delete your account',
    'Supprimer votre compte',
  ]);
});

it('serves the style sheet that a page links to', async () => {
  const { api } = await createTestServer();
  const [, path] = (await api.get('/terms')).data.match(/rel="stylesheet" href="(.*)"/);

  expect((await api.get(path)).headers['content-type']).toContain('text/css');
});

it('serves the fonts that the style sheet names', async () => {
  const { api } = await createTestServer();
  const urlMatches = [...(await api.get('/legal.css')).data.matchAll(/url\('(.*)'\)/g)];

  const responses = await Promise.all(urlMatches.map(([, path]) => api.get(path)));

  expect(responses.map(({ headers }) => headers['content-type'])).toEqual(['font/ttf', 'font/ttf']);
});

it('allows the style sheet in the security policy of a page', async () => {
  const { api } = await createTestServer();

  const { headers } = await api.get('/terms');

  expect(headers['content-security-policy']).toContain("style-src 'self'");
});

it('follows the language of the browser', async () => {
  const { api } = await createTestServer();

  const { data } = await api.get('/privacy', { headers: { 'accept-language': 'fr-CA,en;q=0.5' } });

  expect(data).toContain('<html lang="fr">');
});

it('deletes an account without the app', async () => {
  const server = await createTestServer();
  const phone = await signInUser(server, { email: EMAIL });

  await confirmDeletion(server, await requestDeletionCode(server));

  expect((await phone.api.get('/account')).status).toBe(401);
});

it('shows the form again after a wrong code', async () => {
  const server = await createTestServer();

  const { data } = await confirmDeletion(server, getWrongCode(await requestDeletionCode(server)));

  expect(data).toContain('<p role="alert">That code is wrong or has expired.</p>');
});

it('does not delete an account with a sign-in code', async () => {
  const server = await createTestServer();
  const phone = await signInUser(server, { email: EMAIL });

  await confirmDeletion(server, await requestCode(server));

  expect((await phone.api.get('/account')).status).toBe(200);
});

it('keeps an invalid address in the form as text', async () => {
  const { api } = await createTestServer();

  const { data } = await api.post(
    '/account-deletion',
    new URLSearchParams({ email: '"><b>marie' }),
  );

  expect(data).toContain('value="&quot;&gt;&lt;b&gt;marie"');
});
