import type { Tool } from '@/api/generated';
import { Chip } from '@/components/ui/chip';
import { useNow } from '@/hooks/use-now';
import { formatDayAndTime } from '@/lib/dates';
import { formatOverdue } from '@/lib/tool-display';

export function DueChip({ tool }: { tool: Tool }) {
  const now = useNow();
  const overdueText = formatOverdue(tool, now);
  if (overdueText !== null) return <Chip label={overdueText} icon="alert-circle" tone="red" />;
  const label = tool.due_at === null ? 'No due time' : `Due ${formatDayAndTime(tool.due_at, now)}`;
  return <Chip label={label} icon="time" tone="grey" />;
}
