import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {darkColors, lightColors} from './colors';

/** The colour scheme: `light` or `dark`. */
export const ThemeContext = createContext('light');

const COLORS_BY_SCHEME = {light: lightColors, dark: darkColors};

export function useColors() {
  return COLORS_BY_SCHEME[useContext(ThemeContext)];
}

/** Returns a hook for the styles that `getStyles(colors)` describes. */
export function createStyleHook(getStyles) {
  const stylesByScheme = {};
  return function useStyles() {
    const scheme = useContext(ThemeContext);
    stylesByScheme[scheme] ??= StyleSheet.create(
      getStyles(COLORS_BY_SCHEME[scheme]),
    );
    return stylesByScheme[scheme];
  };
}
