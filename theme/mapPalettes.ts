import type { Appearance } from './palettes';

export interface MapPalette {
  land: string;
  foreignLand: string;
  urban: string;
  water: string;
  shoreline: string;
  highway: string;
  highwayCasing: string;
  primaryRoad: string;
  minorRoad: string;
  border: string;
  provinceBorder: string;
  label: string;
  townLabel: string;
  mutedLabel: string;
  waterLabel: string;
  /** Nearly opaque, so that labels keep their contrast over radar. */
  labelHalo: string;
}

export const MAP_PALETTES: Record<Appearance, MapPalette> = {
  light: {
    land: '#F1EDE4',
    foreignLand: '#E9E6DF',
    urban: '#E6E0D3',
    water: '#C9DDEB',
    shoreline: '#B4CDE0',
    highway: '#FFFFFF',
    highwayCasing: '#CAC2B1',
    primaryRoad: '#FFFFFF',
    minorRoad: '#D6CFC0',
    border: '#7F8AA0',
    provinceBorder: '#9AA2B3',
    label: '#14284B',
    townLabel: '#263A5E',
    mutedLabel: '#5B6579',
    waterLabel: '#36607F',
    labelHalo: 'rgba(246, 243, 236, 0.92)',
  },
  dark: {
    land: '#14233A',
    foreignLand: '#192334',
    urban: '#1B2C47',
    water: '#0A1526',
    shoreline: '#233957',
    highway: '#3E5273',
    highwayCasing: '#14233A',
    primaryRoad: '#314463',
    minorRoad: '#253754',
    border: '#7C8FAE',
    provinceBorder: '#56698A',
    label: '#E8EEF7',
    townLabel: '#CDD8E8',
    mutedLabel: '#93A2BA',
    waterLabel: '#7C9CC2',
    labelHalo: 'rgba(14, 26, 46, 0.92)',
  },
};
