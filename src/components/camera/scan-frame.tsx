import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { FIXED_COLORS, SIZE, SPACING } from '@/constants/theme';

const MAX_FRAME_SIZE = 240;
const CAPTION_HEIGHT = SIZE.touchTarget + SPACING.lg;

const CORNERS_PATH =
  'M4 56V32A28 28 0 0 1 32 4H56M184 4H208A28 28 0 0 1 236 32V56' +
  'M236 184V208A28 28 0 0 1 208 236H184M56 236H32A28 28 0 0 1 4 208V184';

/** The square that `ScanFrame` draws in `area`, in the coordinates of `area`'s parent. */
export function getFrameBounds(area: LayoutRectangle): LayoutRectangle {
  const height = Math.max(0, area.height - CAPTION_HEIGHT);
  const size = Math.min(MAX_FRAME_SIZE, height);
  return {
    x: area.x + (area.width - size) / 2,
    y: area.y + (height - size) / 2,
    width: size,
    height: size,
  };
}

interface ScanFrameProps {
  size: number;
  onLayout: (area: LayoutRectangle) => void;
}

/** Takes the free height of a `Viewfinder`, and centres the frame and its caption in it. */
export function ScanFrame({ size, onLayout, children }: PropsWithChildren<ScanFrameProps>) {
  return (
    <View onLayout={(event) => onLayout(event.nativeEvent.layout)} style={styles.area}>
      <Svg width={size} height={size} viewBox="0 0 240 240" fill="none" strokeLinecap="round">
        <Path d={CORNERS_PATH} stroke={FIXED_COLORS.black} strokeOpacity={0.2} strokeWidth={8} />
        <Path d={CORNERS_PATH} stroke={FIXED_COLORS.white} strokeWidth={5} />
      </Svg>
      <View style={styles.caption}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  caption: { minHeight: CAPTION_HEIGHT, maxWidth: '100%', justifyContent: 'center' },
});
