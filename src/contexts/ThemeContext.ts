import { createContext, useContext } from 'react';

import { darkColors, lightColors, type ThemeColors } from '../theme';

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
}

export const LIGHT_THEME: Theme = { isDark: false, colors: lightColors };
export const DARK_THEME: Theme = { isDark: true, colors: darkColors };

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
