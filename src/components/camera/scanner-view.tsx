import { useState, type PropsWithChildren, type ReactNode } from 'react';
import type { LayoutRectangle } from 'react-native';

import { CameraNotice } from '@/components/camera/camera-notice';
import { getFrameBounds, ScanFrame } from '@/components/camera/scan-frame';
import { useScanFilter } from '@/components/camera/use-scan-filter';
import { Viewfinder } from '@/components/camera/viewfinder';
import { IconButton } from '@/components/ui/icon-button';
import { Overlay } from '@/components/ui/overlay';
import { useCamera } from '@/hooks/use-camera';

interface ScannerProps {
  /** The instruction under the frame. */
  hint: string | null;
  /** Fires once for a label, and again only after the label has left the view. */
  onScan: (value: string) => void;
}

interface ScannerViewProps extends ScannerProps {
  /** The controls at the top, beside the torch. */
  header: ReactNode;
  /** Keeps the camera on and ignores labels. */
  isPaused?: boolean;
  /** Shown under the frame while the camera is usable. */
  controls?: ReactNode;
  /** Shown under the explanation while the camera is not usable. */
  fallback?: ReactNode;
}

/** A label scanner that fills the screen. `children` go at the bottom, and shrink the frame. */
export function ScannerView({
  hint,
  onScan,
  header,
  isPaused = false,
  controls,
  fallback,
  children,
}: PropsWithChildren<ScannerViewProps>) {
  const camera = useCamera();
  const [frameArea, setFrameArea] = useState<LayoutRectangle | null>(null);
  const { handleDetection, handleCameraReady, repeatScan } = useScanFilter({
    isScanning: camera.isRunning && !isPaused,
    frame: frameArea && getFrameBounds(frameArea),
    onScan,
  });

  return (
    <Viewfinder
      camera={camera}
      header={header}
      footer={children}
      onScan={handleDetection}
      onReady={handleCameraReady}
    >
      {camera.problem ? (
        <CameraNotice problem={camera.problem} onStart={camera.startCamera}>
          {fallback}
        </CameraNotice>
      ) : (
        <>
          <ScanFrame
            hint={hint}
            area={frameArea}
            onLayout={setFrameArea}
            onRepeatScan={repeatScan}
          />
          {controls}
        </>
      )}
    </Viewfinder>
  );
}

/** A scanner over the current route, for a form that needs one label. */
export function ScannerOverlay({ onClose, ...props }: ScannerProps & { onClose: () => void }) {
  return (
    <Overlay label="Scanner" onClose={onClose}>
      <ScannerView
        {...props}
        header={<IconButton icon="close" label="Close scanner" variant="scrim" onPress={onClose} />}
      />
    </Overlay>
  );
}
