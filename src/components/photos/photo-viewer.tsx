import type { ImageSource } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ZoomablePhoto } from '@/components/photos/zoomable-photo';
import { IconButton } from '@/components/ui/icon-button';
import { Overlay } from '@/components/ui/overlay';
import { Text } from '@/components/ui/text';
import { FIXED_COLORS, SPACING } from '@/constants/theme';

interface PhotoViewerProps {
  sources: readonly ImageSource[];
  initialIndex: number;
  onClose: () => void;
}

export function PhotoViewer({ sources, initialIndex, onClose }: PhotoViewerProps) {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [visibleIndex, setVisibleIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const formatPosition = (index: number) => `Photo ${index + 1} of ${sources.length}`;

  return (
    <Overlay label="Photos" onClose={onClose}>
      <StatusBar style="light" />
      <FlatList
        horizontal
        pagingEnabled
        scrollEnabled={!isZoomed}
        showsHorizontalScrollIndicator={false}
        data={sources}
        initialScrollIndex={initialIndex}
        getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
        onScroll={(event) => setVisibleIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
        renderItem={({ item, index }) => (
          <ZoomablePhoto
            source={item}
            label={formatPosition(index)}
            isZoomed={isZoomed}
            onZoomChange={setIsZoomed}
          />
        )}
        style={styles.pages}
      />
      <View style={[styles.topBar, { paddingTop: insets.top + SPACING.sm }]}>
        <Text variant="subheading" color="white">
          {formatPosition(visibleIndex)}
        </Text>
        <IconButton icon="close" label="Close photos" variant="scrim" onPress={onClose} />
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  pages: { backgroundColor: FIXED_COLORS.black },
  topBar: {
    position: 'absolute',
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
    backgroundColor: FIXED_COLORS.scrim,
  },
});
