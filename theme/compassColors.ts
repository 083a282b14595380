import type { Gradient } from './palettes';

/** The upper colors of the rain ramp, lightened for a navy background. */
export const STORM_INTENSITY_COLORS = {
  weak: '#F6D44A',
  moderate: '#F0822C',
  strong: '#E8434F',
  veryStrong: '#D562DA',
};

export const SKY_GRADIENT: Gradient = ['#0E2348', '#1D4776', '#5B8DB3'];
export const CLOUD_COLORS = { top: '#E6EDF7', middle: '#93A3BD', base: '#323F5C' };
