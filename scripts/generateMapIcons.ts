// Writes assets/map-icons. Run with `npx tsx scripts/generateMapIcons.ts` from the project's root.
import sharp from 'sharp';

import { MARKER_COLORS } from '../theme/markerColors';

const SIZE_POINTS = 32;
const PIXELS_PER_POINT = 3;
const FLAME_PATH =
  'M15.6 7c.5 3.6 6.4 5.6 6.4 11.2a6 6 0 0 1-12 0c0-2.1.9-3.7 2.2-5 .3 1.1.8 1.8 1.6 2.2C13.4 12.3 13.8 9.3 15.6 7z';
const { halo, outline, lightning, storm, fire } = MARKER_COLORS;

function drawFire(discColor: string, flameColor: string, ringColor: string): string {
  return `<circle cx="16" cy="16.5" r="15" fill="${outline}" opacity=".18"/>
    <circle cx="16" cy="16" r="13.2" fill="${discColor}" stroke="${ringColor}" stroke-width="2.2"/>
    <path d="${FLAME_PATH}" fill="${flameColor}"/>`;
}

function drawOutlinedPath(path: string, fillColor: string, strokeColor: string): string {
  return `<path d="${path}" stroke="${strokeColor}" stroke-width="4" stroke-linejoin="round"/>
    <path d="${path}" fill="${fillColor}"/>`;
}

// Stages differ in lightness as well as hue, so that they are distinct without color vision.
const SHAPES_BY_NAME = {
  'fire-out-of-control': drawFire(fire['out-of-control'], halo, halo),
  'fire-being-held': drawFire(fire['being-held'], outline, halo),
  'fire-under-control': drawFire(halo, fire['under-control'], fire['under-control']),
  'fire-cluster': `<rect x=".7" y="7.5" width="30.6" height="17" rx="8.5" fill="${fire.cluster}" stroke="${halo}" stroke-width="1.2"/>
    <path d="${FLAME_PATH}" fill="${fire['being-held']}" transform="translate(-.8 6.4) scale(.6)"/>`,
  lightning: drawOutlinedPath('M19 3 7.5 18H15l-2 11 11.5-15H17z', lightning, outline),
  'storm-arrow': drawOutlinedPath('m16 7 7.5 16-7.5-4-7.5 4z', storm, halo),
  'storm-cell': `<circle cx="16" cy="16" r="14" fill="${storm}" stroke="${halo}" stroke-width="2.6"/>
    <path d="M11.5 20.5a3.9 3.9 0 0 1-.5-7.8 5.3 5.3 0 0 1 10.2.6 3.6 3.6 0 0 1-.4 7.2z" fill="${halo}"/>`,
};

for (const [name, shapes] of Object.entries(SHAPES_BY_NAME)) {
  const sizePx = SIZE_POINTS * PIXELS_PER_POINT;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 ${SIZE_POINTS} ${SIZE_POINTS}">${shapes}</svg>`;
  await sharp(Buffer.from(svg)).toFile(`assets/map-icons/${name}.png`);
}
