import path from 'node:path';
import { promisify } from 'node:util';

import fontnik from 'fontnik';

import { GLYPH_DIRECTORY, writeOutput } from './files';
import {
  FONT_VARIANTS_BY_STACK,
  GLYPH_RANGE_SIZE,
  GLYPH_RANGE_STARTS,
  readFont,
} from './labels/fonts';

const renderGlyphRange = promisify(fontnik.range);

for (const [fontStack, variant] of Object.entries(FONT_VARIANTS_BY_STACK)) {
  for (const start of GLYPH_RANGE_STARTS) {
    const end = start + GLYPH_RANGE_SIZE - 1;
    const glyphs = await renderGlyphRange({ font: readFont(variant), start, end });
    writeOutput(path.join(GLYPH_DIRECTORY, fontStack, `${start}-${end}.pbf`), glyphs);
  }
}
