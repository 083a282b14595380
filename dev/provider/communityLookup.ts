import type { Community } from '@nordet/core/communities/community';
import { COMMUNITIES } from '@nordet/core/communities/communityList';

export function getCommunityByName(nameEn: string): Community {
  const community = COMMUNITIES.find((candidate) => candidate.nameEn === nameEn);
  if (community === undefined) {
    throw new Error(`No community has nameEn="${nameEn}"`);
  }
  return community;
}
