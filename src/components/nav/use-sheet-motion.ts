import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withDelay, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATION_MS, SPRING } from '@/constants/motion';

const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 800;

/** Slides a sheet in, and calls `onDismiss` when the user drags it down. */
export function useSheetMotion(onDismiss: () => void) {
  const { height } = useWindowDimensions();
  const offset = useSharedValue(height / 2);

  useEffect(() => {
    offset.set(withSpring(0, SPRING.sheet));
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onChange((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      const isDismissed =
        event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY;
      if (isDismissed) scheduleOnRN(onDismiss);
      // A sheet with a draft can refuse to close, so even a dismissed one returns after a delay.
      offset.set(withDelay(isDismissed ? DURATION_MS.transition : 0, withSpring(0, SPRING.sheet)));
    });

  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return { dragGesture, slideStyle };
}
