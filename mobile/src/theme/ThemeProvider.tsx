import type { Settings } from '@stopfolio/core/settings/settings';
import type { ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { resolveTheme, ThemeContext } from './useTheme';

export interface ThemeProviderProps {
  preference?: Settings['theme'];
  children: ReactNode;
}

export function ThemeProvider({ preference = 'system', children }: ThemeProviderProps): ReactNode {
  const theme = resolveTheme(preference, useColorScheme() === 'dark');
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
