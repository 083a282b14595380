import { ARCHIVE_PATH, writeOutput } from './files';
import { LAYER_BUILDERS } from './layers/layerBuilders';
import { readCachedLayer } from './layers/layerCache';
import type { TileSet } from './tiles/layerEncoding';
import { encodeArchive } from './tiles/pmtilesWriter';

const layerNames = Object.keys(LAYER_BUILDERS);

// A vector tile is a protobuf list of layers, so concatenated one-layer tiles form a valid tile.
const tiles: TileSet = new Map();
for (const layerName of layerNames) {
  for (const [tileId, layerTile] of readCachedLayer(layerName)) {
    tiles.set(tileId, Buffer.concat([tiles.get(tileId) ?? Buffer.alloc(0), layerTile]));
  }
}

const metadata = {
  name: 'Nordet basemap',
  format: 'pbf',
  attribution: '© OpenStreetMap contributors (ODbL), GeoNames (CC BY 4.0), Natural Earth',
  vector_layers: layerNames.map((id) => ({ id, fields: {} })),
};

writeOutput(ARCHIVE_PATH, encodeArchive(tiles, metadata));
