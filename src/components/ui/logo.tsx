import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { LOGO } from '@/constants/logo';
import { FIXED_COLORS } from '@/constants/theme';

/** The mark in blue on a white rounded square. */
export function Logo({ size }: { size: number }) {
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius: size * 0.28 }]}
    >
      <Svg width="70%" height="70%" viewBox={`0 0 ${LOGO.size} ${LOGO.size}`}>
        <Path
          d={LOGO.cornersPath}
          fill="none"
          stroke={FIXED_COLORS.brand}
          strokeWidth={LOGO.cornerStrokeWidth}
          strokeLinecap="round"
        />
        <Path
          d={LOGO.wrenchPath}
          transform={LOGO.wrenchTransform}
          fill={FIXED_COLORS.brand}
          fillRule="evenodd"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: FIXED_COLORS.white },
});
