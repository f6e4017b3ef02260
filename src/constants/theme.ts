import type { TextStyle } from 'react-native';

export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#EEF1F5',
  surface: '#F8FAFC',
  surfaceRecessed: '#E4E8EE',
  textPrimary: '#1A1E25',
  textSecondary: '#5A6473',
  primary: '#3A4250',
  onPrimary: '#EEF1F5',
  scan: '#0B7286',
  scanBackground: '#D6F2F7',
  voice: '#AF3B51',
  voiceBackground: '#FCE0E4',
  manual: '#8A6307',
  manualBackground: '#FBEFCF',
  highlight: '#FBE3A0',
  danger: '#BE123C',
  success: '#047857',
  /** Tracks, handles and placeholders for content. Never text. */
  track: '#C5CCD6',
  scrim: 'rgba(18, 21, 26, 0.55)',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

const DARK_COLORS: Colors = {
  background: '#171A20',
  surface: '#1F242C',
  surfaceRecessed: '#12151A',
  textPrimary: '#E9EDF3',
  textSecondary: '#98A1B0',
  primary: '#E9EDF3',
  onPrimary: '#171A20',
  scan: '#22D3EE',
  scanBackground: '#102A30',
  voice: '#FB7185',
  voiceBackground: '#2E1C20',
  manual: '#FBBF24',
  manualBackground: '#2E2611',
  highlight: '#54400F',
  danger: '#FB7185',
  success: '#34D399',
  track: '#3A4250',
  scrim: 'rgba(8, 10, 13, 0.7)',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** The source colours at full strength in both schemes, for shapes and never for text. */
export const SOURCE_ACCENTS = { scan: '#22D3EE', voice: '#FB7185', manual: '#FBBF24' } as const;

export const FONTS = {
  regular: 'HostGrotesk_400Regular',
  medium: 'HostGrotesk_500Medium',
  semibold: 'HostGrotesk_600SemiBold',
  bold: 'HostGrotesk_700Bold',
  mono: 'IBMPlexMono_400Regular',
  monoMedium: 'IBMPlexMono_500Medium',
  hand: 'Caveat_500Medium',
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.3 },
  title: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  rowTitle: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  mono: { fontFamily: FONTS.mono, fontSize: 12, lineHeight: 18 },
  overline: {
    fontFamily: FONTS.monoMedium,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  aside: { fontFamily: FONTS.hand, fontSize: 22, lineHeight: 26 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const GUTTER = SPACING.lg;
export const RADII = { chip: 6, tile: 10, card: 14, sheet: 24, full: 999 } as const;
export const MIN_TARGET_SIZE = 44;
export const DOUBLE_TAP_INTERVAL_MS = 400;

/** Only floating controls have a shadow. */
export const FLOATING_SHADOW = '0 6px 18px rgba(40, 56, 79, 0.28)';

export const MOTION = {
  durationMs: { fast: 140, normal: 220, slow: 340 },
  bezier: [0.22, 1, 0.36, 1],
  spring: { damping: 18, stiffness: 220, mass: 1 },
} as const;
