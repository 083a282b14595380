import { distance as getEditDistance } from 'fastest-levenshtein';

import { listNearbyItems } from '../geo/bearing';
import type { Coordinates } from '../geo/coordinates';
import { findProvinces } from './provinceNames';
import { getSearchIndex, type SearchEntry, type SearchResult } from './searchIndex';
import { splitWords } from './searchText';

export const MAX_QUERY_LENGTH = 80;
const MAX_RESULT_COUNT = 12;
/** Few enough that the Canada-only message below them stays above the keyboard. */
const MAX_SUGGESTION_COUNT = 2;
const LETTERS_PER_TYPO = 3;
const MAX_TYPO_COUNT = 2;
const DEFAULT_RESULT_COUNT = 4;
const NEARBY_RESULT_COUNT = 2;
const NEARBY_RADIUS_KM = 100;

export interface SearchOutcome {
  /** "partial" results start with the query. With "none", `results` are spelling suggestions. */
  match: 'exact' | 'partial' | 'none';
  results: SearchResult[];
}

function matchEntries(entries: SearchEntry[], queryKey: string): SearchOutcome | null {
  const hasPrefix = (keys: string[]): boolean => keys.some((key) => key.startsWith(queryKey));
  const matches = entries
    .filter(({ nameKeys, suffixKeys }) => hasPrefix(nameKeys) || hasPrefix(suffixKeys))
    .map(({ result, nameKeys }) => ({
      result,
      isExact: nameKeys.includes(queryKey),
      isCommunity: result.communityCode !== null,
      isNamePrefix: hasPrefix(nameKeys),
    }))
    .sort(
      (left, right) =>
        Number(right.isExact) - Number(left.isExact) ||
        Number(right.isCommunity) - Number(left.isCommunity) ||
        Number(right.isNamePrefix) - Number(left.isNamePrefix),
    );
  const [bestMatch] = matches;
  if (bestMatch === undefined) {
    return null;
  }
  return {
    match: bestMatch.isExact ? 'exact' : 'partial',
    results: matches.slice(0, MAX_RESULT_COUNT).map(({ result }) => result),
  };
}

/** Reads the trailing `words` as a province, as in "london on" or "sydney nova scotia". */
function matchWithProvince(words: string[]): SearchOutcome | null {
  for (let nameWordCount = words.length - 1; nameWordCount > 0; nameWordCount--) {
    const provinces = findProvinces(words.slice(nameWordCount).join(''));
    if (provinces.length === 0) {
      continue;
    }
    const entries = getSearchIndex().filter(({ result }) => provinces.includes(result.province));
    const outcome = matchEntries(entries, words.slice(0, nameWordCount).join(''));
    if (outcome !== null) {
      return outcome;
    }
  }
  return null;
}

function listSuggestions(queryKey: string): SearchResult[] {
  const maxTypoCount = Math.min(MAX_TYPO_COUNT, Math.floor(queryKey.length / LETTERS_PER_TYPO));
  const countTypos = (key: string): number =>
    Math.abs(key.length - queryKey.length) > maxTypoCount
      ? Infinity
      : getEditDistance(key, queryKey);
  return getSearchIndex()
    .filter(({ nameKeys }) => nameKeys.some((key) => countTypos(key) <= maxTypoCount))
    .map(({ result, nameKeys }) => ({ result, typoCount: Math.min(...nameKeys.map(countTypos)) }))
    .sort((left, right) => left.typoCount - right.typoCount)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ result }) => result);
}

/** Searches the bundled communities and towns. Text past MAX_QUERY_LENGTH is ignored. */
export function searchPlaces(query: string): SearchOutcome {
  const text = query
    .slice(0, MAX_QUERY_LENGTH)
    .trim()
    .replace(/[,\s]canada$/i, '');
  const words = splitWords(text);
  if (words.length === 0) {
    return { match: 'none', results: [] };
  }
  const outcome = matchEntries(getSearchIndex(), words.join('')) ?? matchWithProvince(words);
  const [name = ''] = text.split(',');
  return outcome ?? { match: 'none', results: listSuggestions(splitWords(name).join('')) };
}

/** Returns what to offer before any query: the places nearest to `origin`, then the largest cities. */
export function listDefaultResults(origin: Coordinates | null): SearchResult[] {
  const results = getSearchIndex().map(({ result }) => result);
  const nearbyResults = origin
    ? listNearbyItems(results, origin, NEARBY_RADIUS_KM).map(({ item }) => item)
    : [];
  return [...new Set([...nearbyResults.slice(0, NEARBY_RESULT_COUNT), ...results])].slice(
    0,
    DEFAULT_RESULT_COUNT,
  );
}
