import type { Appearance } from './palettes';

const LIGHT_ICON_COLORS = {
  sun: ['#FBBF24', '#F59E0B'],
  moon: ['#86C3DB', '#4FA3C7'],
  cloud: ['#E2E9F4', '#B9C7DC'],
  darkCloud: ['#A3AEC0', '#748096'],
  rain: ['#2F8BE6', '#1558B0'],
  snow: ['#6F6AD8', '#6F6AD8'],
  ice: ['#E2559F', '#C2307F'],
  air: ['#8B9BB4', '#8B9BB4'],
  smoke: ['#B7A48F', '#8F7B66'],
} satisfies Record<string, [string, string]>;

export type IconColorName = keyof typeof LIGHT_ICON_COLORS;

/** The two stops of each fill in a condition icon. A stroke uses the first. */
export const CONDITION_ICON_COLORS: Record<Appearance, Record<IconColorName, [string, string]>> = {
  light: LIGHT_ICON_COLORS,
  dark: {
    ...LIGHT_ICON_COLORS,
    cloud: ['#F3F7FE', '#C9D7EC'],
    rain: ['#62BDFA', '#3B9BEF'],
    snow: ['#FFFFFF', '#FFFFFF'],
    ice: ['#F8A1D0', '#EE72B5'],
    air: ['#B9C7DC', '#B9C7DC'],
  },
};

export { AQHI_COLORS, TEMPERATURE_RAMP } from '@nordet/core/colors/readingColors';
