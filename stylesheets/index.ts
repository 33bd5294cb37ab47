import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {themes, type Theme} from './theme';

export {themes} from './theme';
export type {ColorName, TextVariant, Theme} from './theme';

export const ThemeContext = createContext<Theme>(themes.light);

export const useTheme = () => useContext(ThemeContext);

/** Builds a style sheet for each theme once, and returns the hook that picks. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
) {
  const light = StyleSheet.create(build(themes.light));
  const dark = StyleSheet.create(build(themes.dark));
  return function useStyles() {
    return useTheme().dark ? dark : light;
  };
}

export const hairline = StyleSheet.hairlineWidth;
