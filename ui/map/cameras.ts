import type { MapBounds } from '../../services/map/mapRenderer';

/** The provinces and the inhabited north. The High Arctic would shrink them to a strip. */
export const CANADA_BOUNDS: MapBounds = [-143, 41.7, -45, 66];

/** Shows about 170 km across a phone. */
export const LOCAL_ZOOM = 7;
