import type { ImageSource } from 'expo-image';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { PhotoImage } from '@/components/photos/photo-image';
import { PhotoViewer } from '@/components/photos/photo-viewer';
import { SpringPressable } from '@/components/ui/spring-pressable';
import { Text } from '@/components/ui/text';
import { FIXED_COLORS, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

/** A photo on the server has both sources; a photo on the phone has only the full one. */
export interface Photo {
  source: ImageSource;
  thumbnailSource?: ImageSource;
}

interface PhotoThumbnailProps {
  /** All photos that the viewer pages through. */
  photos: readonly Photo[];
  index?: number;
  size: number;
  /** Shows how many photos there are, where one thumbnail stands for all. */
  showsCount?: boolean;
}

/** A square preview of `photos[index]` that opens the full-screen viewer. */
export function PhotoThumbnail({ photos, index = 0, size, showsCount }: PhotoThumbnailProps) {
  const styles = useStyles();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const photo = photos[index];
  if (!photo) return null;

  function openViewer() {
    Keyboard.dismiss();
    setIsViewerOpen(true);
  }

  return (
    <>
      <SpringPressable
        aria-label={`View photo ${index + 1} of ${photos.length}`}
        onPress={openViewer}
        style={[styles.thumbnail, { width: size, height: size }]}
      >
        <PhotoImage source={photo.thumbnailSource ?? photo.source} />
        {showsCount && photos.length > 1 && (
          <View style={styles.count}>
            <Text variant="chip" color="white" allowFontScaling={false}>
              +{photos.length - 1}
            </Text>
          </View>
        )}
      </SpringPressable>
      {isViewerOpen && (
        <PhotoViewer
          sources={photos.map(({ source }) => source)}
          initialIndex={index}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

/** A thumbnail for each photo. Renders nothing without photos. */
export function PhotoStrip({ photos, size = 84 }: { photos: readonly Photo[]; size?: number }) {
  const styles = useStyles();
  if (photos.length === 0) return null;
  return (
    <View style={styles.strip}>
      {photos.map((photo, index) => (
        <PhotoThumbnail key={photo.source.uri} photos={photos} index={index} size={size} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  thumbnail: { borderRadius: RADIUS.control, backgroundColor: theme.inset, overflow: 'hidden' },
  count: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: 6,
    borderTopLeftRadius: SPACING.sm,
    backgroundColor: FIXED_COLORS.scrim,
  },
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
}));
