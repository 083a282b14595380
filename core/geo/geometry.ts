import { z } from 'zod';

function isPosition(value: unknown): boolean {
  return Array.isArray(value) && value.length >= 2 && value.every(Number.isFinite);
}

function isRing(value: unknown): boolean {
  return Array.isArray(value) && value.length >= 4 && value.every(isPosition);
}

// A schema for each position would block a phone's JavaScript thread on the national alert map.
const ringSchema = z.custom<number[][]>(isRing, 'Expected 4 or more positions of finite numbers');
const polygonRingsSchema = z.array(ringSchema).min(1);

export const multiPolygonSchema = z.object({
  type: z.literal('MultiPolygon'),
  coordinates: z.array(polygonRingsSchema),
});
export type MultiPolygon = z.infer<typeof multiPolygonSchema>;
