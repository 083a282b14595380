// Extracts the shapes of the condition icons from Meteocons (MIT, © 2020-2021 Bas Milius).
// Usage: npx tsx scripts/generateConditionIcons.ts
import { readFileSync, writeFileSync } from 'node:fs';

import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

const SOURCE_DIRECTORY = 'node_modules/@bybas/weather-icons/design/fill/animation-ready';
const OUTPUT_PATH = 'ui/forecast/icons/meteoconPaths.json';

const coordinate = z.coerce.number();
const shapesSchema = z.object({
  path: z
    .object({ d: z.string() })
    .transform(({ d }) => d)
    .array()
    .default([]),
  polygon: z
    .object({ points: z.string() })
    .transform(({ points }) => `M${points}Z`)
    .array()
    .default([]),
  line: z
    .object({ x1: coordinate, y1: coordinate, x2: coordinate, y2: coordinate })
    .transform(({ x1, y1, x2, y2 }) => `M${x1},${y1}L${x2},${y2}`)
    .array()
    .default([]),
  circle: z
    .object({ cx: coordinate, cy: coordinate, r: coordinate })
    .transform(
      ({ cx, cy, r }) => `M${cx - r},${cy}a${r},${r},0,1,0,${2 * r},0a${r},${r},0,1,0,${-2 * r},0Z`,
    )
    .array()
    .default([]),
});
const documentSchema = z.object({ svg: shapesSchema });

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (tagName) => tagName in shapesSchema.shape,
});

/** Returns the path data of the top-level shapes of `iconName`, by element name. */
function readShapes(iconName: string): z.infer<typeof shapesSchema> {
  const xml = readFileSync(`${SOURCE_DIRECTORY}/${iconName}.svg`, 'utf8');
  return documentSchema.parse(parser.parse(xml)).svg;
}

const pathsByName = {
  sun: readShapes('clear-day').circle.join(''),
  sunRays: readShapes('clear-day').path.join(''),
  moon: readShapes('clear-night').path.join(''),
  cloud: readShapes('cloudy').path.join(''),
  bolt: readShapes('thunderstorms').polygon.join(''),
  raindrop: readShapes('raindrop').path.join(''),
  fog: readShapes('fog').line.join(''),
  wind: readShapes('wind').path.join(''),
  tornado: readShapes('tornado').line.join(''),
};

writeFileSync(OUTPUT_PATH, `${JSON.stringify(pathsByName, null, 2)}\n`);
