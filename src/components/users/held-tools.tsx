import { openTool } from '@/components/tools/open-tool';
import { ToolStatusRow } from '@/components/tools/tool-row';
import { ToolTile } from '@/components/tools/tool-tile';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useNow } from '@/hooks/use-now';
import { useTools } from '@/hooks/use-tools';
import { formatDay } from '@/lib/dates';
import { formatCount, joinDetails } from '@/lib/text';
import { getToolAppearance } from '@/lib/tool-display';

/** The tools that a user holds. Renders nothing if there are none. */
export function HeldTools({ userId }: { userId: string }) {
  const now = useNow();
  const tools = useTools({ holderId: userId });
  if (tools.length === 0) return null;
  return (
    <Section title={`Holds ${formatCount(tools.length, 'tool')}`}>
      <RowGroup>
        {tools.map((tool) => (
          <ToolStatusRow
            key={tool.id}
            tool={tool}
            leading={<ToolTile tool={tool} tone={getToolAppearance(tool, now).tone} />}
            title={tool.name}
            subtitle={joinDetails(
              tool.asset_tag,
              tool.checked_out_at && `since ${formatDay(tool.checked_out_at, now)}`,
            )}
            onPress={() => openTool(tool)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
