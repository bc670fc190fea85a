import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { CameraButton } from '@/components/camera/camera-button';
import { CameraCaption } from '@/components/camera/camera-caption';
import { FIXED_COLORS, SIZE, SPACING } from '@/constants/theme';

const MAX_FRAME_SIZE = 240;
const CAPTION_HEIGHT = SIZE.touchTarget + SPACING.lg;
const MIN_HEIGHT_FOR_CAPTION = 200;

const CORNERS_PATH =
  'M4 56V32A28 28 0 0 1 32 4H56M184 4H208A28 28 0 0 1 236 32V56' +
  'M236 184V208A28 28 0 0 1 208 236H184M56 236H32A28 28 0 0 1 4 208V184';

function getCaptionHeight(area: LayoutRectangle): number {
  return area.height < MIN_HEIGHT_FOR_CAPTION ? SPACING.sm : CAPTION_HEIGHT;
}

/** The square that `ScanFrame` draws in `area`, in the coordinates of `area`'s parent. */
export function getFrameBounds(area: LayoutRectangle): LayoutRectangle {
  const height = Math.max(0, area.height - getCaptionHeight(area));
  const size = Math.min(MAX_FRAME_SIZE, height);
  return {
    x: area.x + (area.width - size) / 2,
    y: area.y + (height - size) / 2,
    width: size,
    height: size,
  };
}

interface ScanFrameProps {
  hint: string | null;
  /** The latest value passed to `onLayout`. */
  area: LayoutRectangle | null;
  onLayout: (area: LayoutRectangle) => void;
  /** Replaces the hint with a button that scans the ignored label. */
  onRepeatScan: (() => void) | null;
}

/** Takes the free height of a `Viewfinder`, and centres the frame and its hint in it. */
export function ScanFrame({ hint, area, onLayout, onRepeatScan }: ScanFrameProps) {
  const size = area ? getFrameBounds(area).width : 0;
  const captionHeight = area ? getCaptionHeight(area) : CAPTION_HEIGHT;
  const isCompact = captionHeight < CAPTION_HEIGHT;
  const repeatButton = onRepeatScan && (
    <CameraButton label="Scan this label again" icon="refresh" onPress={onRepeatScan} />
  );
  return (
    <View onLayout={(event) => onLayout(event.nativeEvent.layout)} style={styles.area}>
      <Svg width={size} height={size} viewBox="0 0 240 240" fill="none" strokeLinecap="round">
        <Path d={CORNERS_PATH} stroke={FIXED_COLORS.black} strokeOpacity={0.2} strokeWidth={8} />
        <Path d={CORNERS_PATH} stroke={FIXED_COLORS.white} strokeWidth={5} />
      </Svg>
      <View style={[styles.caption, { minHeight: captionHeight }]}>
        {!isCompact && (repeatButton ?? <CameraCaption text={hint} />)}
      </View>
      {isCompact && <View style={styles.overFrame}>{repeatButton}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  caption: { maxWidth: '100%', justifyContent: 'center' },
  overFrame: { ...StyleSheet.absoluteFill, justifyContent: 'center' },
});
