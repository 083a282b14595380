// Draws the app icon and splash image into assets/brand. Run with `npx tsx scripts/buildBrandImages.ts`.
import { fileURLToPath } from 'node:url';

import { RADIANS_PER_DEGREE } from '@nordet/core/geo/angles';
import sharp from 'sharp';

import { NAVY_GRADIENT, PALETTES } from '../theme/palettes';

interface MarkColors {
  leftFace: string;
  rightFace: string;
  rings: string;
}

const DARK_BACKGROUND_COLORS: MarkColors = {
  leftFace: PALETTES.dark.textPrimary,
  rightFace: PALETTES.dark.accent,
  rings: PALETTES.dark.accent,
};
const LIGHT_BACKGROUND_COLORS: MarkColors = {
  leftFace: PALETTES.light.accent,
  rightFace: PALETTES.light.textPrimary,
  rings: PALETTES.light.accent,
};
const MONOCHROME_COLORS: MarkColors = { leftFace: 'white', rightFace: 'white', rings: 'white' };

const BACKGROUND = `
  <linearGradient id="navy" x1="0" y1="1" x2="1" y2="0">
    <stop stop-color="${NAVY_GRADIENT[0]}"/>
    <stop offset="0.55" stop-color="${NAVY_GRADIENT[1]}"/>
    <stop offset="1" stop-color="${PALETTES.light.accent}"/>
  </linearGradient>
  <rect x="-512" y="-512" width="1024" height="1024" fill="url(#navy)"/>`;

/** Draws a radar range ring with a gap of `2 * halfGapDeg` at the top. */
function drawRing(radius: number, halfGapDeg: number, opacity: number): string {
  const halfGapRad = halfGapDeg * RADIANS_PER_DEGREE;
  const x = radius * Math.sin(halfGapRad);
  const y = -radius * Math.cos(halfGapRad);
  return `<path d="M ${x} ${y} A ${radius} ${radius} 0 1 1 ${-x} ${y}" opacity="${opacity}"/>`;
}

/** Draws a needle that points north-east out of two radar range rings. */
function drawMark({ leftFace, rightFace, rings }: MarkColors, scale: number): string {
  return `
    <g transform="scale(${scale}) rotate(45)" stroke-linecap="round" stroke-linejoin="round">
      <g fill="none" stroke="${rings}" stroke-width="40">
        ${drawRing(362, 24, 0.4)}${drawRing(252, 30, 0.85)}
      </g>
      <path d="M 0 -392 L 122 138 L 0 72 Z" fill="${rightFace}"/>
      <path d="M 0 -392 L -122 138 L 0 72 Z" fill="${leftFace}"/>
    </g>`;
}

async function writeImage(fileName: string, content: string, sizePx = 1024): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">${content}</svg>`;
  const path = fileURLToPath(new URL(`../assets/brand/${fileName}`, import.meta.url));
  await sharp(Buffer.from(svg)).resize(sizePx).png({ compressionLevel: 9 }).toFile(path);
}

// Android masks an adaptive icon to as little as its central 61%.
const ADAPTIVE_ICON_SCALE = 0.66;

await writeImage('icon.png', BACKGROUND + drawMark(DARK_BACKGROUND_COLORS, 1));
await writeImage('adaptive-background.png', BACKGROUND);
await writeImage('adaptive-foreground.png', drawMark(DARK_BACKGROUND_COLORS, ADAPTIVE_ICON_SCALE));
await writeImage('adaptive-monochrome.png', drawMark(MONOCHROME_COLORS, ADAPTIVE_ICON_SCALE));
await writeImage('notification.png', drawMark(MONOCHROME_COLORS, 1.25), 96);
await writeImage('splash-light.png', drawMark(LIGHT_BACKGROUND_COLORS, 1));
await writeImage('splash-dark.png', drawMark(DARK_BACKGROUND_COLORS, 1));
