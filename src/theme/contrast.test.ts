import { colord } from 'colord';
import * as fc from 'fast-check';

import type { ColorScheme } from './palette';
import { getTheme, tones, type Theme } from './theme';

type ColorPair = [text: string, background: string];

/** Returns the opaque color of `overlay` drawn on `background`. */
function blendColors(overlay: string, background: string): string {
  const top = colord(overlay).toRgb();
  const bottom = colord(background).toRgb();
  const blend = (channel: 'r' | 'g' | 'b') => top[channel] * top.a + bottom[channel] * (1 - top.a);
  return colord({ r: blend('r'), g: blend('g'), b: blend('b') }).toHex();
}

function pairColors(texts: string[], backgrounds: readonly string[]): ColorPair[] {
  return texts.flatMap((text) => backgrounds.map((background): ColorPair => [text, background]));
}

function listTextPairs({ colors, gradients }: Theme): ColorPair[] {
  const gradientTexts = [colors.onGradient, colors.onGradientSecondary];
  return [
    ...pairColors(
      [colors.textPrimary, colors.textSecondary, colors.textTertiary, colors.brand, colors.error],
      [colors.background, colors.surface, colors.surfaceVariant],
    ),
    ...pairColors([colors.textPrimary, colors.textSecondary], [colors.brandContainer]),
    ...Object.values(tones).map(({ text, fill }): ColorPair => [
      colors[text],
      blendColors(colors[fill], colors.brandFill),
    ]),
    ...pairColors(gradientTexts, [
      colors.brandFill,
      ...gradients.brand.map((stop) => blendColors(colors.watermark, stop)),
      ...gradients.live.map((stop) => blendColors(colors.gradientOverlay, stop)),
    ]),
    ...pairColors(
      [...gradientTexts, colors.liveAccent, colors.highlight],
      [...gradients.live, colors.liveCard],
    ),
    ...pairColors([colors.onHighlight], [colors.silver, colors.bronze]),
    ...pairColors([colors.white], [colors.badge]),
  ];
}

function findLowContrastPairs(theme: Theme): ColorPair[] {
  return listTextPairs(theme).filter(
    ([text, background]) => colord(text).contrast(background) < 4.5,
  );
}

describe.each<ColorScheme>(['light', 'dark'])('text contrast in the %s scheme', (scheme) => {
  it.each([null, '#FFFF00', '#FFFFFF', '#000000', '#0000FF', '#00FF00', '#808080'])(
    'is at least 4.5 with brandColor %s',
    (brandColor) => {
      expect(findLowContrastPairs(getTheme(scheme, brandColor))).toEqual([]);
    },
  );

  it('is at least 4.5 with an arbitrary brandColor', async () => {
    const hexColor = fc
      .integer({ min: 0, max: 0xffffff })
      .map((value) => `#${value.toString(16).padStart(6, '0')}`);

    await fc.assert(
      fc.property(hexColor, (brandColor) => {
        expect(findLowContrastPairs(getTheme(scheme, brandColor))).toEqual([]);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
