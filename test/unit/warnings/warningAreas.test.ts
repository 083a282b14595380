import {
  composeWarning,
  narrowWarningToPoint,
  selectWarningsAtPoint,
} from '@nordet/core/warnings/warningAreas';
import { expect, it } from 'vitest';

import { MONTREAL, OTTAWA } from '../../builders/points';
import { buildSquare, buildWarning, buildWarningArea } from '../../builders/warning';

const IDENTITY = buildWarning();

it('takes the colour of the most severe active area', () => {
  const warning = composeWarning(IDENTITY, [
    buildWarningArea({ severityColour: 'yellow' }),
    buildWarningArea({ severityColour: 'red', status: 'ended' }),
    buildWarningArea({ severityColour: 'orange' }),
  ]);

  expect(warning?.severityColour).toBe('orange');
});

it('takes the text of the latest bulletin among areas of one colour', () => {
  const warning = composeWarning(IDENTITY, [
    buildWarningArea(),
    buildWarningArea({ issuedAt: '2027-07-13T20:40:00Z', textEn: 'Updated.' }),
  ]);

  expect(warning?.textEn).toBe('Updated.');
});

it('leaves ended areas out of an active warning’s zones', () => {
  const warning = composeWarning(IDENTITY, [
    buildWarningArea({ zoneId: 'active-zone' }),
    buildWarningArea({ zoneId: 'ended-zone', status: 'ended' }),
  ]);

  expect(warning?.zoneIds).toEqual(['active-zone']);
});

it('narrows a warning to the bulletin of the area at the point', () => {
  const montrealArea = buildWarningArea({ polygon: buildSquare(MONTREAL), textEn: 'Montréal.' });
  const warning = { ...IDENTITY, areas: [buildWarningArea(), montrealArea] };

  expect(narrowWarningToPoint(warning, MONTREAL)?.textEn).toBe('Montréal.');
});

it('selects no warning for a point outside its areas', () => {
  expect(selectWarningsAtPoint([buildWarning()], MONTREAL)).toEqual([]);
});

it('selects no warning that has ended at the point and continues elsewhere', () => {
  const areas = [
    buildWarningArea({ status: 'ended' }),
    buildWarningArea({ polygon: buildSquare(MONTREAL) }),
  ];

  expect(selectWarningsAtPoint([{ ...IDENTITY, areas }], OTTAWA)).toEqual([]);
});

it('selects the most severe warning first', () => {
  const watch = buildWarning({ id: 'watch', code: 'STV', type: 'watch' });

  const selected = selectWarningsAtPoint([watch, buildWarning({ id: 'warning' })], OTTAWA);

  expect(selected.map(({ id }) => id)).toEqual(['warning', 'watch']);
});
