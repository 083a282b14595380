import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';

import fontnik from 'fontnik';

import { getPackagePath } from '../files';

export const GLYPH_RANGE_SIZE = 256;
/** The Latin blocks, combining marks and punctuation. buildLayers fails if a label needs more. */
export const GLYPH_RANGE_STARTS = [0, 256, 512, 768, 7680, 8192];

export const FONT_VARIANTS_BY_STACK = {
  'Figtree-Medium': '500Medium',
  'Figtree-SemiBold': '600SemiBold',
  'Figtree-Italic': '400Regular_Italic',
};

export function readFont(variant: string): Buffer {
  return readFileSync(
    getPackagePath(`@expo-google-fonts/figtree/${variant}/Figtree_${variant}.ttf`),
  );
}

/** Returns the `texts` that have a character outside the font or outside the bundled ranges. */
export async function findUnrenderableTexts(texts: string[]): Promise<string[]> {
  const [face] = await promisify(fontnik.load)(readFont(FONT_VARIANTS_BY_STACK['Figtree-Medium']));
  const characters = new Set(
    face.points
      .filter((codePoint) =>
        GLYPH_RANGE_STARTS.includes(codePoint - (codePoint % GLYPH_RANGE_SIZE)),
      )
      .map((codePoint) => String.fromCodePoint(codePoint)),
  );
  return texts.filter((text) => [...text].some((character) => !characters.has(character)));
}
