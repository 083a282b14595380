import { z } from 'zod';

const positionSchema = z.array(z.number()).min(2);
const polygonRingsSchema = z.array(z.array(positionSchema).min(4)).min(1);

export const multiPolygonSchema = z.object({
  type: z.literal('MultiPolygon'),
  coordinates: z.array(polygonRingsSchema),
});
export type MultiPolygon = z.infer<typeof multiPolygonSchema>;
