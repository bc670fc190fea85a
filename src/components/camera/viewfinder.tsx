import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { SpringPressable } from '@/components/ui/spring-pressable';
import { FIXED_COLORS, RADIUS, SIZE, SPACING } from '@/constants/theme';
import { useServices } from '@/context/services';
import type { CameraPreviewProps } from '@/device/camera-preview';
import type { CameraState } from '@/hooks/use-camera';

interface ViewfinderProps extends Pick<CameraPreviewProps, 'ref' | 'onScan' | 'onReady'> {
  camera: CameraState;
  /** The controls at the top, beside the torch. */
  header: ReactNode;
}

/** Fills its parent with the camera image. `children` lie over it, in a column under `header`. */
export function Viewfinder({
  camera,
  header,
  children,
  ...previewProps
}: PropsWithChildren<ViewfinderProps>) {
  const { Preview } = useServices().camera;
  const insets = useSafeAreaInsets();
  const [isTorchOn, setIsTorchOn] = useState(false);
  return (
    <View style={styles.container}>
      {camera.isVisible && <StatusBar style="light" />}
      {camera.isRunning && (
        <Preview
          {...previewProps}
          isTorchOn={isTorchOn}
          onError={camera.reportFailure}
          style={StyleSheet.absoluteFill}
        />
      )}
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
            onPress={() => setIsTorchOn(!isTorchOn)}
            style={[styles.torch, isTorchOn && styles.torchOn]}
          >
            <Icon name={isTorchOn ? 'flashlight' : 'flashlight-outline'} size={22} color="white" />
          </SpringPressable>
        )}
      </LinearGradient>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', backgroundColor: FIXED_COLORS.viewfinder },
  topBar: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  header: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  torch: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: FIXED_COLORS.scrim,
  },
  torchOn: { backgroundColor: FIXED_COLORS.brand },
});
