import { colord, extend, type Colord } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import { fixedColors, type BrandPalette, type ColorScheme } from './palette';

extend([a11yPlugin]);

const LIGHTNESS_STEP = 0.01;

/** Darkens `color` until its contrast with `lightColor` is at least `ratio`. */
function darkenToContrast(color: Colord, lightColor: string, ratio: number): Colord {
  let result = color;
  while (colord(result.toHex()).contrast(lightColor) < ratio)
    result = result.darken(LIGHTNESS_STEP);
  return result;
}

/** Lightens `color` until its contrast with `darkColor` is at least `ratio`. */
function lightenToContrast(color: Colord, darkColor: string, ratio: number): Colord {
  let result = color;
  while (colord(result.toHex()).contrast(darkColor) < ratio)
    result = result.lighten(LIGHTNESS_STEP);
  return result;
}

/**
 * Derives every brand color from a club's color. The ratios against white exceed 4.5 to leave room
 * for tinted text, tinted containers and the translucent shapes that are drawn on the gradients.
 */
export function deriveBrandPalette(brandColor: string, scheme: ColorScheme): BrandPalette {
  const base = colord(brandColor);
  const { h, s } = base.toHsl();
  const createTint = (lightness: number, maxSaturation: number) =>
    colord({ h, s: Math.min(s, maxSaturation), l: lightness });
  const createShade = (lightness: number, ratio: number) =>
    darkenToContrast(createTint(lightness, 70), fixedColors.white, ratio).toHex();

  const fill = darkenToContrast(base, fixedColors.white, 6.2);
  const liveGradient = [createShade(32, 9.7), createShade(18, 14.5), createShade(9, 18)] as const;
  const liveAccent = lightenToContrast(createTint(62, 85), liveGradient[0], 5).toHex();
  const darkContainer = createShade(22, 12.5);

  return {
    brand: scheme === 'light' ? fill.toHex() : liveAccent,
    brandContainer: scheme === 'light' ? createTint(94, 70).toHex() : darkContainer,
    brandFill: fill.toHex(),
    onGradientSecondary: createTint(96, 80).toHex(),
    liveAccent,
    liveCard: scheme === 'light' ? liveGradient[1] : darkContainer,
    brandGradient: [
      darkenToContrast(fill, fixedColors.white, 10).toHex(),
      fill.toHex(),
      darkenToContrast(fill.rotate(12), fixedColors.white, 6.2).toHex(),
    ],
    liveGradient,
  };
}
