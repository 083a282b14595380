import { getSearchIndex } from '@nordet/core/search/searchIndex';
import { listDefaultResults, searchPlaces } from '@nordet/core/search/searchPlaces';
import { expect, it } from 'vitest';

import { BAKER_LAKE } from '../../builders/points';

function listLabels(query: string) {
  return searchPlaces(query).results.map(({ nameEn, province }) => `${nameEn}, ${province}`);
}

it.each([
  ['montreal', 'Montréal, QC'],
  ['  MONTRÉAL ', 'Montréal, QC'],
  ['mont', 'Montréal, QC'],
  ['ST JOHNS', "St. John's, NL"],
  ["saint john's", "St. John's, NL"],
  ['st. john’s', "St. John's, NL"],
  ['st john', 'Saint John, NB'],
  ['trois rivieres', 'Trois-Rivières, QC'],
  ['sault ste marie', 'Sault Ste. Marie, ON'],
  ['sault sainte-marie', 'Sault Ste. Marie, ON'],
  ['ft mcmurray', 'Fort McMurray, AB'],
  ['london, on', 'London, ON'],
  ['windsor nova scotia', 'Windsor, NS'],
  ['windsor, n.-é.', 'Windsor, NS'],
  ['Victoria, B.C., Canada', 'Victoria, BC'],
  ['ottawa', 'Ottawa, ON'],
  ['quebec city', 'Québec, QC'],
  ['grand sudbury', 'Greater Sudbury, ON'],
  ['sudbury', 'Greater Sudbury, ON'],
  ['surrey', 'Surrey, BC'],
  ['burnaby', 'Burnaby, BC'],
  ['brossard', 'Brossard, QC'],
])('matches "%s" with %s first', (query, expectedLabel) => {
  expect(searchPlaces(query).match).not.toBe('none');
  expect(listLabels(query)[0]).toBe(expectedLabel);
});

it.each([
  ['Ottowa', 'Ottawa, ON'],
  ['Tornoto', 'Toronto, ON'],
  ['winipeg, mb', 'Winnipeg, MB'],
])('corrects "%s" to %s', (query, expectedLabel) => {
  expect(listLabels(query)[0]).toBe(expectedLabel);
});

it.each([
  'Seattle',
  'New York',
  'Portland, OR',
  'Boston',
  'Detroit',
  'Vancouver, WA',
  'London, UK',
  '?!',
  '東京',
])('reports no match for "%s"', (query) => {
  expect(searchPlaces(query).match).toBe('none');
});

it('reports a prefix of a Canadian name as a partial match', () => {
  expect(searchPlaces('Buffalo').match).toBe('partial');
});

it('lists same-name communities before the town', () => {
  expect(listLabels('windsor').slice(0, 3)).toEqual(['Windsor, ON', 'Windsor, NS', 'Windsor, QC']);
});

it('finds every bundled place by its name and province', () => {
  const unreachableResults = getSearchIndex()
    .map(({ result }) => result)
    .filter(
      (result) => !searchPlaces(`${result.nameFr}, ${result.province}`).results.includes(result),
    );

  expect(unreachableResults).toEqual([]);
});

it('offers the nearest place before any query', () => {
  expect(listDefaultResults(BAKER_LAKE)[0].nameEn).toBe('Baker Lake');
});
