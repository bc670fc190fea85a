import { useEffect, useRef } from 'react';
import { Platform, type TextInput } from 'react-native';

import { DURATION_MS } from '@/constants/motion';

/**
 * Returns the props that replace `autoFocus` for an input in an `Overlay`. Android applies
 * `autoFocus` before the overlay's window can take the focus, and then opens no keyboard.
 */
export function useOverlayAutoFocus(isEnabled: boolean) {
  const ref = useRef<TextInput>(null);
  const isDelayed = isEnabled && Platform.OS === 'android';

  useEffect(() => {
    if (!isDelayed) return;
    const timer = setTimeout(() => ref.current?.focus(), DURATION_MS.transition);
    return () => clearTimeout(timer);
  }, [isDelayed]);

  return { ref, autoFocus: isEnabled && !isDelayed };
}
