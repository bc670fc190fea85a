import { LinearGradient } from 'expo-linear-gradient';
import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, Pattern, Rect } from 'react-native-svg';

import { FIXED_COLORS } from '@/constants/theme';

const HOLE_PITCH = 28;
const HOLE_RADIUS = 3;

/** Fills its parent with the brand's motif: a grid of peg holes on a blue gradient. */
export function PegboardBackground() {
  const patternId = useId();
  return (
    <LinearGradient
      aria-hidden
      colors={[FIXED_COLORS.brand, FIXED_COLORS.brandDarkest]}
      start={[0, 0]}
      end={[1, 1]}
      style={StyleSheet.absoluteFill}
    >
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={HOLE_PITCH}
            height={HOLE_PITCH}
            patternUnits="userSpaceOnUse"
          >
            <Circle
              cx={HOLE_PITCH / 2}
              cy={HOLE_PITCH / 2}
              r={HOLE_RADIUS}
              fill={FIXED_COLORS.white}
              fillOpacity={0.12}
            />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </LinearGradient>
  );
}
