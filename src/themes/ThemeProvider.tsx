import { createContext, use, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import type { ColorScheme } from './colors';
import { THEMES, type Theme } from './theme';

export type Appearance = ColorScheme | 'system';

const ThemeContext = createContext(THEMES.light);

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
