import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, useWatch } from 'react-hook-form';

import { NoteField } from '@/components/forms/note-field';
import { OpenTicketsSection } from '@/components/tickets/open-tickets-section';
import { ConditionChoice } from '@/components/tools/condition-choice';
import { checkOutSchema } from '@/lib/field-forms';

/** The form of a user who takes a tool, by a check-out or a handover. */
export function useCheckOutForm() {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(checkOutSchema),
    defaultValues: { condition: null, note: '' },
  });
  const [condition, note] = useWatch({ control, name: ['condition', 'note'] });
  return { control, handleSubmit, note, isNotWorking: condition === 'not_working' };
}

interface CheckOutFieldsProps {
  toolId: string;
  form: ReturnType<typeof useCheckOutForm>;
}

export function CheckOutFields({ toolId, form: { control, isNotWorking } }: CheckOutFieldsProps) {
  const { field, fieldState } = useController({ control, name: 'condition' });
  return (
    <>
      <OpenTicketsSection toolId={toolId} isInForm />
      <ConditionChoice
        value={field.value}
        onChange={field.onChange}
        error={isNotWorking ? undefined : fieldState.error?.message}
      />
      <NoteField control={control} name="note" />
    </>
  );
}
