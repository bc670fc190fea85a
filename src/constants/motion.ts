import type { WithSpringConfig } from 'react-native-reanimated';

// Reanimated skips every spring and timing animation when the system asks for reduced motion.

export const DURATION_MS = { fade: 180, transition: 260, skeletonPulse: 800 } as const;

export const SPRING = {
  press: { damping: 20, stiffness: 400, mass: 0.6 },
  sheet: { damping: 30, stiffness: 320, mass: 0.8, overshootClamping: true },
  tabMarker: { damping: 24, stiffness: 280, mass: 0.8 },
} as const satisfies Record<string, WithSpringConfig>;

export const PRESSED_SCALE = 0.97;
