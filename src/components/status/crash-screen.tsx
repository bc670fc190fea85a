import type { ErrorBoundaryProps } from 'expo-router';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

/** The error boundary's screen. It renders outside the root layout's providers. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        tone="red"
        title="Something went wrong"
        message="Your check-outs, check-ins and reports are safe on this phone."
        action={{ label: 'Reload', onPress: retry }}
      />
    </Screen>
  );
}
