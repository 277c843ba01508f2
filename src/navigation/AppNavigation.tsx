import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { StatusBar } from 'react-native';
import { ToastHost } from '../components/feedback/ToastHost';
import { PrivacyCover } from '../components/layout/PrivacyCover';
import { useServices } from '../hooks/useServices';
import { useAppSelector } from '../redux/hooks';
import { selectAppearance } from '../redux/slices/preferences-slice';
import { ThemeProvider, useTheme } from '../themes/ThemeProvider';
import type { Theme } from '../themes/theme';
import { RootNavigator } from './RootNavigator';

function buildNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primaryText,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.countBadge,
    },
  };
}

export function AppNavigation() {
  return (
    <ThemeProvider appearance={useAppSelector(selectAppearance)}>
      <ThemedNavigation />
      <ToastHost />
      <PrivacyCover />
    </ThemeProvider>
  );
}

function ThemedNavigation() {
  const theme = useTheme();
  const { device } = useServices();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={device.hideSplashScreen}
    >
      <StatusBar
        barStyle={theme.scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <RootNavigator />
    </NavigationContainer>
  );
}
