import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { StatusBar } from 'react-native';
import { ToastHost } from '../components/feedback/ToastHost';
import {
  LockableWindow,
  LockScreenContext,
} from '../components/layout/LockableWindow';
import { PrivacyCover } from '../components/layout/PrivacyCover';
import { useServices } from '../hooks/useServices';
import { useAppSelector } from '../redux/hooks';
import { selectAuthStatus } from '../redux/slices/auth-slice';
import { selectAppearance } from '../redux/slices/preferences-slice';
import { selectMembership } from '../redux/slices/profile-slice';
import { LockScreen } from '../screens/auth/LockScreen';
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
  const { device } = useServices();
  const status = useAppSelector(selectAuthStatus);
  const hasStarted = status !== 'starting';

  useEffect(() => {
    if (hasStarted) {
      device.hideSplashScreen();
    }
  }, [hasStarted, device]);

  return (
    <ThemeProvider appearance={useAppSelector(selectAppearance)}>
      <LockScreenContext value={status === 'locked' ? <LockScreen /> : null}>
        <LockableWindow>
          <ThemedNavigation />
          <ToastHost />
        </LockableWindow>
      </LockScreenContext>
      <PrivacyCover />
    </ThemeProvider>
  );
}

function ThemedNavigation() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  const membership = useAppSelector(selectMembership);
  // The key discards the routes of the previous membership, whose params name its records.
  return (
    <NavigationContainer
      key={membership?.id}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <StatusBar
        barStyle={theme.scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <RootNavigator />
    </NavigationContainer>
  );
}
