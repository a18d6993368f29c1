import { DefaultTheme, type Theme } from '@react-navigation/native';
import type { TextStyle } from 'react-native';
// Paper's Babel plugin cannot rewrite MD3LightTheme, which would bring in every component. DefaultTheme is its alias.
import { configureFonts, DefaultTheme as PaperDefaultTheme, type MD3Theme } from 'react-native-paper';

import { fontFamilies } from './fonts';

export const colors = {
  primary: '#FF9401',
  primaryText: '#A84F00',
  primaryContainer: '#FFF3E2',
  text: '#222B45',
  textSecondary: '#626B80',
  textInverse: '#FFFFFF',
  textInverseSecondary: '#C5CAD8',
  surface: '#FFFFFF',
  background: '#F5F6F8',
  divider: '#E4E7EC',
  outline: '#8A92A5',
  success: '#0B7347',
  successContainer: '#E5F6ED',
  error: '#C22B1F',
  errorContainer: '#FDECEA',
  info: '#2156C4',
  infoContainer: '#E9F0FF',
  scrim: 'rgba(34, 43, 69, 0.78)',
  backdrop: 'rgba(34, 43, 69, 0.45)',
  photoBackdrop: '#0E1220',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

export const tones = {
  primary: { foreground: 'primaryText', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
  info: { foreground: 'info', background: 'infoContainer' },
  neutral: { foreground: 'text', background: 'divider' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { tile: 12, card: 16, header: 24, pill: 999 } as const;
export const sizes = { touchTarget: 44, button: 52, chip: 36 } as const;
export const cardShadow = '0 2px 8px rgba(34, 43, 69, 0.07)';
export const PRESSED_OPACITY = 0.7;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 44, lineHeight: 52 },
  screenTitle: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 33 },
  price: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 29 },
  sectionTitle: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26 },
  cardTitle: { fontFamily: fontFamilies.semiBold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 19 },
  secondaryStrong: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontFamilies.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

/** As in the system's own text styles, headings grow less than body text, so that a word still fits on a line. */
export const maxFontScales: Partial<Record<keyof typeof typography, number>> = {
  display: 1.3,
  screenTitle: 1.45,
  price: 1.6,
  sectionTitle: 1.8,
};

export const paperTheme: MD3Theme = {
  ...PaperDefaultTheme,
  fonts: configureFonts({ config: { fontFamily: fontFamilies.regular, fontWeight: '400', letterSpacing: 0 } }),
  colors: {
    ...PaperDefaultTheme.colors,
    primary: colors.primaryText,
    primaryContainer: colors.primaryContainer,
    onPrimaryContainer: colors.text,
    secondary: colors.text,
    secondaryContainer: colors.primaryContainer,
    onSecondaryContainer: colors.text,
    background: colors.background,
    surface: colors.surface,
    surfaceVariant: colors.divider,
    onSurface: colors.text,
    onSurfaceVariant: colors.textSecondary,
    inverseSurface: colors.text,
    inverseOnSurface: colors.textInverse,
    inversePrimary: colors.primary,
    outline: colors.outline,
    outlineVariant: colors.divider,
    error: colors.error,
    backdrop: colors.backdrop,
    elevation: {
      level0: colors.transparent,
      level1: colors.surface,
      level2: colors.surface,
      level3: colors.surface,
      level4: colors.surface,
      level5: colors.surface,
    },
  },
};

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.primaryText,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.divider,
    notification: colors.error,
  },
};
