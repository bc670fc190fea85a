import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type PropsWithChildren } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CameraButton } from '@/components/camera/camera-button';
import { CameraCaption } from '@/components/camera/camera-caption';
import { CameraNotice } from '@/components/camera/camera-notice';
import { Viewfinder } from '@/components/camera/viewfinder';
import { ErrorBanner } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/icon-button';
import { SpringPressable } from '@/components/ui/spring-pressable';
import { CONTENT_COLUMN, FIXED_COLORS, RADIUS, SHADOW, SPACING } from '@/constants/theme';
import type { CameraHandle } from '@/device/camera-preview';
import { triggerScanHaptic } from '@/device/haptics';
import { useCamera } from '@/hooks/use-camera';

const SHUTTER_SIZE = 80;

interface PhotoCameraProps {
  title?: string;
  /** The instruction above the shutter. */
  hint: string;
  /** Receives the URI of a compressed JPEG in the cache directory. */
  onCapture: (uri: string) => void;
  onClose: () => void;
  /** Shows a captured photo, and Retake in place of the shutter. */
  review?: { uri: string; onRetake: () => void };
}

/** A photo camera that fills the screen. `children` go at the bottom, and pad for the home bar. */
export function PhotoCamera({
  title,
  hint,
  onCapture,
  onClose,
  review,
  children,
}: PropsWithChildren<PhotoCameraProps>) {
  const camera = useCamera();
  const insets = useSafeAreaInsets();
  const previewRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const capture = useMutation({ mutationFn: (preview: CameraHandle) => preview.takePhoto() });

  // A preview that starts again, after the background, cannot capture until it reports ready.
  if (isReady && !camera.isRunning) setIsReady(false);

  function takePhoto() {
    if (!previewRef.current) return;
    triggerScanHaptic();
    capture.mutate(previewRef.current, { onSuccess: (uri) => onCapture(uri) });
  }

  return (
    <Viewfinder
      ref={previewRef}
      camera={camera}
      header={
        <>
          <IconButton icon="close" label="Close camera" variant="scrim" onPress={onClose} />
          <View style={styles.title}>
            <CameraCaption text={title} />
          </View>
        </>
      }
      footer={children}
      stillUri={review?.uri}
      onReady={() => setIsReady(true)}
    >
      {camera.problem ? (
        <CameraNotice problem={camera.problem} onStart={camera.startCamera} />
      ) : (
        <View style={[styles.controls, !children && { marginBottom: insets.bottom }]}>
          {review ? (
            <CameraButton label="Retake" icon="camera" onPress={review.onRetake} />
          ) : (
            <>
              <ErrorBanner message={capture.error && "Couldn't take the photo. Try again."} />
              <CameraCaption text={hint} />
              <Shutter isReady={isReady} isBusy={capture.isPending} onPress={takePhoto} />
            </>
          )}
        </View>
      )}
    </Viewfinder>
  );
}

interface ShutterProps {
  isReady: boolean;
  isBusy: boolean;
  onPress: () => void;
}

function Shutter({ isReady, isBusy, onPress }: ShutterProps) {
  return (
    <SpringPressable
      aria-label="Take photo"
      aria-busy={isBusy}
      disabled={!isReady || isBusy}
      onPress={onPress}
      style={[styles.shutterRing, !isReady && styles.disabled]}
    >
      <View style={styles.shutter}>
        {isBusy && <ActivityIndicator aria-hidden color={FIXED_COLORS.brand} />}
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  controls: {
    ...CONTENT_COLUMN,
    flex: 1,
    justifyContent: 'flex-end',
    gap: SPACING.lg,
    padding: SPACING.lg,
  },
  shutterRing: {
    alignSelf: 'center',
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: SPACING.xs,
    borderRadius: RADIUS.round,
    borderWidth: SPACING.xs,
    borderColor: FIXED_COLORS.white,
    backgroundColor: FIXED_COLORS.scrim,
    boxShadow: SHADOW.floating,
  },
  shutter: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: FIXED_COLORS.white,
  },
  disabled: { opacity: 0.45 },
});
