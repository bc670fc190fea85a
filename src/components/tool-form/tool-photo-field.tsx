import { useController } from 'react-hook-form';

import { PhotoField } from '@/components/camera/photo-field';
import type { ToolFormControl } from '@/components/tool-form/use-tool-form';
import { usePhotos } from '@/hooks/use-photos';

export function ToolPhotoField({ control }: { control: ToolFormControl }) {
  const { field: keyField, fieldState } = useController({ control, name: 'photo_key' });
  const { field: uriField } = useController({ control, name: 'photo_uri' });
  const photos = usePhotos({
    photo_keys: keyField.value ? [keyField.value] : [],
    local_photo_uris: uriField.value ? [uriField.value] : undefined,
  });

  function removePhoto() {
    keyField.onChange(null);
    uriField.onChange(null);
  }

  return (
    <PhotoField
      label="Photo"
      hint="Show the whole tool"
      photos={photos}
      maxCount={1}
      onAdd={uriField.onChange}
      onRemove={removePhoto}
      error={fieldState.error?.message}
    />
  );
}
