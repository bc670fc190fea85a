import type { FieldValues } from 'react-hook-form';

import { FormTextField, type FormTextFieldProps } from '@/components/forms/form-text-field';
import { MAX_LENGTH } from '@/constants/limits';

export function DisplayNameField<Values extends FieldValues, Output>(
  props: Omit<FormTextFieldProps<Values, Output>, 'label'>,
) {
  return (
    <FormTextField
      label="Your name"
      icon="person-outline"
      autoComplete="name"
      autoCapitalize="words"
      enterKeyHint="done"
      maxLength={MAX_LENGTH.displayName}
      {...props}
    />
  );
}
