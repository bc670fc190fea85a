import { StyleSheet, View } from 'react-native';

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
  return (
    <View style={styles.field}>
      <View style={styles.labelLine}>
        <Text aria-hidden variant="captionStrong">
          {label}
        </Text>
        {value.length >= maxLength * COUNTER_THRESHOLD && (
          <Text variant="caption" color="muted">
            {value.length}/{maxLength}
          </Text>
        )}
      </View>
      <TextBox isInvalid={Boolean(error)} accessibilityHint={error ?? hint} {...boxProps} />
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelLine: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
