import { StyleSheet, useColorScheme } from 'react-native';

import { THEMES, type Theme } from '@/constants/theme';

export function useColorMode(): keyof typeof THEMES {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useTheme(): Theme {
  return THEMES[useColorMode()];
}

/** Builds one style sheet per theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(THEMES.light)),
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
  };
  return function useStyles() {
    return styleSheets[useColorMode()];
  };
}
