import { Image, type ImageContentFit, type ImageSource } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';

interface PhotoImageProps {
  source: ImageSource;
  contentFit?: ImageContentFit;
}

/** Fills its parent with a photo, or with an icon if the photo cannot be loaded. */
export function PhotoImage({ source, contentFit = 'cover' }: PhotoImageProps) {
  // A URI and not a flag, because a list recycles this component for other photos.
  const [failedUri, setFailedUri] = useState<string>();
  if (source.uri === failedUri) {
    return (
      <View style={styles.placeholder}>
        <Icon name="cloud-offline-outline" color="muted" />
      </View>
    );
  }
  return (
    <Image
      accessibilityLabel=""
      source={source}
      recyclingKey={source.uri}
      contentFit={contentFit}
      onError={() => setFailedUri(source.uri)}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
