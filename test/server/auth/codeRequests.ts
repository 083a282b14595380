import type { TestServer } from '../../support/testServer';

export const EMAIL = 'marie@example.com';

export function postCodeRequest({ api }: TestServer, email = EMAIL, locale = 'en') {
  return api.post('/auth/code', { email, locale });
}

/** Returns the code that reached the SMTP server. */
export async function requestCode(server: TestServer, email = EMAIL, locale = 'en') {
  await postCodeRequest(server, email, locale);
  return server.inbox.listMessages()[0].code ?? '';
}

export function verifyCode({ api }: TestServer, code: string, email = EMAIL) {
  return api.post('/auth/verify', { email, code });
}

export function getWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

export function repeatRequest<Result>(
  count: number,
  sendRequest: (index: number) => Promise<Result>,
) {
  return Promise.all(Array.from({ length: count }, (_, index) => sendRequest(index)));
}
