import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

import type { ColorScheme } from './palette';
import { getTheme, type Theme } from './theme';

const ThemeContext = createContext(getTheme('light', null));

interface Props {
  /** Defaults to the scheme of the enclosing provider. */
  scheme?: ColorScheme;
  /** A club's color, or null for Kløver's own. */
  brandColor: string | null;
  children: ReactNode;
}

export function ThemeProvider({ scheme, brandColor, children }: Props) {
  const parentTheme = useTheme();
  return (
    <ThemeContext value={getTheme(scheme ?? parentTheme.scheme, brandColor)}>
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for a style sheet that is built once per theme. */
export function createStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleCache = new WeakMap<Theme, Styles>();
  function getStyles(theme: Theme): Styles {
    const styles = styleCache.get(theme) ?? StyleSheet.create(buildStyles(theme));
    styleCache.set(theme, styles);
    return styles;
  }
  return function useStyles() {
    return getStyles(useTheme());
  };
}
