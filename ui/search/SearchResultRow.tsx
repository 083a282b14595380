import { getDistanceKm, type Coordinates } from '@nordet/core/geo/coordinates';
import { getLocalized } from '@nordet/core/locale/locale';
import { formatNumber } from '@nordet/core/locale/numberFormat';
import { getCommunityName, getPlaceCommunity } from '@nordet/core/places/placeCommunity';
import { findDuplicatePlace } from '@nordet/core/places/placeLimits';
import type { PlaceDraft } from '@nordet/core/places/savedPlace';
import type { SearchResult } from '@nordet/core/search/searchIndex';
import type { ReactNode } from 'react';

import { useSavedPlaces } from '../../state/places/useSavedPlaces';
import { useLocale, useTranslator } from '../../state/settings/preferences';
import { Chip } from '../components/Chip';
import { joinDetails } from '../components/joinDetails';
import { ListRow } from '../components/ListRow';

interface SearchResultRowProps {
  result: SearchResult;
  /** The point that the distance is measured from. */
  origin: Coordinates | null;
  onSelect(draft: PlaceDraft): void;
}

export function SearchResultRow({ result, origin, onSelect }: SearchResultRowProps): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const { places } = useSavedPlaces();
  const { lat, lon, communityCode, province } = result;
  const name = getLocalized(result, 'name', locale);
  const distance = origin && formatNumber(Math.max(1, getDistanceKm(origin, result)), locale);
  const position = joinDetails(
    t(`common.provinces.${province}`),
    distance && t('search.distance', { distance }),
  );
  const community = getCommunityName(getPlaceCommunity(result), locale);
  const subtitle =
    communityCode === null ? `${position}\n${t('places.forecastFor', { community })}` : position;

  if (findDuplicatePlace(places, result)) {
    return (
      <ListRow icon="location" title={name} subtitle={subtitle}>
        <Chip size="small" tone="accent" icon="checkmark" label={t('search.saved')} />
      </ListRow>
    );
  }
  return (
    <ListRow
      icon="location-outline"
      title={name}
      subtitle={subtitle}
      trailingIcon="add-circle"
      trailingIconSize={28}
      onPress={() => onSelect({ name, lat, lon, communityCode })}
    />
  );
}
