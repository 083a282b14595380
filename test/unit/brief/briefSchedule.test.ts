import { createDefaultBriefSettings } from '@nordet/core/brief/briefSettings';
import { expect, it } from 'vitest';

import { scheduleNextBrief } from '../../../server/briefs/briefSchedule';

it.each([
  ['after clocks go forward', 'America/Toronto', '07:00', '2027-03-13T12:00Z', '2027-03-14T11:00Z'],
  ['after clocks go back', 'America/Toronto', '07:00', '2027-11-06T11:00Z', '2027-11-07T12:00Z'],
  ['at a skipped time', 'America/Toronto', '02:30', '2027-03-13T07:30Z', '2027-03-14T07:30Z'],
  ['at a repeated time', 'America/Toronto', '01:30', '2027-11-06T05:30Z', '2027-11-07T05:30Z'],
  ['after a repeated time', 'America/Toronto', '01:30', '2027-11-07T05:30Z', '2027-11-08T06:30Z'],
  ['on year-round time', 'America/Vancouver', '07:00', '2027-01-07T14:00Z', '2027-01-08T14:00Z'],
  ['in a half-hour zone', 'America/St_Johns', '07:00', '2027-01-08T05:00Z', '2027-01-08T10:30Z'],
])('schedules the brief %s', (_description, timezone, time, after, expectedDueAt) => {
  const settings = { ...createDefaultBriefSettings(timezone), time };

  const { dueAt } = scheduleNextBrief(settings, null, Date.parse(after));

  expect(dueAt).toEqual(new Date(expectedDueAt));
});
