import { useController } from 'react-hook-form';
import { StyleSheet, View, type TextInputProps } from 'react-native';

import { SuggestionPills } from '@/components/forms/suggestion-pills';
import { TextField } from '@/components/forms/text-field';
import type { ToolFormControl } from '@/components/tool-form/use-tool-form';
import { MAX_LENGTH } from '@/constants/limits';
import { useTools } from '@/hooks/use-tools';
import { listUsedValues, selectSuggestions, type SuggestedAttribute } from '@/lib/tool-suggestions';

interface SuggestingFieldProps extends TextInputProps {
  control: ToolFormControl;
  name: SuggestedAttribute;
  label: string;
}

/** A text field that offers the values that other tools have, narrowed by what is typed. */
export function SuggestingField({ control, name, ...fieldProps }: SuggestingFieldProps) {
  const usedValues = useUsedValues(name);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <View style={styles.field}>
      <TextField
        {...fieldProps}
        ref={ref}
        value={value}
        onChangeText={onChange}
        error={error?.message}
        maxLength={MAX_LENGTH.toolAttribute}
      />
      <SuggestionPills
        suggestions={selectSuggestions(usedValues, value)}
        value={value}
        onSelect={onChange}
      />
    </View>
  );
}

// A hook of its own, so that React Compiler does not recount the tools on each keystroke.
function useUsedValues(attribute: SuggestedAttribute): string[] {
  return listUsedValues(useTools(), attribute);
}

const styles = StyleSheet.create({
  field: { gap: 2 },
});
