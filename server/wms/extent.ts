/** A bounding box in degrees. */
export interface Extent {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** Holds every Canadian radar's range, and the US weather within 300 km of southern Ontario. */
export const NATIONAL_EXTENT: Extent = { west: -140.6, south: 38.9, east: -50.7, north: 64.1 };
