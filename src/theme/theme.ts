import { deriveBrandPalette } from './brandPalette';
import { defaultBrandPalettes, fixedColors, schemeColors, type ColorScheme } from './palette';

function createTheme(scheme: ColorScheme, brandColor: string | null) {
  const { brandGradient, liveGradient, ...brandColors } =
    brandColor === null ? defaultBrandPalettes[scheme] : deriveBrandPalette(brandColor, scheme);
  return {
    scheme,
    colors: { ...fixedColors, ...schemeColors[scheme], ...brandColors },
    gradients: { brand: brandGradient, live: liveGradient },
  };
}

export type Theme = ReturnType<typeof createTheme>;

export type ColorName = keyof Theme['colors'];

const themeCache = new Map<string, Theme>();

/** Returns the same object for the same arguments, so that styles can be cached per theme. */
export function getTheme(scheme: ColorScheme, brandColor: string | null): Theme {
  const key = `${scheme}:${brandColor}`;
  const theme = themeCache.get(key) ?? createTheme(scheme, brandColor);
  themeCache.set(key, theme);
  return theme;
}

/** Pairs of a text color and the fill that it is readable on. */
export const tones = {
  neutral: { text: 'textSecondary', fill: 'surfaceVariant' },
  brand: { text: 'brand', fill: 'brandContainer' },
  success: { text: 'success', fill: 'successContainer' },
  info: { text: 'info', fill: 'infoContainer' },
  warning: { text: 'warning', fill: 'warningContainer' },
  error: { text: 'error', fill: 'errorContainer' },
  highlight: { text: 'onHighlight', fill: 'highlight' },
  onGradient: { text: 'onGradient', fill: 'gradientInset' },
} as const satisfies Record<string, { text: ColorName; fill: ColorName }>;

export type Tone = keyof typeof tones;
