import { compareSeverity, isCriticalWarning } from '@nordet/core/warnings/severity';
import { expect, it } from 'vitest';

import { buildWarning } from '../../builders/warning';

const WIND = { code: 'WDW', event: 'wind warning' };

it.each(['TRW', 'STW'])('treats the code %s as critical under any name', (code) => {
  expect(isCriticalWarning(buildWarning({ code, event: 'renamed warning' }))).toBe(true);
});

it.each(['hurricane warning', 'Tsunami Warning'])('treats a %s as critical by name', (event) => {
  expect(isCriticalWarning(buildWarning({ code: 'XYZ', event }))).toBe(true);
});

it('does not treat a tornado watch as critical', () => {
  const watch = buildWarning({ code: 'XYZ', type: 'watch', event: 'tornado watch' });

  expect(isCriticalWarning(watch)).toBe(false);
});

it('sorts a yellow critical warning before a red ordinary one', () => {
  const wind = buildWarning({ ...WIND, severityColour: 'red' });
  const thunderstorm = buildWarning({ severityColour: 'yellow' });

  expect([wind, thunderstorm].sort(compareSeverity)).toEqual([thunderstorm, wind]);
});

it.each([
  { code: 'TRW', event: 'tornado warning', severityColour: 'orange' },
  { code: '', event: 'tsunami warning', severityColour: null },
] as const)('sorts a $event before an orange thunderstorm warning', (overrides) => {
  const thunderstorm = buildWarning({ severityColour: 'orange' });
  const warning = buildWarning(overrides);

  expect([thunderstorm, warning].sort(compareSeverity)).toEqual([warning, thunderstorm]);
});

it('sorts by colour before type', () => {
  const warning = buildWarning({ ...WIND, severityColour: 'yellow' });
  const watch = buildWarning({ ...WIND, type: 'watch', severityColour: 'orange' });

  expect([warning, watch].sort(compareSeverity)).toEqual([watch, warning]);
});

it('sorts by type within a colour', () => {
  const advisory = buildWarning({ ...WIND, type: 'advisory' });
  const warning = buildWarning(WIND);

  expect([advisory, warning].sort(compareSeverity)).toEqual([warning, advisory]);
});
