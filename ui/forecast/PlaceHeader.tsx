import type { Community } from '@nordet/core/communities/community';
import { getDistanceKm } from '@nordet/core/geo/coordinates';
import { getLocalized } from '@nordet/core/locale/locale';
import { formatNumber } from '@nordet/core/locale/numberFormat';
import { formatTime } from '@nordet/core/locale/timeFormat';
import { getPlaceCommunity } from '@nordet/core/places/placeCommunity';
import { getLocalTime } from '@nordet/core/time/timeZone';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SelectablePlace } from '../../state/places/usePlaceSelection';
import { useTranslator } from '../../state/settings/preferences';
import { useTimeFormat } from '../../state/time/useNow';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';

/** A point closer than this to a community's center is in that community. */
const COMMUNITY_RADIUS_KM = 5;
// The header does not scroll, so it must leave room for the warnings at the largest text size.
const MAX_TITLE_SCALE = 1.15;
const MAX_SUBTITLE_SCALE = 1.4;

interface PlaceHeaderProps {
  place: SelectablePlace;
  /** The community that the forecast is for. It defaults to the nearest one. */
  community?: Community;
  indicatorWidth: number;
}

export function PlaceHeader({
  place,
  community = getPlaceCommunity(place.point),
  indicatorWidth,
}: PlaceHeaderProps): ReactNode {
  const t = useTranslator();
  const timeFormat = useTimeFormat(place.timeZone);
  const { locale, nowMs, deviceTimeZone } = timeFormat;
  const isInOtherZone =
    getLocalTime(nowMs, place.timeZone).time !== getLocalTime(nowMs, deviceTimeZone).time;

  function describeCommunity(): string {
    const name = getLocalized(community, 'name', locale);
    const distanceKm = getDistanceKm(place.point, community);
    if (distanceKm >= COMMUNITY_RADIUS_KM) {
      return t('forecast.sourceCommunity', {
        community: name,
        distance: formatNumber(distanceKm, locale),
      });
    }
    const province = t(`common.provinces.${community.province}`);
    if (name === place.name) {
      return province;
    }
    // Under the title "Ottawa", "Ottawa (Kanata - Orléans)" needs only its qualifier.
    const prefix = `${place.name} (`;
    return `${name.startsWith(prefix) ? name.slice(prefix.length, -1) : name}, ${province}`;
  }

  return (
    <View style={[styles.header, { marginRight: indicatorWidth + SPACING.small }]}>
      <AppText variant="title" role="heading" maxScale={MAX_TITLE_SCALE}>
        {place.name}
      </AppText>
      <AppText variant="caption" maxScale={MAX_SUBTITLE_SCALE}>
        {describeCommunity()}
        {isInOtherZone && ` · ${formatTime(nowMs, timeFormat)}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.small },
});
