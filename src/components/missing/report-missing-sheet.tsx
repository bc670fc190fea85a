import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { Tool } from '@/api/generated';
import { NoteField } from '@/components/forms/note-field';
import { RefusalSheet } from '@/components/tools/refusal-sheet';
import { ToolSheet } from '@/components/tools/tool-sheet';
import { useActionSheet } from '@/components/tools/use-action-sheet';
import { ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useIsCommandAvailable } from '@/hooks/use-command-availability';
import { isToolMissing } from '@/lib/tool-state';

const formSchema = z.object({ note: z.string().trim().min(1, 'Say where it was last seen') });

export function ReportMissingSheet({ tool: cachedTool }: { tool: Tool }) {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { note: '' },
  });
  const isAvailable = useIsCommandAvailable(cachedTool, 'report_missing');
  const { tool, isSubmitting, errorMessage, submitAndClose } = useActionSheet(
    cachedTool,
    formState.isDirty && isAvailable,
  );

  const submitForm = handleSubmit((payload) =>
    submitAndClose({ kind: 'report_missing', toolId: tool.id, payload }, () => ({
      title: `${tool.name} reported missing`,
    })),
  );

  if (!isAvailable && !isSubmitting) {
    const reason = isToolMissing(tool) ? 'Already reported missing' : "You don't have this tool";
    return <RefusalSheet tool={tool} title="Report missing" reason={reason} />;
  }
  return (
    <ToolSheet
      tool={tool}
      title="Report missing"
      detail={tool.name}
      footer={
        <>
          <ErrorBanner message={errorMessage} />
          <Button
            label="Report missing"
            icon="help-circle"
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <Text color="secondary">
        Everyone will see it as Missing, and whoever scans it can mark it as found.
      </Text>
      <NoteField
        control={control}
        name="note"
        label="Where was it last seen?"
        placeholder="For example, in van 3 on Monday"
      />
    </ToolSheet>
  );
}
