import type { TextStyle } from 'react-native';

export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

function defineVariant(fontSize: number, lineHeight: number, weight: FontWeight, tracking = 0) {
  return { fontSize, lineHeight, fontFamily: fontFamilies[weight], letterSpacing: tracking };
}

export const typography = {
  display: defineVariant(42, 50, 'extrabold', -1.2),
  title: defineVariant(24, 30, 'bold', -0.5),
  heading: defineVariant(20, 26, 'bold', -0.4),
  cardTitle: defineVariant(17, 22, 'semibold', -0.2),
  label: defineVariant(16, 22, 'semibold', -0.1),
  body: defineVariant(15, 22, 'regular'),
  table: defineVariant(14, 20, 'regular', -0.2),
  caption: defineVariant(13, 18, 'regular'),
  footnote: defineVariant(12, 16, 'regular'),
  overline: { ...defineVariant(11, 15, 'bold', 1), textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
