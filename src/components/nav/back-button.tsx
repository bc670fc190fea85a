import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';

interface BackButtonProps {
  variant: 'plain' | 'neutral';
  onPress: () => void;
}

/** Android's own back button also calls `onPress`, so both lead to the previous step of a flow. */
export function BackButton({ variant, onPress }: BackButtonProps) {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, onPress]);

  return <IconButton icon="chevron-back" label="Back" variant={variant} onPress={onPress} />;
}
