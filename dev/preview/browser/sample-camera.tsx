import { Image } from 'expo-image';
import { type ReactElement, useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Camera } from '@/device/camera';
import type { CameraPreviewProps } from '@/device/camera-preview';
import { compressPhoto } from '@/device/photo-compression';

const SAMPLE_PHOTO_URL = '/sample-photo.jpg';

function SamplePreview({ ref, style, onReady }: CameraPreviewProps): ReactElement {
  useImperativeHandle(ref, () => ({ takePhoto: () => compressPhoto(SAMPLE_PHOTO_URL) }));
  return (
    <View style={style}>
      <Image source={SAMPLE_PHOTO_URL} style={StyleSheet.absoluteFill} onLoad={onReady} />
    </View>
  );
}

/** For a computer without a webcam. */
export const sampleCamera: Camera = {
  getPermission: async () => 'granted',
  requestPermission: async () => 'granted',
  Preview: SamplePreview,
};
