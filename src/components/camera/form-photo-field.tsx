import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { PhotoField, type PhotoFieldProps } from '@/components/camera/photo-field';

interface FormPhotoFieldProps<Values extends FieldValues> extends Pick<
  PhotoFieldProps,
  'label' | 'hint'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string[]>;
}

/** A `PhotoField` bound to a list of local URIs in a react-hook-form form. */
export function FormPhotoField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: FormPhotoFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const uris: string[] = field.value;
  return (
    <PhotoField
      {...fieldProps}
      photos={uris.map((uri) => ({ source: { uri } }))}
      onAdd={(uri) => field.onChange([...uris, uri])}
      onRemove={(removedIndex) => field.onChange(uris.filter((_, index) => index !== removedIndex))}
      error={fieldState.error?.message}
    />
  );
}
