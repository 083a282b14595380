const mockCopy = jest.fn();
const mockDownload = jest.fn();

jest.mock('../../../services/map/basemapAssets', () => ({
  BASEMAP_ASSET: 1,
  GLYPH_ASSETS: { 'Figtree-Medium-0-255.pbf': 2 },
  GLYPH_FILE_TEMPLATE: '{fontstack}-{range}.pbf',
}));

jest.mock('expo-asset', () => ({
  Asset: { fromModule: (assetId) => ({ downloadAsync: () => mockDownload(assetId) }) },
}));

jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache/' } },
  Directory: jest.fn((parent, name) => ({ uri: `${parent.uri}${name}/`, create: jest.fn() })),
  File: jest.fn((parent, name) => {
    const uri = name ? parent.uri + name : parent;
    return { uri, copy: (destination) => mockCopy(uri, destination.uri) };
  }),
}));

function loadMapAssetUrls() {
  return jest.requireActual('../../../services/map/deviceMapAssets').loadMapAssetUrls();
}

beforeEach(() => {
  jest.resetModules();
  mockCopy.mockClear();
  mockDownload.mockImplementation(async (assetId) => ({ localUri: `file:///asset-${assetId}` }));
});

it('returns file URLs for the archive and the glyphs', async () => {
  expect(await loadMapAssetUrls()).toEqual({
    basemapUrl: 'pmtiles://file:///asset-1',
    glyphsUrl: 'file:///cache/map-glyphs/{fontstack}-{range}.pbf',
  });
});

it('copies each glyph file once for all maps', async () => {
  await Promise.all([loadMapAssetUrls(), loadMapAssetUrls()]);

  expect(mockCopy.mock.calls).toEqual([
    ['file:///asset-2', 'file:///cache/map-glyphs/Figtree-Medium-0-255.pbf'],
  ]);
});

it('tries again after a failure', async () => {
  mockDownload.mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(loadMapAssetUrls()).rejects.toThrow('ENOSPC');

  await expect(loadMapAssetUrls()).resolves.toHaveProperty('basemapUrl');
});
