import type { PropsWithChildren, ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import { ThemeContext } from './ThemeContext';
import { type ColorScheme, themes } from './themes';

export type Appearance = 'system' | ColorScheme;

type ThemeProviderProps = PropsWithChildren<{ appearance: Appearance }>;

export function ThemeProvider({
  appearance,
  children,
}: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ThemeContext value={themes[scheme]}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ThemeContext>
  );
}
