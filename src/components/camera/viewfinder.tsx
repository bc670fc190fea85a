import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PhotoImage } from '@/components/photos/photo-image';
import { Icon } from '@/components/ui/icon';
import { SpringPressable } from '@/components/ui/spring-pressable';
import { FIXED_COLORS, RADIUS, SIZE, SPACING } from '@/constants/theme';
import { useServices } from '@/context/services';
import type { CameraPreviewProps } from '@/device/camera-preview';
import type { CameraState } from '@/hooks/use-camera';

const TORCH_MARGIN = (SIZE.touchTarget - SIZE.tile) / 2;

interface ViewfinderProps extends Pick<CameraPreviewProps, 'ref' | 'onScan' | 'onReady'> {
  camera: CameraState;
  /** The controls at the top, beside the torch. */
  header: ReactNode;
  /** A panel under the image, which is centred in the height that remains. */
  footer?: ReactNode;
  /** A photo that covers the image while the camera stays on. */
  stillUri?: string;
}

/** Fills its parent with the camera image. `children` lie over it, in a column under `header`. */
export function Viewfinder({
  camera,
  header,
  footer,
  stillUri,
  children,
  ...previewProps
}: PropsWithChildren<ViewfinderProps>) {
  const { Preview } = useServices().camera;
  const insets = useSafeAreaInsets();
  const [isTorchOn, setIsTorchOn] = useState(false);
  return (
    <View style={styles.container}>
      {camera.isVisible && <StatusBar style="light" />}
      <View style={styles.stage}>
        <View style={styles.image}>
          {camera.isRunning && (
            <Preview
              {...previewProps}
              isTorchOn={isTorchOn}
              onError={camera.reportFailure}
              style={StyleSheet.absoluteFill}
            />
          )}
          {stillUri ? <PhotoImage source={{ uri: stillUri }} /> : null}
        </View>
        <LinearGradient
          colors={[FIXED_COLORS.scrim, 'transparent']}
          style={[styles.topBar, { paddingTop: insets.top + SPACING.sm }]}
        >
          <View style={styles.header}>{header}</View>
          {camera.problem === null && (
            <SpringPressable
              role="switch"
              aria-label="Torch"
              aria-checked={isTorchOn}
              hitSlop={TORCH_MARGIN}
              onPress={() => setIsTorchOn(!isTorchOn)}
              style={[styles.torch, isTorchOn && styles.torchOn]}
            >
              <Icon
                name={isTorchOn ? 'flashlight' : 'flashlight-outline'}
                size={22}
                color="white"
              />
            </SpringPressable>
          )}
        </LinearGradient>
        {children}
      </View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', backgroundColor: FIXED_COLORS.viewfinder },
  stage: { flex: 1 },
  // Reaches behind the footer's rounded corners.
  image: { ...StyleSheet.absoluteFill, bottom: -RADIUS.sheet },
  topBar: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  header: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  torch: {
    width: SIZE.tile,
    height: SIZE.tile,
    margin: TORCH_MARGIN,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: FIXED_COLORS.scrim,
  },
  torchOn: { backgroundColor: FIXED_COLORS.brand },
});
