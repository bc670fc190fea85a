import type { PropsWithChildren } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

import { MAX_FONT_SCALE, MaxFontScaleContext } from '@/components/ui/font-scale';

interface OverlayProps {
  /** The accessible name of the window. */
  label: string;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
}

/** A transparent window above everything else, for dialogs, menus, pickers and the photo viewer. */
export function Overlay({ label, onClose, children }: PropsWithChildren<OverlayProps>) {
  // A flattened view would lose `onAccessibilityEscape`.
  const content = (
    <GestureHandlerRootView
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <MaxFontScaleContext value={MAX_FONT_SCALE}>{children}</MaxFontScaleContext>
    </GestureHandlerRootView>
  );
  // iOS cannot present a Modal from a view controller that already presents a sheet route.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}
