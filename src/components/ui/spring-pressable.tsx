import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { PRESSED_SCALE, SPRING } from '@/constants/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface SpringPressableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button that shrinks while it is pressed. */
export function SpringPressable({ role = 'button', style, ...props }: SpringPressableProps) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      role={role}
      style={[style, scaleStyle]}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING.press))}
      onPressOut={() => scale.set(withSpring(1, SPRING.press))}
      {...props}
    />
  );
}
