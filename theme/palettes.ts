export type Appearance = 'light' | 'dark';
export type Gradient = readonly [string, string, ...string[]];

const LIGHT_COLORS = {
  background: '#F4EFE6',
  surface: '#FFFFFF',
  surfaceInset: '#F7F4EE',
  textPrimary: '#0D2446',
  textBody: '#22365A',
  textSecondary: '#52688A',
  divider: 'rgba(13, 36, 70, 0.09)',
  /** Outlines floating controls, whose shadow is invisible on a dark background. */
  hairline: 'transparent',
  /** Inactive tracks, dots and handles. */
  track: '#C3CBD8',
  scrim: 'rgba(8, 21, 45, 0.45)',
  accent: '#0F6A96',
  onAccent: '#FFFFFF',
  accentSurface: '#E4F3FB',
  estimate: '#6146B5',
  estimateSurface: '#EFEAFB',
  stale: '#8A5A00',
  staleSurface: '#FCEFD2',
  danger: '#B3261E',
  dangerSurface: '#F9DCD8',
  temperatureHigh: '#BF4038',
  temperatureLow: '#2468B0',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Palette = Record<ColorName, string>;

const DARK_COLORS: Palette = {
  background: '#08152D',
  surface: '#112649',
  surfaceInset: '#0C1E3C',
  textPrimary: '#FFFFFF',
  textBody: '#DCE6F3',
  textSecondary: '#A3B5CE',
  divider: 'rgba(255, 255, 255, 0.11)',
  hairline: 'rgba(255, 255, 255, 0.16)',
  track: '#46597A',
  scrim: 'rgba(0, 0, 0, 0.6)',
  accent: '#6CC3EC',
  onAccent: '#08152D',
  accentSurface: '#17395F',
  estimate: '#C6B6FA',
  estimateSurface: '#2D2C62',
  stale: '#F6CB7A',
  staleSurface: '#3D3424',
  danger: '#F7A39E',
  dangerSurface: '#472635',
  temperatureHigh: '#F29590',
  temperatureLow: '#84BCF2',
};

export const PALETTES: Record<Appearance, Palette> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** The color pairs of badges, chips and icon tiles. */
export const TONES = {
  accent: { content: 'accent', fill: 'accentSurface' },
  estimate: { content: 'estimate', fill: 'estimateSurface' },
  stale: { content: 'stale', fill: 'staleSurface' },
  danger: { content: 'danger', fill: 'dangerSurface' },
  neutral: { content: 'textPrimary', fill: 'surfaceInset' },
} satisfies Record<string, { content: ColorName; fill: ColorName }>;

export { ALERT_COLORS } from '@nordet/core/colors/readingColors';

export const NAVY_GRADIENT: Gradient = ['#0A1936', '#0E2A52'];
export const NAVY_SHEEN = 'rgba(255, 255, 255, 0.06)';
export const PRIMARY_GRADIENTS: Record<Appearance, Gradient> = {
  light: ['#147CAB', '#0C5C85'],
  dark: ['#7ACBF0', '#62BCE8'],
};
