import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

import tokens from './tokens.json';

export type Colors = typeof tokens.light;
export type ColorName = keyof Colors;

/** A text color that has a matching background, `${tone}Tint`. */
export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'teal' | 'violet' | 'neutral';

export const palettes: Record<'light' | 'dark', Colors> = tokens;

export const fontAssets = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

/** One family per weight: Android falls back to the system font when `fontWeight` is set on a loaded font. */
export const fonts = { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold', bold: 'Inter_700Bold' };

export const textStyles = {
  display: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 41, letterSpacing: -0.8 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  label: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  /** For the schedule grid and tab bar only. */
  micro: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 14 },
};
