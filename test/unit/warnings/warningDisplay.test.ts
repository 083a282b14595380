import { getWarningTone } from '@nordet/core/warnings/warningDisplay';
import { expect, it } from 'vitest';

it.each([
  ['warning', 'tsunami warning', 'red'],
  ['statement', 'special weather statement', 'statement'],
] as const)('gives a %s without a color, "%s", the tone %s', (type, event, expectedTone) => {
  expect(getWarningTone({ type, event, severityColour: null })).toBe(expectedTone);
});
