import { z } from 'zod';

import townRows from '../data/towns.json';
import type { Coordinates } from '../geo/coordinates';
import { type Province, provinceSchema } from './community';

/** A populated place that has no official forecast of its own. */
export interface Town extends Coordinates {
  name: string;
  province: Province;
  timeZone: string;
}

const townRowSchema = z.tuple([z.string(), provinceSchema, z.number(), z.number(), z.string()]);

let towns: readonly Town[] | undefined;

function parseTown(row: unknown): Town {
  const [name, province, lat, lon, timeZone] = townRowSchema.parse(row);
  return { name, province, lat, lon, timeZone };
}

/** Returns the Canadian towns that are not communities, largest first. */
export function getTowns(): readonly Town[] {
  towns ??= townRows.map(parseTown);
  return towns;
}
