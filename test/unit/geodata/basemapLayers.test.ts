import { readdirSync } from 'node:fs';

import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { describe, expect, it } from 'vitest';

import { buildBasemapLayers } from '../../../ui/map/basemapLayers';
import { buildMapStyle } from '../../../ui/map/mapStyle';
import { readTileAt } from './basemapArchive';

const NORTHERN_ONTARIO = { lat: 51, lon: -86 };
const ASSET_URLS = {
  basemapUrl: 'pmtiles://file:///basemap.pmtiles',
  glyphsUrl: 'file:///glyphs/{fontstack}/{range}.pbf',
};

function listLayers(appearance = 'light', locale = 'en') {
  const { ground, overlay } = buildBasemapLayers(appearance, locale);
  return [...ground, ...overlay];
}

describe('buildBasemapLayers', () => {
  it.each([
    ['light', 'en'],
    ['dark', 'fr'],
  ])('builds a valid %s style for locale %s', (appearance, locale) => {
    const errors = validateStyleMin(buildMapStyle(ASSET_URLS, appearance, locale));

    expect(errors).toEqual([]);
  });

  it('draws exactly the source layers that the archive has', async () => {
    const tile = await readTileAt(4, NORTHERN_ONTARIO);

    const sourceLayerNames = listLayers().flatMap((layer) => layer['source-layer'] ?? []);

    expect(new Set(sourceLayerNames)).toEqual(new Set(tile.layerNames));
  });

  it('uses exactly the bundled font stacks', () => {
    const fontStacks = listLayers().flatMap((layer) => layer.layout?.['text-font'] ?? []);

    expect(new Set(fontStacks)).toEqual(new Set(readdirSync('assets/map/glyphs')));
  });

  it('puts no label under the weather', () => {
    const { ground } = buildBasemapLayers('light', 'en');

    expect(ground.filter(({ type }) => type === 'symbol')).toEqual([]);
  });
});
