import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SIGN_IN_CODE_LENGTH } from '@/constants/limits';
import { RADIUS, SIZE, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

interface CodeFieldProps {
  value: string;
  onChange: (digits: string) => void;
}

/** One box per digit, under a single invisible input so that paste and autofill work. */
export function CodeField({ value, onChange }: CodeFieldProps) {
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View key={index} style={[styles.box, index === value.length && styles.activeBox]}>
            <Text variant="title">{value[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="6-digit code"
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        value={value}
        // No `maxLength`: it would cut a pasted "123 456" before the space is removed.
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  boxes: { flexDirection: 'row', gap: SPACING.sm },
  box: {
    flex: 1,
    minHeight: SIZE.mainButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: theme.fieldBorder,
  },
  activeBox: { borderColor: theme.accent, boxShadow: `inset 0 0 0 1px ${theme.accent}` },
  // iOS delivers no touches to a view with an opacity below 0.01.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: theme.card },
}));
