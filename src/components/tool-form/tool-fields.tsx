import type { UseFormSetFocus } from 'react-hook-form';
import { StyleSheet, View, type TextInputProps } from 'react-native';

import { FormTextField } from '@/components/forms/form-text-field';
import { LabelField } from '@/components/tool-form/label-field';
import { SuggestingField } from '@/components/tool-form/suggesting-field';
import type { ToolFormControl } from '@/components/tool-form/use-tool-form';
import { Section } from '@/components/ui/section';
import { MAX_LENGTH } from '@/constants/limits';
import { SPACING } from '@/constants/theme';
import type { ToolFormValues } from '@/lib/tool-form';

interface FieldGroupProps {
  control: ToolFormControl;
  setFocus: UseFormSetFocus<ToolFormValues>;
}

const CODE_INPUT_PROPS = { autoCapitalize: 'characters', autoCorrect: false } as const;

/** Makes the return key move on without closing the keyboard. */
function getNextKeyProps(focusNextField: () => void): TextInputProps {
  return { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: focusNextField };
}

export function IdentityFields({ control, setFocus, isNew }: FieldGroupProps & { isNew: boolean }) {
  return (
    <View style={styles.fields}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="What the crew calls it"
        autoCapitalize="words"
        autoFocus={isNew}
        maxLength={MAX_LENGTH.toolName}
        {...getNextKeyProps(() => setFocus('asset_tag'))}
      />
      <FormTextField
        control={control}
        name="asset_tag"
        label="Asset tag"
        placeholder="A unique code, such as D-01"
        maxLength={MAX_LENGTH.assetTag}
        enterKeyHint="done"
        {...CODE_INPUT_PROPS}
      />
      <LabelField control={control} />
    </View>
  );
}

export function LoanFields({ control, setFocus }: FieldGroupProps) {
  return (
    <Section title="Storage and loans">
      <View style={styles.fields}>
        <SuggestingField
          control={control}
          name="category"
          label="Category"
          placeholder="What kind of tool it is"
          {...getNextKeyProps(() => setFocus('location'))}
        />
        <SuggestingField
          control={control}
          name="location"
          label="Location"
          placeholder="Where it's kept"
          {...getNextKeyProps(() => setFocus('default_due_days'))}
        />
        <FormTextField
          control={control}
          name="default_due_days"
          label="Default due period (days)"
          placeholder="No due date"
          hint="Counted from each check-out."
          inputMode="numeric"
        />
      </View>
    </Section>
  );
}

export function DetailFields({ control, setFocus }: FieldGroupProps) {
  return (
    <Section title="Details">
      <View style={styles.fields}>
        <FormTextField
          control={control}
          name="manufacturer"
          label="Manufacturer"
          autoCapitalize="words"
          autoCorrect={false}
          maxLength={MAX_LENGTH.toolAttribute}
          {...getNextKeyProps(() => setFocus('model'))}
        />
        <FormTextField
          control={control}
          name="model"
          label="Model"
          maxLength={MAX_LENGTH.toolAttribute}
          {...CODE_INPUT_PROPS}
          {...getNextKeyProps(() => setFocus('serial_number'))}
        />
        <FormTextField
          control={control}
          name="serial_number"
          label="Serial number"
          maxLength={MAX_LENGTH.toolAttribute}
          enterKeyHint="done"
          {...CODE_INPUT_PROPS}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
});
