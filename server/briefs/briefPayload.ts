import type { AqhiReading } from '@nordet/core/aqhi/aqhiReading';
import { composeBrief } from '@nordet/core/brief/brief';
import { roundCoordinates } from '@nordet/core/geo/coordinates';
import type { PushPayload } from '@nordet/core/notifications/pushPayload';
import { summarizePlace, type PlaceFeeds } from '@nordet/core/places/placeSummary';
import type { SavedPlace } from '@nordet/core/places/savedPlace';
import { formatTimestamp } from '@nordet/core/time/timestamp';
import type { Warning } from '@nordet/core/warnings/warning';
import type { Weather } from '@nordet/core/weather/weather';
import type { Wildfire } from '@nordet/core/wildfires/wildfire';

import type { PointReader } from '../feeds/pointReader';
import type { DueBrief } from './briefRepository';
import { MAX_BRIEF_DELAY_MS } from './briefSchedule';

export interface BriefReaders {
  readWarnings: PointReader<Warning[]>;
  readWeather: PointReader<Weather>;
  readAqhi: PointReader<AqhiReading>;
  readWildfires: PointReader<Wildfire[]>;
}

/** Reads what the app fetches for `place`, so that the brief agrees with the Places tab. */
function readPlaceFeeds(readers: BriefReaders, place: SavedPlace): PlaceFeeds {
  const point = roundCoordinates(place);
  return {
    warnings: readers.readWarnings(point),
    weather: readers.readWeather(point),
    aqhi: readers.readAqhi(point),
    wildfires: readers.readWildfires(point),
  };
}

/** Returns null if the user gets no brief today. */
export function createBriefPayload(
  readers: BriefReaders,
  { isPro, hasDevice, profile, locale, timezone, onlyWhenNeeded, dueAt }: DueBrief,
  places: SavedPlace[],
  nowMs: number,
): PushPayload | null {
  const expiresAtMs = dueAt.getTime() + MAX_BRIEF_DELAY_MS;
  if (!isPro || !hasDevice || places.length === 0 || expiresAtMs <= nowMs) {
    return null;
  }
  const summaries = places.map((place) =>
    summarizePlace(place, readPlaceFeeds(readers, place), { profile, tier: 'pro' }, nowMs),
  );
  const brief = composeBrief(summaries, { locale, nowMs, deviceTimeZone: timezone });
  if (onlyWhenNeeded && !brief.isNeeded) {
    return null;
  }
  return {
    title: brief.title,
    body: brief.body,
    data: { kind: 'brief' },
    channel: 'brief',
    // Today's brief replaces an unread one from yesterday.
    collapseId: 'morning-brief',
    expiresAt: formatTimestamp(expiresAtMs),
  };
}
