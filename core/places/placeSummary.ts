import type { AqhiReading } from '../aqhi/aqhiReading';
import { summarizeAqhi, type AqhiSummary } from '../aqhi/aqhiSummary';
import type { Community } from '../communities/community';
import type { FeedView } from '../feeds/feedView';
import { getReadingFreshness, type FeedState } from '../feeds/readingFreshness';
import { listNearbyItems, type Located } from '../geo/bearing';
import type { InterestProfile } from '../interests/interest';
import { findInterestMatches, listInterests, type InterestMatch } from '../interests/interestRules';
import { isSampleStale } from '../interests/samples';
import { resolveWarningStatus, type WarningStatus } from '../warnings/warningStatus';
import type { Warning } from '../warnings/warning';
import type { Observation, Weather } from '../weather/weather';
import type { Wildfire } from '../wildfires/wildfire';
import { getPlaceCommunity } from './placeCommunity';
import type { SavedPlace } from './savedPlace';

const WILDFIRE_RADIUS_KM = 50;

export interface PlaceFeeds {
  warnings: FeedView<Warning[]> & FeedState;
  weather: FeedView<Weather> & FeedState;
  aqhi: FeedView<AqhiReading> & FeedState;
  wildfires: FeedView<Wildfire[]> & FeedState;
}

export type CheckName = 'warnings' | 'wildfires' | 'interests';
export type CheckStatus = 'loading' | 'unavailable' | 'available';

/** What the Places tab knows about one place. */
export interface PlaceSummary {
  place: SavedPlace;
  community: Community;
  weatherStatus: CheckStatus;
  observation: Observation | null;
  isObservationStale: boolean;
  aqhiStatus: CheckStatus;
  aqhi: AqhiSummary | null;
  warningStatus: WarningStatus;
  /** Out-of-control fires within 50 km, nearest first. */
  wildfires: Located<Wildfire>[];
  matches: (InterestMatch & { isStale: boolean })[];
  /** An empty list above confirms "none" only when its check is "available". */
  checks: Record<CheckName, CheckStatus>;
}

/** Returns the worst status of `feeds`. */
function getCheckStatus(feeds: FeedState[]): CheckStatus {
  const unconfirmed = feeds.filter(({ status }) => status !== 'fresh' && status !== 'not-covered');
  if (unconfirmed.length === 0) {
    return 'available';
  }
  const isLoading = unconfirmed.every(
    ({ status, isRevalidating }) => status === 'loading' || isRevalidating,
  );
  return isLoading ? 'loading' : 'unavailable';
}

function listInterestFeeds(
  place: SavedPlace,
  profile: InterestProfile | null,
  feeds: PlaceFeeds,
): FeedState[] {
  return listInterests(profile, place.interests).map((interest) =>
    interest === 'air-quality' ? feeds.aqhi : feeds.weather,
  );
}

export function summarizePlace(
  place: SavedPlace,
  feeds: PlaceFeeds,
  profile: InterestProfile | null,
  nowMs: number,
): PlaceSummary {
  const community = feeds.weather.data?.community ?? getPlaceCommunity(place);
  const observation = feeds.weather.data?.observation ?? null;
  const warningStatus = resolveWarningStatus(feeds.warnings, place, nowMs);
  const uncontrolledFires = (feeds.wildfires.data ?? []).filter(
    ({ stage }) => stage === 'out-of-control',
  );
  const matches = findInterestMatches({
    weather: feeds.weather.data,
    aqhi: feeds.aqhi.data,
    profile,
    placeInterests: place.interests,
    dropOffTime: place.dropOffTime,
    timeZone: community.timeZone,
    nowMs,
  });

  function isMatchStale({ sample, measure }: InterestMatch): boolean {
    const feed = measure === 'aqhi' ? feeds.aqhi : feeds.weather;
    return isSampleStale(sample, nowMs) || getCheckStatus([feed]) === 'unavailable';
  }

  return {
    place,
    community,
    weatherStatus: getCheckStatus([feeds.weather]),
    observation,
    isObservationStale:
      observation !== null &&
      getReadingFreshness('observation', observation.observedAt, feeds.weather, nowMs) !==
        'current',
    aqhiStatus: getCheckStatus([feeds.aqhi]),
    aqhi: feeds.aqhi.data && summarizeAqhi(feeds.aqhi.data, feeds.aqhi, nowMs),
    warningStatus,
    wildfires: listNearbyItems(uncontrolledFires, place, WILDFIRE_RADIUS_KM),
    matches: matches.map((match) => ({ ...match, isStale: isMatchStale(match) })),
    checks: {
      warnings: warningStatus.status,
      wildfires: getCheckStatus([feeds.wildfires]),
      interests: getCheckStatus(listInterestFeeds(place, profile, feeds)),
    },
  };
}
