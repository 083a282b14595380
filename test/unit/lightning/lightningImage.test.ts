import { describe, expect, it } from 'vitest';

import { decodeLightningImage } from '../../../server/lightning/lightningImage';
import { buildWmsImage, TRANSPARENT } from '../../builders/wms';

describe('decodeLightningImage', () => {
  it('merges a line of 30 pixels of 1.7 km into cells of 2.5 km', async () => {
    const image = await buildWmsImage(Array(100).fill(TRANSPARENT).fill('#0000be', 0, 30));

    const cells = await decodeLightningImage(image);

    expect(cells).toHaveLength(21);
  });

  it('rejects an opaque image', async () => {
    const image = await buildWmsImage(Array(100).fill('#ffffff'));

    await expect(decodeLightningImage(image)).rejects.toThrow('paints 100 of 100 pixels');
  });
});
