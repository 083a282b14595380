import { groupUpcomingDays, selectUpcomingHours } from '@nordet/core/weather/upcomingPeriods';
import { memo, type ReactNode } from 'react';

import { WEATHER } from '../../state/feeds/resources';
import { useFeed } from '../../state/feeds/useFeed';
import { useCurrentLocation } from '../../state/location/useCurrentLocation';
import type { SelectablePlace } from '../../state/places/usePlaceSelection';
import { useNowMs } from '../../state/time/useNow';
import { Disclaimer } from '../components/Disclaimer';
import { ScrollScreen } from '../components/ScrollScreen';
import { HistoryLink } from '../history/HistoryLink';
import { LocationChip } from '../today/LocationChip';
import { WarningList } from '../warnings/WarningList';
import { AqhiCard } from './AqhiCard';
import { CurrentConditionsCard } from './CurrentConditionsCard';
import { DailyCard } from './DailyCard';
import { CurrentConditionsSkeleton, PeriodsSkeleton } from './ForecastSkeletons';
import { HourlyCard } from './HourlyCard';
import { PlaceHeader } from './PlaceHeader';
import { SunCard } from './SunCard';
import { WeatherFailureCard } from './WeatherFailureCard';

interface PlaceForecastProps {
  place: SelectablePlace;
  /** The width that the header leaves free for the place indicator. */
  indicatorWidth: number;
}

export const PlaceForecast = memo(function PlaceForecast({
  place,
  indicatorWidth,
}: PlaceForecastProps): ReactNode {
  const { point, timeZone } = place;
  const nowMs = useNowMs();
  const location = useCurrentLocation();
  const feed = useFeed(WEATHER, point);
  const weather = feed.data;
  const isLoading = feed.status === 'loading';
  const hasFailed = !isLoading && feed.status !== 'fresh' && !feed.isRevalidating;
  const days = groupUpcomingDays(weather?.daily ?? [], timeZone, nowMs);
  return (
    <ScrollScreen
      hasTabBar
      isRefreshable
      header={
        <PlaceHeader place={place} community={weather?.community} indicatorWidth={indicatorWidth} />
      }
    >
      {location.status === 'unavailable' && <LocationChip />}
      <WarningList place={place} />
      {hasFailed && <WeatherFailureCard feed={feed} timeZone={timeZone} />}
      {isLoading && <CurrentConditionsSkeleton />}
      {weather && (
        <CurrentConditionsCard weather={weather} today={days[0]} feed={feed} timeZone={timeZone} />
      )}
      <AqhiCard place={place} />
      {isLoading && <PeriodsSkeleton />}
      {weather && (
        <>
          <HourlyCard
            hours={selectUpcomingHours(weather.hourly, nowMs)}
            feed={feed}
            timeZone={timeZone}
          />
          <DailyCard days={days} feed={feed} timeZone={timeZone} />
          <SunCard weather={weather} timeZone={timeZone} />
        </>
      )}
      {!place.isCurrentLocation && <HistoryLink placeId={place.id} />}
      <Disclaimer />
    </ScrollScreen>
  );
});
