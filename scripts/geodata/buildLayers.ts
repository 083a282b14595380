import { parseArgs } from 'node:util';

import { z } from 'zod';

import { findUnrenderableTexts } from './labels/fonts';
import { LAYER_BUILDERS } from './layers/layerBuilders';
import { writeCachedLayer } from './layers/layerCache';
import { encodeLayer } from './tiles/layerEncoding';

const allLayerNames = Object.keys(LAYER_BUILDERS);
const { positionals } = parseArgs({ allowPositionals: true });
const selectedLayerNames = z.array(z.enum(allLayerNames)).parse(positionals);

for (const layerName of selectedLayerNames.length > 0 ? selectedLayerNames : allLayerNames) {
  const features = await LAYER_BUILDERS[layerName]();
  const texts = features.flatMap(({ properties }) => Object.values(properties).map(String));
  const unrenderableTexts = await findUnrenderableTexts(texts);
  if (unrenderableTexts.length > 0) {
    throw new Error(
      `Layer ${layerName} needs glyphs that are not bundled: ${unrenderableTexts.join(', ')}`,
    );
  }
  writeCachedLayer(layerName, encodeLayer(layerName, features));
}
