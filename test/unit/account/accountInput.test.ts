import { analyticsBatchSchema } from '@nordet/core/account/analyticsEvent';
import { applyCodeInput } from '@nordet/core/account/codeInput';
import { quietHoursSchema } from '@nordet/core/account/quietHours';
import { emailSchema } from '@nordet/core/account/signIn';
import { expect, it } from 'vitest';

it.each([
  ['a typed digit', '40', 2, '7', '407'],
  ['a digit typed after that of a filled cell', '40', 1, '07', '407'],
  ['a digit typed past an empty cell', '40', 5, '7', '407'],
  ['a letter', '40', 2, 'a', '40'],
  ['a pasted code', '40', 2, '123456', '123456'],
  ['a code pasted into a filled cell', '407999', 5, '9123456', '123456'],
  ['a code with spaces', '', 0, ' 123 456\n', '123456'],
  ['a code inside a sentence', '', 0, '123456 works for 10 minutes', '123456'],
])('applies %s to the code', (_description, code, index, text, expectedCode) => {
  expect(applyCodeInput(code, index, text)).toBe(expectedCode);
});

it.each([
  'marie',
  'marie@example.com, paul@example.com',
  'marie@example.com\r\nBcc: paul@example.com',
  'ma\0rie@example.com',
  `${'a'.repeat(250)}@example.com`,
])('refuses the address %j', (email) => {
  expect(emailSchema.safeParse(email).success).toBe(false);
});

it.each(['24:00', '7:00', '07:00:00'])('refuses quiet hours that start at %s', (start) => {
  const quietHours = { enabled: true, start, end: '08:00', timezone: 'America/Toronto' };

  expect(quietHoursSchema.safeParse(quietHours).success).toBe(false);
});

it('refuses NUL in an analytics property', () => {
  const events = [{ name: 'screen_viewed', properties: { screen: '\0' } }];

  expect(analyticsBatchSchema.safeParse({ events }).success).toBe(false);
});
