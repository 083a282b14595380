import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

import { BASEMAP_ASSET, GLYPH_ASSETS, GLYPH_FILE_TEMPLATE } from './basemapAssets';
import type { MapAssetUrls } from './mapRenderer';

let pendingUrls: Promise<MapAssetUrls> | null = null;

async function resolveLocalUri(assetId: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(assetId).downloadAsync();
  if (localUri === null) {
    throw new Error(`Asset name="${name}" has no localUri after downloadAsync`);
  }
  return localUri;
}

/** expo-asset names its files by hash, but MapLibre finds glyphs by font and range. */
async function copyGlyphs(): Promise<string> {
  const directory = new Directory(Paths.cache, 'map-glyphs');
  directory.create({ idempotent: true });
  await Promise.all(
    Object.entries(GLYPH_ASSETS).map(async ([fileName, assetId]) => {
      const sourceFile = new File(await resolveLocalUri(assetId));
      await sourceFile.copy(new File(directory, fileName), { overwrite: true });
    }),
  );
  return `${directory.uri.replace(/\/$/, '')}/${GLYPH_FILE_TEMPLATE}`;
}

async function prepareAssets(): Promise<MapAssetUrls> {
  // Android's asset reader ignores byte ranges, so the archive must be a real file.
  const [basemapUri, glyphsUrl] = await Promise.all([resolveLocalUri(BASEMAP_ASSET), copyGlyphs()]);
  return { basemapUrl: `pmtiles://${basemapUri}`, glyphsUrl };
}

/** Prepares the files once per launch, since the system may clear the cache directory. */
export function loadMapAssetUrls(): Promise<MapAssetUrls> {
  pendingUrls ??= prepareAssets().catch((error: unknown) => {
    pendingUrls = null;
    throw error;
  });
  return pendingUrls;
}
