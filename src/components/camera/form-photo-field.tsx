import {
  useController,
  type Control,
  type FieldPath,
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
  /** Another field to validate again when the photos change. */
  dependentName?: FieldPath<Values>;
}

/** A `PhotoField` bound to a list of local URIs in a react-hook-form form. */
export function FormPhotoField<Values extends FieldValues>({
  control,
  name,
  dependentName,
  ...fieldProps
}: FormPhotoFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name, rules: { deps: dependentName } });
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
