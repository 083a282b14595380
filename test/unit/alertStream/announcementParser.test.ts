import { expect, it } from 'vitest';

import { formatAnnouncement } from '../../../dev/server/fakeAnnouncementSource';
import { parseAnnouncedPath } from '../../../server/alertStream/announcementParser';

const PATH = '20270713/WXO-DD/alerts/cap/20270713/LAND/20/T_ONCN00_C_LAND_202707132040_01.cap';

it.each([
  ['before the path', `http://127.0.0.1 /${PATH}`],
  ['after the base URL', `http://127.0.0.1/ ${PATH}\n`],
])('reads the path when the slash is %s', (_position, fields) => {
  const announcement = { body: `20270713204200.123 ${fields}`, headers: { sum: 'd,0a1b' } };

  expect(parseAnnouncedPath(announcement)).toBe(PATH);
});

it.each(['R,0', 'L,0', 'm,0', 'r,0'])('ignores the file operation with sum=%s', (sum) => {
  expect(parseAnnouncedPath({ body: formatAnnouncement(PATH), headers: { sum } })).toBeNull();
});

it.each([
  ['is empty', ''],
  ['has a parent segment', 'alerts/cap/../../private/file.cap'],
  ['is percent-encoded', 'alerts/cap/%2e%2e/file.cap'],
  ['is a URL', `http://127.0.0.1/${PATH}`],
  ['has a query', `${PATH}?name=file.cap`],
  ['is not an alert', '20270713/WXO-DD/citypage_weather/ON/file.xml'],
  ['is too long', `alerts/cap/${'a/'.repeat(200)}file.cap`],
])('rejects a path that %s', (_problem, path) => {
  expect(parseAnnouncedPath({ body: formatAnnouncement(path), headers: {} })).toBeNull();
});
