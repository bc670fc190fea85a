import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { RootNavigator } from '@/components/nav/root-navigator';
import { DialogHost } from '@/components/ui/dialog';
import { ToastHost } from '@/components/ui/toast';
import { DataProvider } from '@/context/data-provider';

export { CrashScreen as ErrorBoundary } from '@/components/status/crash-screen';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <DataProvider>
          <StatusBar style="auto" />
          <RootNavigator />
          <ToastHost />
          <DialogHost />
        </DataProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
