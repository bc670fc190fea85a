import { useState } from 'react';

import type { Tool } from '@/api/generated';
import { DueTimeFields } from '@/components/tools/due-time-fields';
import { RefusalSheet } from '@/components/tools/refusal-sheet';
import { ToolSheet } from '@/components/tools/tool-sheet';
import { useWriteSheet } from '@/components/tools/use-write-sheet';
import { WriteNotice } from '@/components/tools/write-notice';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useIsCommandAvailable } from '@/hooks/use-command-availability';
import { useNow } from '@/hooks/use-now';
import { useChangeDueTime } from '@/hooks/use-tool-administration';
import { formatDayAndTime } from '@/lib/dates';
import { suggestDueTime } from '@/lib/due-times';
import { formatOverdue } from '@/lib/tool-display';

function describeDueTime(tool: Tool, now: number): string {
  if (tool.due_at === null) return 'out with no due time';
  return formatOverdue(tool, now) ?? `due back ${formatDayAndTime(tool.due_at, now)}`;
}

export function DueTimeSheet({ tool: cachedTool }: { tool: Tool }) {
  const now = useNow();
  const { tool, isSubmitting, errorMessage, writeAndClose } = useWriteSheet(cachedTool, false);
  const { mutateAsync: changeDueTime } = useChangeDueTime(tool.id);
  const isAvailable = useIsCommandAvailable(tool, 'change_due_time');
  // The chosen time is meant for the loan that was current when the sheet opened.
  const [checkoutId] = useState(tool.checkout_id);
  const [dueTime, setDueTime] = useState(() => suggestDueTime(tool.due_at, now));
  const isInPast = dueTime.getTime() <= now;

  function saveDueTime(dueAt: string | null): Promise<void> {
    return writeAndClose(
      () => changeDueTime({ due_at: dueAt, checkout_id: checkoutId }),
      (savedTool) => ({
        title: 'Due time changed',
        message: `${tool.name} is ${describeDueTime(savedTool, now)}`,
      }),
    );
  }

  if (!isAvailable || tool.checkout_id !== checkoutId) {
    return (
      <RefusalSheet
        tool={tool}
        title="Change due time"
        reason={`${tool.name} has been checked in or handed over`}
      />
    );
  }
  return (
    <ToolSheet
      tool={tool}
      title="Change due time"
      detail={tool.holder_name}
      footer={
        <>
          <WriteNotice toolId={tool.id} subject="This change" errorMessage={errorMessage} />
          <Button
            label="Save due time"
            isDisabled={isInPast}
            isLoading={isSubmitting}
            onPress={() => saveDueTime(dueTime.toISOString())}
          />
        </>
      }
    >
      <Text color="secondary">Currently {describeDueTime(tool, now)}</Text>
      <DueTimeFields
        value={dueTime}
        onChange={setDueTime}
        error={isInPast ? 'Choose a time in the future' : undefined}
      />
      {tool.due_at !== null && (
        <Button
          label="Remove due time"
          variant="plain"
          size="regular"
          onPress={() => saveDueTime(null)}
        />
      )}
    </ToolSheet>
  );
}
