import type { Settings } from '@stopfolio/core/settings/settings';
import { createContext, useContext } from 'react';
import { PALETTES, type Palette } from './palettes';

export interface Theme {
  colors: Palette;
  isDark: boolean;
}

const THEMES = {
  light: { colors: PALETTES.light, isDark: false },
  dark: { colors: PALETTES.dark, isDark: true },
  monochrome: { colors: PALETTES.monochrome, isDark: false },
};

export const ThemeContext = createContext<Theme>(THEMES.light);

export function resolveTheme(preference: Settings['theme'], isSystemDark: boolean): Theme {
  return THEMES[preference === 'system' ? (isSystemDark ? 'dark' : 'light') : preference];
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
