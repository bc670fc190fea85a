import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { Severity } from '@/api/generated';
import { FormPhotoField } from '@/components/camera/form-photo-field';
import { Field } from '@/components/forms/field';
import { FormTextField } from '@/components/forms/form-text-field';
import { SegmentedControl } from '@/components/forms/segmented-control';
import { SuggestionPills } from '@/components/forms/suggestion-pills';
import { OpenTicketsSection } from '@/components/tickets/open-tickets-section';
import { Text } from '@/components/ui/text';
import { SEVERITIES } from '@/constants/appearance';
import { MAX_LENGTH } from '@/constants/limits';
import { problemSchema, type ProblemValues } from '@/lib/field-forms';

const COMMON_TITLES = [
  "Won't turn on",
  'Damaged cord',
  'Part missing',
  "Battery won't charge",
  'Cracked or bent',
  'Unusual noise',
];

const SEVERITY_OPTIONS = (['low', 'medium', 'high'] as const).map((value) => ({
  value,
  label: SEVERITIES[value].label,
}));

const SEVERITY_HINTS: Record<Severity, string> = {
  low: 'Minor, and can wait',
  medium: 'Should be fixed soon',
  high: 'Takes the tool out of service until repaired',
};

export function useProblemForm(defaults?: Partial<ProblemValues>) {
  const { control, handleSubmit, setValue, reset } = useForm<ProblemValues>({
    resolver: zodResolver(problemSchema),
    defaultValues: { title: '', description: '', severity: 'medium', photoUris: [], ...defaults },
    // The keyboard would cover the one-tap titles.
    shouldFocusError: false,
  });
  const values = useWatch({ control, name: ['title', 'description', 'photoUris'] });
  const hasDraft = values.some((value) => value.length > 0);
  return { control, handleSubmit, setValue, reset, hasDraft };
}

interface ProblemFieldsProps {
  toolId: string;
  control: Control<ProblemValues>;
}

export function ProblemFields({ toolId, control }: ProblemFieldsProps) {
  const { field: title } = useController({ control, name: 'title' });
  const { field: severity } = useController({ control, name: 'severity' });
  return (
    <>
      <OpenTicketsSection toolId={toolId} isInForm />
      <View style={styles.field}>
        <FormTextField
          control={control}
          name="title"
          label="Title"
          placeholder="What's wrong?"
          enterKeyHint="done"
          maxLength={MAX_LENGTH.ticketTitle}
        />
        <SuggestionPills
          suggestions={COMMON_TITLES}
          value={title.value}
          onSelect={title.onChange}
        />
      </View>
      <Field label="Severity">
        <SegmentedControl
          label="Severity"
          options={SEVERITY_OPTIONS}
          value={severity.value}
          onChange={severity.onChange}
        />
        <Text variant="caption" color="muted">
          {SEVERITY_HINTS[severity.value]}
        </Text>
      </Field>
      <FormTextField
        control={control}
        name="description"
        label="Description (optional)"
        placeholder="What happened, and when?"
        multiline
        maxLength={MAX_LENGTH.ticketDescription}
      />
      <FormPhotoField
        control={control}
        name="photoUris"
        label="Photos (optional)"
        hint="Get close to the problem"
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
