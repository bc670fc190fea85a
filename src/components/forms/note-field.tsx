import type { FieldValues } from 'react-hook-form';

import { FormTextField, type FormTextFieldProps } from '@/components/forms/form-text-field';
import { MAX_LENGTH } from '@/constants/limits';

/** The note that goes into a tool's history with an event. */
export function NoteField<Values extends FieldValues, Output>({
  label = 'Note (optional)',
  ...props
}: Omit<FormTextFieldProps<Values, Output>, 'label'> & { label?: string }) {
  return (
    <FormTextField
      label={label}
      placeholder="Anything worth knowing?"
      multiline
      maxLength={MAX_LENGTH.note}
      {...props}
    />
  );
}
