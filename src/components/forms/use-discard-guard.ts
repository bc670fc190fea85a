import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { showDialog } from '@/components/ui/dialog';

/**
 * Asks before the route closes while `hasDraft` is true, whether by a button, a gesture or
 * Android's back button. Call `releaseGuard` after a save, before navigating away.
 */
export function useDiscardGuard(hasDraft: boolean): { releaseGuard: () => void } {
  const navigation = useNavigation();
  const isReleasedRef = useRef(false);

  usePreventRemove(hasDraft, async ({ data }) => {
    if (isReleasedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return {
    releaseGuard: () => {
      isReleasedRef.current = true;
    },
  };
}

function confirmDiscard(): Promise<boolean> {
  return showDialog({
    icon: 'trash',
    title: 'Discard changes?',
    message: "What you've entered hasn't been saved.",
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}
