import type { Tool } from '@/api/generated';
import { ToolFacts } from '@/components/tools/tool-facts';
import { ToolHero } from '@/components/tools/tool-hero';
import { ToolStatusRow } from '@/components/tools/tool-row';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/tile';
import { useNow } from '@/hooks/use-now';
import { useSession } from '@/hooks/use-session';
import { formatDayAndTime } from '@/lib/dates';
import { formatUserName } from '@/lib/text';
import { getToolAppearance } from '@/lib/tool-display';

function describeUnheldTool(tool: Tool, now: number): { title: string; subtitle: string } {
  if (tool.status === 'retired')
    return { title: 'No longer in use', subtitle: 'Its history is kept' };
  if (tool.missing_since) {
    return {
      title: 'Not found yet',
      subtitle: `Since ${formatDayAndTime(tool.missing_since, now)}`,
    };
  }
  if (tool.status === 'needs_repair') {
    return { title: 'Out of service', subtitle: 'Until an admin clears it' };
  }
  return { title: 'Ready to go', subtitle: 'Nobody has it' };
}

function CustodyRow({ tool }: { tool: Tool }) {
  const now = useNow();
  const { user } = useSession();

  if (tool.holder_name === null || tool.checked_out_at === null) {
    const { icon, tone } = getToolAppearance(tool, now);
    return (
      <ToolStatusRow
        tool={tool}
        leading={<IconTile icon={icon} tone={tone} isRound />}
        {...describeUnheldTool(tool, now)}
      />
    );
  }
  return (
    <ToolStatusRow
      tool={tool}
      leading={<Avatar name={tool.holder_name} />}
      title={formatUserName(tool.holder_name, tool.holder_id === user.id)}
      subtitle={`Since ${formatDayAndTime(tool.checked_out_at, now)}`}
    />
  );
}

export function ToolSummary({ tool }: { tool: Tool }) {
  return (
    <Card isPadded={false}>
      <ToolHero tool={tool} />
      <CustodyRow tool={tool} />
      <ToolFacts tool={tool} />
    </Card>
  );
}
