import { useController } from 'react-hook-form';
import { StyleSheet, View, type TextInputProps } from 'react-native';

import { SuggestionPills } from '@/components/forms/suggestion-pills';
import { TextField } from '@/components/forms/text-field';
import type { ToolFormControl } from '@/components/tool-form/use-tool-form';
import { MAX_LENGTH } from '@/constants/limits';
import { useTools } from '@/hooks/use-tools';
import { createTextMatcher, foldText } from '@/lib/search-text';
import { listUsedValues, type SuggestedAttribute } from '@/lib/tool-suggestions';

const MAX_SUGGESTION_COUNT = 10;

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
  const matchesText = createTextMatcher(value);
  const suggestions = usedValues.filter((usedValue) => matchesText(foldText(usedValue)));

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
        suggestions={suggestions.slice(0, MAX_SUGGESTION_COUNT)}
        value={value}
        onSelect={onChange}
      />
    </View>
  );
}

function useUsedValues(attribute: SuggestedAttribute): string[] {
  return listUsedValues(useTools(), attribute);
}

const styles = StyleSheet.create({
  field: { gap: 2 },
});
