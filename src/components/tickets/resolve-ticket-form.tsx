import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorMessage } from '@/api/errors';
import type { TicketDetail, Tool } from '@/api/generated';
import { ChoiceGroup, type Choice } from '@/components/forms/choice-group';
import { Field } from '@/components/forms/field';
import { FormTextField } from '@/components/forms/form-text-field';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { goBack } from '@/components/nav/go-back';
import { ToolSheet } from '@/components/tools/tool-sheet';
import { Banner, ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { CONDITIONS } from '@/constants/appearance';
import { MAX_LENGTH } from '@/constants/limits';
import { useNow } from '@/hooks/use-now';
import { useUpdateTicket } from '@/hooks/use-tickets';
import { formatCount, joinDetails } from '@/lib/text';
import { canConfirmGoodOnResolve, countOtherOpenTickets } from '@/lib/ticket-state';
import { getToolAppearance } from '@/lib/tool-display';

const conditionSchema = z.enum(['good', 'unconfirmed']);

function createFormSchema(requiresCondition: boolean) {
  return z.object({
    condition: conditionSchema
      .nullable()
      .refine((condition) => condition !== null || !requiresCondition, 'Choose a condition'),
    resolution: z.string().trim(),
  });
}

function listConditionChoices(tool: Tool): Choice<z.infer<typeof conditionSchema>>[] {
  const needsRepair = tool.status === 'needs_repair';
  return [
    {
      ...CONDITIONS.good,
      value: 'good',
      description: needsRepair ? 'Goes back into service' : CONDITIONS.good.description,
    },
    {
      value: 'unconfirmed',
      label: 'Not confirmed',
      description: needsRepair ? 'Stays out of service' : `Stays ${CONDITIONS.issue.label}`,
      icon: 'help-circle',
      tone: 'amber',
    },
  ];
}

function OtherTicketsNotice({ ticket }: { ticket: TicketDetail }) {
  const otherCount = countOtherOpenTickets(ticket);
  if (ticket.tool.status !== 'needs_repair' || otherCount === 0) return null;
  return (
    <Banner
      tone="amber"
      icon="construct"
      title="The tool stays out of service"
      message={`It has ${formatCount(otherCount, 'other open ticket')}.`}
    />
  );
}

export function ResolveTicketForm({ ticket }: { ticket: TicketDetail }) {
  const now = useNow();
  const updateTicket = useUpdateTicket(ticket);
  const canConfirmGood = canConfirmGoodOnResolve(ticket);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createFormSchema(canConfirmGood)),
    defaultValues: { condition: null, resolution: '' },
  });
  const { field, fieldState } = useController({ control, name: 'condition' });
  const { releaseGuard } = useDiscardGuard(formState.isDirty);
  // The cache has the saved ticket before the sheet has closed, and its content must not jump.
  const showsCondition = canConfirmGood || (ticket.status === 'resolved' && field.value !== null);

  function closeForm({ tool }: TicketDetail) {
    releaseGuard();
    goBack();
    const message = joinDetails(tool.name, getToolAppearance(tool, now).label);
    showToast({ kind: 'success', title: 'Ticket resolved', message });
  }

  const submitForm = handleSubmit(({ condition, resolution }) =>
    updateTicket.mutate(
      { status: 'resolved', resolution, confirm_good: condition === 'good' },
      { onSuccess: closeForm },
    ),
  );

  return (
    <ToolSheet
      tool={ticket.tool}
      title="Resolve ticket"
      detail={ticket.title}
      footer={
        <>
          <ErrorBanner message={updateTicket.error && getErrorMessage(updateTicket.error)} />
          <Button
            label="Mark as resolved"
            icon="checkmark-circle"
            isLoading={updateTicket.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <OtherTicketsNotice ticket={ticket} />
      {showsCondition && (
        <Field label="Condition after repair">
          <ChoiceGroup
            label="Condition after repair"
            choices={listConditionChoices(ticket.tool)}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        </Field>
      )}
      <FormTextField
        control={control}
        name="resolution"
        label="Resolution note (optional)"
        placeholder="What was done?"
        multiline
        maxLength={MAX_LENGTH.resolution}
      />
    </ToolSheet>
  );
}
