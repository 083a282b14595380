import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { decodeIndexedImage } from '../../../server/wms/indexedImage';
import { buildWmsImage, TRANSPARENT, WMS_EXCEPTION } from '../../builders/wms';

const COLORS = ['#ff0000', TRANSPARENT, '#000000', '#ff0000'];

describe('decodeIndexedImage', () => {
  it('indexes each painted pixel by its color', async () => {
    const image = await decodeIndexedImage(await buildWmsImage(COLORS));

    expect(image).toEqual({
      palette: [
        { color: [255, 0, 0], pixelCount: 2 },
        { color: [0, 0, 0], pixelCount: 1 },
      ],
      indexes: Uint16Array.of(1, 0, 2, 1),
    });
  });

  it('reads a palette PNG like an RGBA one', async () => {
    const image = await buildWmsImage(COLORS);
    const body = await sharp(image.body).png({ palette: true }).toBuffer();

    expect(await decodeIndexedImage({ ...image, body })).toEqual(await decodeIndexedImage(image));
  });

  it('quotes the provider’s XML error', async () => {
    const image = { ...(await buildWmsImage(COLORS)), body: Buffer.from(WMS_EXCEPTION) };

    await expect(decodeIndexedImage(image)).rejects.toThrow('NoMatch');
  });

  it('rejects a truncated PNG', async () => {
    const { window, body } = await buildWmsImage(COLORS);

    await expect(decodeIndexedImage({ window, body: body.subarray(0, -25) })).rejects.toThrow();
  });

  it('rejects an image that is smaller than requested', async () => {
    const { window, body } = await buildWmsImage(COLORS);

    await expect(decodeIndexedImage({ body, window: { ...window, width: 5 } })).rejects.toThrow(
      'Received a 4x1 image, expected 5x1',
    );
  });

  it('rejects an image that is larger than requested before decoding it', async () => {
    const { window, body } = await buildWmsImage(COLORS);

    await expect(decodeIndexedImage({ body, window: { ...window, width: 3 } })).rejects.toThrow(
      'pixel limit',
    );
  });
});
