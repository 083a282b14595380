import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

import { readJson } from '../files';
import type { Coordinates } from '../geometry/measurement';

const siteSchema = z.object({
  code: z.string(),
  nameEn: z.string(),
  nameFr: z.string(),
  provinceCode: z.string(),
});
const siteListSchema = z.object({ siteList: z.object({ site: z.array(siteSchema) }) });
const lookupSchema = z.record(z.string(), z.object({ citycode: z.string() }));

export type Site = z.infer<typeof siteSchema>;

/** Reads `siteList.xml`, which the provider encodes as ISO-8859-1. */
export function readSites(xmlPath: string): Site[] {
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
  return siteListSchema.parse(parser.parse(readFileSync(xmlPath, 'latin1'))).siteList.site;
}

/** Reads positions by site code from a `site_list_towns` CSV, whose values look like "122.32W". */
export function readSitePositions(csvPath: string): Map<string, Coordinates> {
  const rows: string[][] = parse(readFileSync(csvPath), { from_line: 3, skip_empty_lines: true });
  return new Map(
    rows.map(([siteCode, , , north, west]) => [
      siteCode,
      { lat: parseFloat(north), lon: -parseFloat(west) },
    ]),
  );
}

/** Reads city codes by site code from `wxo_lookup` files. A later file overrides an earlier one. */
export function readCityCodes(lookupPaths: string[]): Map<string, string> {
  const entries = lookupPaths.flatMap((path) => Object.entries(lookupSchema.parse(readJson(path))));
  return new Map(entries.map(([siteCode, { citycode }]) => [siteCode, citycode]));
}
