import { Field } from '@/components/forms/field';
import { FieldError } from '@/components/forms/field-error';
import { TextBox, type TextBoxProps } from '@/components/forms/text-box';
import { Text } from '@/components/ui/text';

/** The share of `maxLength` from which the character counter shows. */
const COUNTER_THRESHOLD = 0.8;

export interface TextFieldProps extends Omit<TextBoxProps, 'isInvalid'> {
  value: string;
  hint?: string;
  error?: string;
}

/** A text input with its label above, and its hint or error below. */
export function TextField({ hint, error, ...boxProps }: TextFieldProps) {
  const { label, value, maxLength = Infinity } = boxProps;
  const isNearLimit = value.length >= maxLength * COUNTER_THRESHOLD;
  return (
    <Field label={label} detail={isNearLimit ? `${value.length}/${maxLength}` : undefined}>
      <TextBox isInvalid={Boolean(error)} accessibilityHint={error ?? hint} {...boxProps} />
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </Field>
  );
}
