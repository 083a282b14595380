import { readFileSync, readdirSync } from 'node:fs';

import { expect, it } from 'vitest';

it('imports every generated glyph file', () => {
  const moduleText = readFileSync('services/map/basemapAssets.ts', 'utf8');
  const importedPaths = moduleText.match(/(?<=glyphs\/)[^']+\.pbf/g);

  const glyphPaths = readdirSync('assets/map/glyphs', { recursive: true, encoding: 'utf8' });

  expect(importedPaths?.sort()).toEqual(glyphPaths.filter((path) => path.endsWith('.pbf')).sort());
});
