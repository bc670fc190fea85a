import { Stack, type NativeStackNavigationOptions } from 'expo-router';

import { useFailureToasts } from '@/components/queue/use-failure-toasts';
import { openTool } from '@/components/tools/open-tool';
import { useRoleChangeToast } from '@/components/users/use-role-change-toast';
import { useColleagueSync } from '@/hooks/use-colleagues';
import { useReminderTaps } from '@/hooks/use-reminders';
import { useSession } from '@/hooks/use-session';

// A link straight to a screen or sheet still has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };

const PAGE_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};

export default function MainLayout() {
  const { isAdmin } = useSession();
  useColleagueSync();
  useFailureToasts();
  useRoleChangeToast();
  useReminderTaps(openTool);
  return (
    <Stack
      screenOptions={({ route }) =>
        route.name.startsWith('(sheets)/') ? SHEET_OPTIONS : PAGE_OPTIONS
      }
    >
      <Stack.Screen name="(tabs)" />
      <Stack.Protected guard={isAdmin}>
        <Stack.Screen name="admin" />
        <Stack.Screen name="(sheets)/resolve-ticket" />
        <Stack.Screen name="(sheets)/rename-organisation" />
        <Stack.Screen name="(sheets)/due-time" />
        <Stack.Screen name="(sheets)/write-off" />
      </Stack.Protected>
    </Stack>
  );
}
