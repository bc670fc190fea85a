import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorMessage } from '@/api/errors';
import { FormTextField } from '@/components/forms/form-text-field';
import type { TextFieldProps } from '@/components/forms/text-field';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { goBack } from '@/components/nav/go-back';
import { Sheet } from '@/components/nav/sheet';
import { ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';

interface NameSheetProps {
  title: string;
  subtitle: string;
  field: Pick<TextFieldProps, 'label' | 'icon' | 'autoComplete' | 'maxLength'>;
  schema: z.ZodString;
  initialName: string;
  saveState: { isPending: boolean; error: Error | null };
  onSave: (name: string, callbacks: { onSuccess: () => void }) => void;
}

/** A sheet route that edits one name. */
export function NameSheet({
  field,
  schema,
  initialName,
  saveState: { isPending, error },
  onSave,
  ...headerProps
}: NameSheetProps) {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ name: schema })),
    defaultValues: { name: initialName },
  });
  const { releaseGuard } = useDiscardGuard(formState.isDirty);

  function closeSheet() {
    releaseGuard();
    goBack();
    showToast({ kind: 'success', title: 'Name saved' });
  }

  const submitForm = handleSubmit(({ name }) => onSave(name, { onSuccess: closeSheet }));

  return (
    <Sheet
      {...headerProps}
      onClose={goBack}
      footer={
        <>
          <ErrorBanner message={error && getErrorMessage(error)} />
          <Button label="Save" isLoading={isPending} onPress={submitForm} />
        </>
      }
    >
      <FormTextField
        {...field}
        control={control}
        name="name"
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
    </Sheet>
  );
}
