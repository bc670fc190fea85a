import { router } from 'expo-router';
import { useForm } from 'react-hook-form';

import type { Tool } from '@/api/generated';
import { NoteField } from '@/components/forms/note-field';
import { MissingBanner } from '@/components/missing/missing-banner';
import { RefusalSheet } from '@/components/tools/refusal-sheet';
import { ToolSheet } from '@/components/tools/tool-sheet';
import { useActionSheet } from '@/components/tools/use-action-sheet';
import { ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useSession } from '@/hooks/use-session';
import { getToolCommands } from '@/lib/tool-commands';
import { isToolMissing } from '@/lib/tool-state';

/** The sheets that can follow "Mark as found". At most one command applies. */
const CUSTODY_STEPS = [
  { command: 'check_out', pathname: '/check-out', label: 'Found it, check it out' },
  { command: 'check_in', pathname: '/check-in', label: 'Found it, check it in' },
  { command: 'force_check_in', pathname: '/check-in', label: 'Found it, check it in' },
] as const;

function describeDestination(tool: Tool, userId: string): string {
  if (tool.holder_id === userId) return "It's still checked out to you.";
  if (tool.holder_id !== null) return `It's still checked out to ${tool.holder_name}.`;
  return tool.location ? `It goes back to ${tool.location}.` : 'Nobody has it checked out.';
}

export function MarkFoundSheet({ tool: cachedTool }: { tool: Tool }) {
  const { user } = useSession();
  const { control, handleSubmit, formState } = useForm({ defaultValues: { note: '' } });
  const { tool, isSubmitting, errorMessage, submitAndClose } = useActionSheet(
    cachedTool,
    formState.isDirty && isToolMissing(cachedTool),
  );
  const destinationText = describeDestination(tool, user.id);
  const commands = getToolCommands(tool, user).all;
  const nextStep = CUSTODY_STEPS.find(({ command }) => commands.includes(command));
  // Without `presence`, a forced check-in would default to marking the tool as missing again.
  const params = { toolId: tool.id, presence: 'back' };

  function markFound(closeSheet?: () => void) {
    return handleSubmit(({ note }) =>
      submitAndClose(
        { kind: 'mark_found', toolId: tool.id, payload: { note: note.trim() } },
        () => ({ title: `${tool.name} marked as found`, message: destinationText }),
        closeSheet,
      ),
    )();
  }

  const title = `Found ${tool.name}?`;
  if (tool.missing_since === null) {
    const reason =
      tool.status === 'retired' ? 'It has been written off' : 'Already marked as found';
    return <RefusalSheet tool={tool} title={title} reason={reason} />;
  }
  return (
    <ToolSheet
      tool={tool}
      title={title}
      detail={tool.category}
      footer={
        <>
          <ErrorBanner message={errorMessage} />
          <Button
            label="Mark as found"
            icon="checkmark-circle"
            isLoading={isSubmitting}
            onPress={() => markFound()}
          />
        </>
      }
    >
      <MissingBanner missingSince={tool.missing_since} message={destinationText} />
      <NoteField
        control={control}
        name="note"
        label="Where was it? (optional)"
        placeholder="For example, in van 3"
      />
      {nextStep && (
        <Button
          label={nextStep.label}
          variant="tinted"
          size="regular"
          isDisabled={isSubmitting}
          onPress={() => markFound(() => router.replace({ pathname: nextStep.pathname, params }))}
        />
      )}
    </ToolSheet>
  );
}
