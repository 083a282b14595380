import basemap from '../../assets/map/basemap.pmtiles';
import italic0 from '../../assets/map/glyphs/Figtree-Italic/0-255.pbf';
import italic256 from '../../assets/map/glyphs/Figtree-Italic/256-511.pbf';
import italic512 from '../../assets/map/glyphs/Figtree-Italic/512-767.pbf';
import italic768 from '../../assets/map/glyphs/Figtree-Italic/768-1023.pbf';
import italic7680 from '../../assets/map/glyphs/Figtree-Italic/7680-7935.pbf';
import italic8192 from '../../assets/map/glyphs/Figtree-Italic/8192-8447.pbf';
import medium0 from '../../assets/map/glyphs/Figtree-Medium/0-255.pbf';
import medium256 from '../../assets/map/glyphs/Figtree-Medium/256-511.pbf';
import medium512 from '../../assets/map/glyphs/Figtree-Medium/512-767.pbf';
import medium768 from '../../assets/map/glyphs/Figtree-Medium/768-1023.pbf';
import medium7680 from '../../assets/map/glyphs/Figtree-Medium/7680-7935.pbf';
import medium8192 from '../../assets/map/glyphs/Figtree-Medium/8192-8447.pbf';
import semiBold0 from '../../assets/map/glyphs/Figtree-SemiBold/0-255.pbf';
import semiBold256 from '../../assets/map/glyphs/Figtree-SemiBold/256-511.pbf';
import semiBold512 from '../../assets/map/glyphs/Figtree-SemiBold/512-767.pbf';
import semiBold768 from '../../assets/map/glyphs/Figtree-SemiBold/768-1023.pbf';
import semiBold7680 from '../../assets/map/glyphs/Figtree-SemiBold/7680-7935.pbf';
import semiBold8192 from '../../assets/map/glyphs/Figtree-SemiBold/8192-8447.pbf';

export const BASEMAP_ASSET = basemap;

/** MapLibre expands this to a key of GLYPH_ASSETS. */
export const GLYPH_FILE_TEMPLATE = '{fontstack}-{range}.pbf';

export const GLYPH_ASSETS: Record<string, number> = {
  'Figtree-Italic-0-255.pbf': italic0,
  'Figtree-Italic-256-511.pbf': italic256,
  'Figtree-Italic-512-767.pbf': italic512,
  'Figtree-Italic-768-1023.pbf': italic768,
  'Figtree-Italic-7680-7935.pbf': italic7680,
  'Figtree-Italic-8192-8447.pbf': italic8192,
  'Figtree-Medium-0-255.pbf': medium0,
  'Figtree-Medium-256-511.pbf': medium256,
  'Figtree-Medium-512-767.pbf': medium512,
  'Figtree-Medium-768-1023.pbf': medium768,
  'Figtree-Medium-7680-7935.pbf': medium7680,
  'Figtree-Medium-8192-8447.pbf': medium8192,
  'Figtree-SemiBold-0-255.pbf': semiBold0,
  'Figtree-SemiBold-256-511.pbf': semiBold256,
  'Figtree-SemiBold-512-767.pbf': semiBold512,
  'Figtree-SemiBold-768-1023.pbf': semiBold768,
  'Figtree-SemiBold-7680-7935.pbf': semiBold7680,
  'Figtree-SemiBold-8192-8447.pbf': semiBold8192,
};
