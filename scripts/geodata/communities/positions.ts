import { type Coordinates, getDistanceKm } from '../geometry/measurement';

/** A GeoNames place of the same name that is farther than this from the site is another town. */
const MAX_NAMESAKE_DISTANCE_KM = 15;
const MAX_POSITION_ERROR_KM = 10;

interface PositionEvidence {
  current: Coordinates;
  earlier: Coordinates | undefined;
  /** GeoNames places with the site's name and province. */
  namesakes: Coordinates[];
  /** True if another site has exactly the `current` position. */
  isShared: boolean;
}

/**
 * Returns the best position for a site. The current site list puts many sites at their forecast
 * region's center or on a neighbouring town: Valemount is listed at McBride, 80 km away.
 */
export function resolvePosition(evidence: PositionEvidence): Coordinates {
  const { current, earlier = current, namesakes, isShared } = evidence;
  const namesake = namesakes.find((place) =>
    [current, earlier].some((listed) => getDistanceKm(listed, place) <= MAX_NAMESAKE_DISTANCE_KM),
  );
  const reference = namesake ?? earlier;
  const isWrong = isShared || getDistanceKm(current, reference) > MAX_POSITION_ERROR_KM;
  return isWrong ? reference : current;
}
