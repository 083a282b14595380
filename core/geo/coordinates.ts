import { distance } from 'geokdbush';
import { z } from 'zod';

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** The side of the grid cell, about 1 km, that is all the server learns of a position. */
export const CELL_SIZE_DEG = 0.01;

export function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: Math.round(lat * 100) / 100, lon: Math.round(lon * 100) / 100 };
}

export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  return distance(from.lon, from.lat, to.lon, to.lat);
}
