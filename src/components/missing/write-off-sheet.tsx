import { useForm } from 'react-hook-form';

import type { Tool } from '@/api/generated';
import { NoteField } from '@/components/forms/note-field';
import { RefusalSheet } from '@/components/tools/refusal-sheet';
import { ToolSheet } from '@/components/tools/tool-sheet';
import { useWriteSheet } from '@/components/tools/use-write-sheet';
import { WriteNotice } from '@/components/tools/write-notice';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useIsCommandAvailable } from '@/hooks/use-command-availability';
import { useNow } from '@/hooks/use-now';
import { useWriteOffTool } from '@/hooks/use-tool-administration';
import { formatDuration } from '@/lib/dates';

function describeWriteOff({ holder_name: holderName }: Tool): string {
  const checkInText = holderName === null ? '' : `checked in for ${holderName} and `;
  return `It will be ${checkInText}retired for good. Its history is kept.`;
}

export function WriteOffSheet({ tool: cachedTool }: { tool: Tool }) {
  const now = useNow();
  const { control, handleSubmit, formState } = useForm({ defaultValues: { note: '' } });
  const isAvailable = useIsCommandAvailable(cachedTool, 'write_off');
  const { tool, isSubmitting, errorMessage, writeAndClose } = useWriteSheet(
    cachedTool,
    formState.isDirty && isAvailable,
  );
  const { mutateAsync: writeOffTool } = useWriteOffTool(tool.id);

  const submitForm = handleSubmit(({ note }) =>
    writeAndClose(
      () => writeOffTool(note),
      () => ({ title: `${tool.name} written off` }),
    ),
  );

  const title = `Write off ${tool.name}`;
  if (!isAvailable && !isSubmitting) {
    const reason = tool.status === 'retired' ? 'Already retired' : "It's no longer missing";
    return <RefusalSheet tool={tool} title={title} reason={reason} />;
  }
  return (
    <ToolSheet
      tool={tool}
      title={title}
      detail={tool.missing_since && `missing for ${formatDuration(tool.missing_since, now)}`}
      footer={
        <>
          <WriteNotice toolId={tool.id} subject="A write-off" errorMessage={errorMessage} />
          <Button
            label="Write off"
            icon="archive"
            variant="destructive"
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <Banner
        tone="amber"
        icon="warning"
        title="This can't be undone"
        message={describeWriteOff(tool)}
      />
      <NoteField
        control={control}
        name="note"
        label="Reason (optional)"
        placeholder="For example, stolen on site"
      />
    </ToolSheet>
  );
}
