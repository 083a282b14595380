export interface ColorStop {
  rateMmPerHour: number;
  color: string;
}

export type RampName = 'rain' | 'snow' | 'mix';

/** Shared by the tile renderer and the legend. Freezing rain uses the `mix` ramp. */
export const COLOR_RAMPS: Record<RampName, ColorStop[]> = {
  rain: [
    { rateMmPerHour: 0.1, color: '#9BDDF7' },
    { rateMmPerHour: 1, color: '#5CBDEB' },
    { rateMmPerHour: 2.5, color: '#2F9BDB' },
    { rateMmPerHour: 7.6, color: '#1558B0' },
    { rateMmPerHour: 16, color: '#F6D44A' },
    { rateMmPerHour: 32, color: '#F0822C' },
    { rateMmPerHour: 50, color: '#D2263B' },
    { rateMmPerHour: 100, color: '#A12AA6' },
  ],
  snow: [
    { rateMmPerHour: 0.1, color: '#D6CDF7' },
    { rateMmPerHour: 1, color: '#A897EE' },
    { rateMmPerHour: 2.5, color: '#7460D8' },
    { rateMmPerHour: 7.6, color: '#3F2F9E' },
  ],
  mix: [
    { rateMmPerHour: 0.1, color: '#FAC8DE' },
    { rateMmPerHour: 1, color: '#F493BF' },
    { rateMmPerHour: 2.5, color: '#E75A9C' },
    { rateMmPerHour: 7.6, color: '#B51F68' },
  ],
};
