import { useEffect, useLayoutEffect } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { DURATION_MS } from '@/constants/motion';
import { createThemedStyles } from '@/hooks/use-theme';

/** Dims the screen behind a sheet or dialog. Screen readers use the close button instead. */
export function Backdrop({ onPress }: { onPress: () => void }) {
  const styles = useStyles();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  // Keys would go to a covered input. A layout effect runs before any `autoFocus` in the sheet.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  useEffect(() => {
    opacity.set(withTiming(1, { duration: DURATION_MS.fade }));
  }, [opacity]);

  return (
    <Animated.View style={[styles.backdrop, fadeStyle]}>
      <Pressable
        accessible={false}
        importantForAccessibility="no"
        tabIndex={-1}
        onPress={() => onPress()}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: theme.backdrop },
}));
