import { Asset } from 'expo-asset';
import { addProtocol, type Map as BrowserMap } from 'maplibre-gl';
import { PMTiles, Protocol, type Source } from 'pmtiles';

import {
  BASEMAP_ASSET,
  GLYPH_ASSETS,
  GLYPH_FILE_TEMPLATE,
} from '../../../services/map/basemapAssets';
import { MAP_ICONS } from '../../../services/map/mapIcons';
import type { MapAssetUrls } from '../../../services/map/mapRenderer';

const ARCHIVE_KEY = 'basemap';
const GLYPH_URL_PREFIX = 'glyphs://';

function fetchAsset(assetId: number): Promise<Response> {
  return fetch(Asset.fromModule(assetId).uri);
}

/** Metro ignores range requests for assets, so the archive is fetched whole, once. */
function createArchiveSource(): Source {
  let archive: Promise<ArrayBuffer> | undefined;
  return {
    getKey: () => ARCHIVE_KEY,
    async getBytes(offset, length) {
      archive ??= fetchAsset(BASEMAP_ASSET).then((response) => response.arrayBuffer());
      return { data: (await archive).slice(offset, offset + length) };
    },
  };
}

async function loadGlyphs({ url }: { url: string }): Promise<{ data: ArrayBuffer }> {
  const assetId = GLYPH_ASSETS[url.slice(GLYPH_URL_PREFIX.length)];
  if (assetId === undefined) {
    throw new Error(`No bundled glyphs for url="${url}"`);
  }
  const response = await fetchAsset(assetId);
  return { data: await response.arrayBuffer() };
}

/** Serves the app's bundled basemap and glyphs to maplibre-gl, and returns their URLs. */
export function registerAssetProtocols(): MapAssetUrls {
  const protocol = new Protocol();
  protocol.add(new PMTiles(createArchiveSource()));
  addProtocol('pmtiles', protocol.tile);
  addProtocol('glyphs', loadGlyphs);
  return {
    basemapUrl: `pmtiles://${ARCHIVE_KEY}`,
    glyphsUrl: GLYPH_URL_PREFIX + GLYPH_FILE_TEMPLATE,
  };
}

export async function addMapIcons(map: BrowserMap): Promise<void> {
  await Promise.all(
    Object.entries(MAP_ICONS).map(async ([name, assetId]) => {
      const image = await map.loadImage(Asset.fromModule(assetId).uri);
      map.addImage(name, image.data);
    }),
  );
}
