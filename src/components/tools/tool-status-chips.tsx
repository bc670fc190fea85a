import type { Tool } from '@/api/generated';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { PENDING_SYNC } from '@/constants/appearance';
import { useNow } from '@/hooks/use-now';
import { useIsToolPending } from '@/hooks/use-tools';
import { formatOverdue, getToolAppearance } from '@/lib/tool-display';

/** The status chip, with "overdue" and "Pending sync" where they apply. */
export function ToolStatusChips({ tool }: { tool: Tool }) {
  const now = useNow();
  const isPending = useIsToolPending(tool.id);
  const { label, tone } = getToolAppearance(tool, now);
  const overdueText = formatOverdue(tool, now);
  return (
    <>
      <Chip label={label} tone={tone} />
      {overdueText !== null && (
        <Text variant="chip" color="red">
          {overdueText}
        </Text>
      )}
      {isPending && (
        <Text variant="chip" color={PENDING_SYNC.tone}>
          {PENDING_SYNC.label}
        </Text>
      )}
    </>
  );
}
