import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { ALERT_COLORS, PALETTES, TONES, type Appearance, type Palette } from './palettes';

export const AppearanceContext = createContext<Appearance>('light');
export const FontScaleContext = createContext(1);

const LARGE_TEXT_MIN_SCALE = 1.3;

export function useAppearance(): Appearance {
  return useContext(AppearanceContext);
}

export function usePalette(): Palette {
  return PALETTES[useAppearance()];
}

export function useFontScale(): number {
  return useContext(FontScaleContext);
}

/** Returns true when the system text size is large enough that rows should stack. */
export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_TEXT_MIN_SCALE;
}

type AlertTone = keyof typeof ALERT_COLORS;
export type Tone = keyof typeof TONES | AlertTone;

function isAlertTone(tone: Tone): tone is AlertTone {
  return tone in ALERT_COLORS;
}

export function useToneColors(tone: Tone): { fill: string; content: string } {
  const palette = usePalette();
  if (isAlertTone(tone)) {
    return ALERT_COLORS[tone];
  }
  return { fill: palette[TONES[tone].fill], content: palette[TONES[tone].content] };
}

/** Builds a style sheet once per appearance, and returns a hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const stylesByAppearance = {
    light: StyleSheet.create<Styles>(buildStyles(PALETTES.light)),
    dark: StyleSheet.create<Styles>(buildStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return stylesByAppearance[useAppearance()];
  };
}
