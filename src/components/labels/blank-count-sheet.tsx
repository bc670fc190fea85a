import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormTextField } from '@/components/forms/form-text-field';
import { OverlaySheet } from '@/components/nav/sheet';
import { Button } from '@/components/ui/button';
import { MAX_LABEL_COUNT } from '@/constants/limits';
import { formatNumber } from '@/lib/text';

const formSchema = z.object({
  blankCount: z
    .string()
    .transform(Number)
    .pipe(
      z
        .int(`Enter a number from 1 to ${formatNumber(MAX_LABEL_COUNT)}`)
        .min(1)
        .max(MAX_LABEL_COUNT),
    ),
});

interface BlankCountSheetProps {
  onConfirm: (blankCount: number) => void;
  onClose: () => void;
}

export function BlankCountSheet({ onConfirm, onClose }: BlankCountSheetProps) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { blankCount: '30' },
  });
  const submitForm = handleSubmit(({ blankCount }) => onConfirm(blankCount));
  return (
    <OverlaySheet
      title="Blank labels"
      subtitle="Each has its own code, to bind to a tool later"
      onClose={onClose}
      footer={<Button label="Continue" onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="blankCount"
        label="Number of labels"
        hint="A Letter sheet holds 30, and an A4 sheet 14."
        keyboardType="number-pad"
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
    </OverlaySheet>
  );
}
