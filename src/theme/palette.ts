export type ColorScheme = 'light' | 'dark';

export type GradientStops = readonly [string, string, string];

/** The colors that follow a club's `brandColor`. */
export interface BrandPalette {
  /** Text and icons on `surface`, `background` and `brandContainer`. */
  brand: string;
  brandContainer: string;
  /** A solid fill under `onGradient` text. */
  brandFill: string;
  /** Secondary text on either gradient and on `liveCard`. */
  onGradientSecondary: string;
  /** The ring and labels on the live gradient. */
  liveAccent: string;
  liveCard: string;
  brandGradient: GradientStops;
  liveGradient: GradientStops;
}

/** Colors that are the same in both schemes and for every club. */
export const fixedColors = {
  white: '#FFFFFF',
  black: '#000000',
  transparent: 'transparent',
  onGradient: '#FFFFFF',
  /** Buttons and tiles that stand out from a gradient. */
  gradientOverlay: 'rgba(255, 255, 255, 0.12)',
  /** Tracks and tiles that are sunk into a gradient. */
  gradientInset: 'rgba(0, 0, 0, 0.2)',
  watermark: 'rgba(255, 255, 255, 0.06)',
  highlight: '#FCD34D',
  onHighlight: '#422006',
  silver: '#CBD5E1',
  bronze: '#F0BE96',
  badge: '#DC2626',
  appIconBackground: '#052E25',
  scrim: 'rgba(4, 15, 12, 0.55)',
};

export const schemeColors = {
  light: {
    background: '#F3F6F5',
    surface: '#FFFFFF',
    surfaceVariant: '#EAEFED',
    outline: '#DFE7E4',
    textPrimary: '#0F1F1A',
    textSecondary: '#3B4F48',
    textTertiary: '#5C6F68',
    success: '#065F46',
    successContainer: '#D1FAE5',
    info: '#075985',
    infoContainer: '#E0F2FE',
    warning: '#854D0E',
    warningContainer: '#FEF3C7',
    error: '#B91C1C',
    errorContainer: '#FEE2E2',
  },
  dark: {
    background: '#0A1411',
    surface: '#14211D',
    surfaceVariant: '#1E2E29',
    outline: '#24352F',
    textPrimary: '#F0F7F4',
    textSecondary: '#C2D2CC',
    textTertiary: '#93A8A0',
    success: '#6EE7B7',
    successContainer: '#123A2E',
    info: '#7DD3FC',
    infoContainer: '#10344A',
    warning: '#FCD34D',
    warningContainer: '#3D2E0A',
    error: '#FCA5A5',
    errorContainer: '#451A1A',
  },
} satisfies Record<ColorScheme, Record<string, string>>;

const sharedBrandColors = {
  brandFill: '#047857',
  onGradientSecondary: '#ECFDF5',
  liveAccent: '#5EE0B0',
  brandGradient: ['#064E3B', '#047857', '#0F766E'],
  liveGradient: ['#064E3B', '#052E25', '#041A15'],
} as const;

export const defaultBrandPalettes: Record<ColorScheme, BrandPalette> = {
  light: { ...sharedBrandColors, brand: '#047857', brandContainer: '#DCF3EA', liveCard: '#052E25' },
  dark: { ...sharedBrandColors, brand: '#5EE0B0', brandContainer: '#123A2E', liveCard: '#0C3B2F' },
};

export const shadows = {
  card: '0 2px 10px rgba(15, 31, 26, 0.06)',
  raised: '0 6px 16px rgba(15, 31, 26, 0.18)',
};
