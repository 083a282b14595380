import type { Coordinates } from '../geometry/measurement';

/** An element of core/data/communities.json. */
export interface Community extends Coordinates {
  code: string;
  nameEn: string;
  nameFr: string;
  province: string;
  timeZone: string;
}
