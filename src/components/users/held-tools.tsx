import { openTool } from '@/components/tools/open-tool';
import { ToolRow } from '@/components/tools/tool-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useNow } from '@/hooks/use-now';
import { useTools } from '@/hooks/use-tools';
import { formatDay } from '@/lib/dates';
import { formatCount } from '@/lib/text';

/** The tools that a user holds. Renders nothing if there are none. */
export function HeldTools({ userId }: { userId: string }) {
  const now = useNow();
  const tools = useTools({ holderId: userId });
  if (tools.length === 0) return null;
  return (
    <Section title={`Holds ${formatCount(tools.length, 'tool')}`}>
      <RowGroup>
        {tools.map((tool) => (
          <ToolRow
            key={tool.id}
            tool={tool}
            detail={tool.checked_out_at && `since ${formatDay(tool.checked_out_at, now)}`}
            onSelect={openTool}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
