import { StyleSheet, View } from 'react-native';

import { CameraButton } from '@/components/camera/camera-button';
import { OfflineNotice } from '@/components/status/offline-notice';

const TOAST_AREA_HEIGHT = 116;

/** "Type a tag", placed above the area where the last result's toast appears. */
export function ScanControls({ onTypeTag }: { onTypeTag: () => void }) {
  return (
    <>
      <CameraButton label="Type a tag" icon="keypad" onPress={onTypeTag} />
      <View style={styles.toastArea}>
        <OfflineNotice />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Centred, so that a toast covers the whole offline notice.
  toastArea: { minHeight: TOAST_AREA_HEIGHT, justifyContent: 'center' },
});
