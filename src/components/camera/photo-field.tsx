import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { PhotoCamera } from '@/components/camera/photo-camera';
import { Field } from '@/components/forms/field';
import { FieldError } from '@/components/forms/field-error';
import { PhotoThumbnail, type Photo } from '@/components/photos/photo-thumbnail';
import { Icon } from '@/components/ui/icon';
import { Overlay } from '@/components/ui/overlay';
import { SpringPressable } from '@/components/ui/spring-pressable';
import { Text } from '@/components/ui/text';
import { MAX_PHOTO_COUNT } from '@/constants/limits';
import { FIXED_COLORS, RADIUS, SIZE, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { joinDetails } from '@/lib/text';

/** Three tiles fit side by side on a 320-point screen. */
const TILE_SIZE = 90;

export interface PhotoFieldProps {
  label: string;
  /** The instruction that the camera shows. */
  hint: string;
  photos: readonly Photo[];
  onAdd: (uri: string) => void;
  onRemove: (index: number) => void;
  maxCount?: number;
  error?: string;
}

/** A form's photos as tiles. The last tile opens the camera over the current route. */
export function PhotoField({
  label,
  hint,
  photos,
  onAdd,
  onRemove,
  maxCount = MAX_PHOTO_COUNT,
  error,
}: PhotoFieldProps) {
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const closeCamera = () => setIsCameraOpen(false);
  const countText = maxCount > 1 && photos.length > 0 && `${photos.length} of ${maxCount}`;

  function openCamera() {
    Keyboard.dismiss();
    setIsCameraOpen(true);
  }

  function addPhoto(uri: string) {
    closeCamera();
    onAdd(uri);
  }

  return (
    <Field isLabelAccessible label={joinDetails(label, countText)}>
      <View style={styles.tiles}>
        {photos.map((photo, index) => (
          <View key={`${index}/${photo.source.uri}`}>
            <PhotoThumbnail photos={photos} index={index} size={TILE_SIZE} />
            <RemoveButton label={`Remove photo ${index + 1}`} onPress={() => onRemove(index)} />
          </View>
        ))}
        {photos.length < maxCount && <AddTile isInvalid={Boolean(error)} onPress={openCamera} />}
      </View>
      <FieldError message={error} />
      {isCameraOpen && (
        <Overlay label="Camera" onClose={closeCamera}>
          <PhotoCamera hint={hint} onCapture={addPhoto} onClose={closeCamera} />
        </Overlay>
      )}
    </Field>
  );
}

function RemoveButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <SpringPressable aria-label={label} onPress={onPress} style={styles.removeTarget}>
      <View style={styles.removeDisc}>
        <Icon name="close" size={16} color="white" />
      </View>
    </SpringPressable>
  );
}

function AddTile({ isInvalid, onPress }: { isInvalid: boolean; onPress: () => void }) {
  const theme = useTheme();
  const tone = isInvalid ? 'red' : 'blue';
  const colors = { borderColor: theme.foreground[tone], backgroundColor: theme.tint[tone] };
  return (
    <SpringPressable aria-label="Add photo" onPress={onPress} style={[styles.addTile, colors]}>
      <Icon name="camera" size={28} color={tone} />
      <Text variant="captionStrong" color={tone}>
        Add photo
      </Text>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  addTile: {
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  removeTarget: {
    position: 'absolute',
    top: -SPACING.sm,
    right: -SPACING.sm,
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeDisc: {
    width: SPACING.xl,
    height: SPACING.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: FIXED_COLORS.scrim,
  },
});
