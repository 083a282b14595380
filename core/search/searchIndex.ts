import type { Community, Province } from '../communities/community';
import { COMMUNITIES } from '../communities/communityList';
import { getTowns, type Town } from '../communities/townList';
import type { Coordinates } from '../geo/coordinates';
import { getCommunityName } from '../places/placeCommunity';
import { listSpellings, splitWords } from './searchText';

/** The community list has no populations, so these rank first, in this order. */
const MAJOR_CITIES = [
  'Toronto, ON',
  'Montréal, QC',
  'Vancouver, BC',
  'Calgary, AB',
  'Ottawa, ON',
  'Edmonton, AB',
  'Winnipeg, MB',
  'Québec, QC',
  'Hamilton, ON',
  'Kitchener-Waterloo, ON',
  'London, ON',
  'Halifax, NS',
  'Windsor, ON',
  'Victoria, BC',
  'Saskatoon, SK',
  'Regina, SK',
  'Kelowna, BC',
  'Sherbrooke, QC',
  "St. John's, NL",
];

const ALTERNATE_NAMES: Partial<Record<string, string[]>> = {
  'Québec, QC': ['Quebec City', 'Ville de Québec'],
  'Saint John, NB': ['Saint-Jean'],
  "St. John's, NL": ['Saint-Jean de Terre-Neuve'],
};

/** A community, or a town when `communityCode` is null. */
export interface SearchResult extends Coordinates {
  nameEn: string;
  nameFr: string;
  province: Province;
  communityCode: string | null;
}

/** Keys have no spaces, so "la salle" and "lasalle" are equal. */
export interface SearchEntry {
  result: SearchResult;
  /** Each spelling of each name. */
  nameKeys: string[];
  /** The same, from each word after the first: "sudbury" for "Greater Sudbury". */
  suffixKeys: string[];
}

function createEntry(result: SearchResult, names: string[]): SearchEntry {
  const spellings = [...new Set(names)].flatMap((name) => listSpellings(splitWords(name)));
  return {
    result,
    nameKeys: spellings.map((words) => words.join('')),
    suffixKeys: spellings.flatMap((words) =>
      words.slice(1).map((_, index) => words.slice(index + 1).join('')),
    ),
  };
}

function getCityLabel({ nameEn, province }: SearchResult): string {
  return `${nameEn}, ${province}`;
}

function createCommunityEntry(community: Community): SearchEntry {
  const { code, province, lat, lon } = community;
  const nameEn = getCommunityName(community, 'en');
  const nameFr = getCommunityName(community, 'fr');
  const result = { nameEn, nameFr, province, lat, lon, communityCode: code };
  const alternateNames = ALTERNATE_NAMES[getCityLabel(result)] ?? [];
  return createEntry(result, [nameEn, community.nameEn, community.nameFr, ...alternateNames]);
}

function createTownEntry({ name, province, lat, lon }: Town): SearchEntry {
  return createEntry({ nameEn: name, nameFr: name, province, lat, lon, communityCode: null }, [
    name,
  ]);
}

function getSizeRank({ result }: SearchEntry): number {
  const index = MAJOR_CITIES.indexOf(getCityLabel(result));
  return index === -1 ? MAJOR_CITIES.length : index;
}

function buildSearchIndex(): SearchEntry[] {
  const communityEntries = COMMUNITIES.map(createCommunityEntry).sort(
    (left, right) =>
      getSizeRank(left) - getSizeRank(right) ||
      left.result.nameEn.length - right.result.nameEn.length,
  );
  return [...communityEntries, ...getTowns().map(createTownEntry)];
}

let searchIndex: SearchEntry[] | undefined;

/** Returns major cities, then other communities by name length, then towns by population. */
export function getSearchIndex(): SearchEntry[] {
  searchIndex ??= buildSearchIndex();
  return searchIndex;
}
