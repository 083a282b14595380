import type { Community } from '../communities/community';
import { findCommunity, findNearestCommunity } from '../communities/communityList';
import type { Coordinates } from '../geo/coordinates';
import { getLocalized, localeSchema, type Locale } from '../locale/locale';
import type { PlaceDraft } from './savedPlace';

// The provider names central Ottawa after two suburbs, which reads as another place.
const CENTRAL_OTTAWA_CODE = 'on-118';

/** Returns the community whose forecast and time zone `place` uses. */
export function getPlaceCommunity(
  place: Coordinates & { communityCode?: string | null },
): Community {
  const community =
    findCommunity(place.communityCode ?? '') ?? findNearestCommunity(place)?.community;
  if (community === undefined) {
    throw new Error('COMMUNITIES is empty');
  }
  return community;
}

/** Returns the name without its qualifier: "Ottawa" for "Ottawa (Kanata - Orléans)". */
export function getShortCommunityName(community: Community, locale: Locale): string {
  const name = getLocalized(community, 'name', locale);
  return name.replace(/ \(.*\)$/, '');
}

/** Returns the name under which `community` is listed and saved. */
export function getCommunityName(community: Community, locale: Locale): string {
  return community.code === CENTRAL_OTTAWA_CODE
    ? getShortCommunityName(community, locale)
    : getLocalized(community, 'name', locale);
}

/** Returns the user's name for `place`. A community that was not renamed follows `locale`. */
export function getPlaceName({ name, communityCode }: PlaceDraft, locale: Locale): string {
  const community = findCommunity(communityCode ?? '');
  const hasDefaultName =
    community !== null &&
    localeSchema.options.some((option) => getCommunityName(community, option) === name);
  return hasDefaultName ? getCommunityName(community, locale) : name;
}
