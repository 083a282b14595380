import type { Tier } from '../account/tier';
import type { AqhiReading } from '../aqhi/aqhiReading';
import { summarizeAqhi, type AqhiSummary } from '../aqhi/aqhiSummary';
import type { Community } from '../communities/community';
import type { FeedView } from '../feeds/feedView';
import { getReadingFreshness, type FeedState } from '../feeds/readingFreshness';
import { listNearbyItems, type Located } from '../geo/bearing';
import type { Interest, InterestProfile } from '../interests/interest';
import { findInterestMatches, listInterests, type InterestMatch } from '../interests/interestRules';
import { getActiveInterestSettings } from '../interests/placeInterests';
import { DAILY_PERIOD_MS, isSampleStale } from '../interests/samples';
import { resolveWarningStatus, type PlaceWarningStatus } from '../warnings/warningStatus';
import type { Warning } from '../warnings/warning';
import type { DailyPeriod, Observation, Weather } from '../weather/weather';
import type { Wildfire } from '../wildfires/wildfire';
import { getPlaceCommunity } from './placeCommunity';
import type { SavedPlace } from './savedPlace';

const WILDFIRE_RADIUS_KM = 50;

export interface PlaceFeeds {
  warnings: FeedView<Warning[]>;
  weather: FeedView<Weather>;
  aqhi: FeedView<AqhiReading>;
  wildfires: FeedView<Wildfire[]>;
}

export type CheckName = 'warnings' | 'tsunamis' | 'wildfires' | 'interests';
type CheckStatus = 'loading' | 'unavailable' | 'available';

/** What the Places tab knows about one place. */
export interface PlaceSummary {
  place: SavedPlace;
  community: Community;
  weatherStatus: CheckStatus;
  observation: Observation | null;
  isObservationStale: boolean;
  /** The first forecast day or night that has not ended. */
  currentPeriod: DailyPeriod | null;
  aqhiStatus: CheckStatus;
  aqhi: AqhiSummary | null;
  warningStatus: PlaceWarningStatus;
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

function listInterestFeeds(interests: Interest[], { weather, aqhi }: PlaceFeeds): FeedState[] {
  const usesWeather = interests.some((interest) => interest !== 'air-quality');
  const usesAqhi = interests.includes('air-quality') || interests.includes('school-drop-off');
  return [...(usesWeather ? [weather] : []), ...(usesAqhi ? [aqhi] : [])];
}

function findCurrentPeriod(weather: Weather | null, nowMs: number): DailyPeriod | null {
  return weather?.daily.find(({ start }) => Date.parse(start) + DAILY_PERIOD_MS > nowMs) ?? null;
}

export function summarizePlace(
  place: SavedPlace,
  feeds: PlaceFeeds,
  { profile, tier }: { profile: InterestProfile | null; tier: Tier },
  nowMs: number,
): PlaceSummary {
  const community = feeds.weather.data?.community ?? getPlaceCommunity(place);
  const observation = feeds.weather.data?.observation ?? null;
  const warningStatus = resolveWarningStatus(feeds.warnings, place, nowMs);
  const uncontrolledFires = (feeds.wildfires.data ?? []).filter(
    ({ stage }) => stage === 'out-of-control',
  );
  const { interests, dropOffTime } = getActiveInterestSettings(place, tier);
  const matches = findInterestMatches({
    weather: feeds.weather.data,
    aqhi: feeds.aqhi.data,
    profile,
    placeInterests: interests,
    dropOffTime,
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
    currentPeriod: findCurrentPeriod(feeds.weather.data, nowMs),
    aqhiStatus: getCheckStatus([feeds.aqhi]),
    aqhi: feeds.aqhi.data && summarizeAqhi(feeds.aqhi.data, feeds.aqhi, nowMs),
    warningStatus,
    wildfires: listNearbyItems(uncontrolledFires, place, WILDFIRE_RADIUS_KM),
    matches: matches.map((match) => ({ ...match, isStale: isMatchStale(match) })),
    checks: {
      warnings: warningStatus.status,
      tsunamis: warningStatus.areTsunamiAlertsUnavailable ? 'unavailable' : 'available',
      wildfires: getCheckStatus([feeds.wildfires]),
      interests: getCheckStatus(listInterestFeeds(listInterests(profile, interests), feeds)),
    },
  };
}
