export { MIN_TOUCH_SIZE, radii, spacing } from './metrics';
export { shadows, type ColorScheme } from './palette';
export { getTheme, tones, type ColorName, type Theme, type Tone } from './theme';
export { createStyles, ThemeProvider, useTheme } from './ThemeProvider';
export { fontFamilies, typography, type FontWeight, type TextVariant } from './typography';
