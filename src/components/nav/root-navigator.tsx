import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { THEMES } from '@/constants/theme';
import { useAuthState } from '@/hooks/use-auth';
import { useReminderSync } from '@/hooks/use-reminders';
import { useColorMode } from '@/hooks/use-theme';

const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: THEMES.light.page } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: THEMES.dark.page } },
};

/** Offers only the routes that fit the sign-in status, and holds the splash until it is known. */
export function RootNavigator() {
  const colorMode = useColorMode();
  const { status } = useAuthState();
  useReminderSync();

  useEffect(() => {
    if (status !== 'loading') SplashScreen.hide();
  }, [status]);

  if (status === 'loading') return null;
  return (
    <ThemeProvider value={NAVIGATION_THEMES[colorMode]}>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={status === 'signed_in'}>
          <Stack.Screen name="(main)" />
        </Stack.Protected>
        <Stack.Protected guard={status === 'signed_out'}>
          <Stack.Screen name="sign-in" />
          <Stack.Screen name="verify-code" />
        </Stack.Protected>
        <Stack.Protected guard={status === 'needs_organisation'}>
          <Stack.Screen name="create-organisation" />
        </Stack.Protected>
        <Stack.Protected guard={status === 'needs_name'}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
