import type { ReactNode } from 'react';

import type { Tool } from '@/api/generated';
import { ToolStatus } from '@/components/tools/tool-status';
import { ToolTile } from '@/components/tools/tool-tile';
import { Row } from '@/components/ui/row';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { useNow } from '@/hooks/use-now';
import { joinDetails } from '@/lib/text';
import { getToolAppearance } from '@/lib/tool-display';

interface ToolStatusRowProps {
  tool: Tool;
  leading: ReactNode;
  title: string;
  subtitle: string;
  onPress?: () => void;
}

/** A row that ends with the tool's status, or has it underneath where there is no room. */
export function ToolStatusRow({ tool, ...rowProps }: ToolStatusRowProps) {
  const isCompact = useCompactLayout();
  return (
    <Row {...rowProps} trailing={isCompact ? null : <ToolStatus tool={tool} layout="trailing" />}>
      {isCompact && <ToolStatus tool={tool} layout="inline" />}
    </Row>
  );
}

export function ToolRow({ tool, onSelect }: { tool: Tool; onSelect: (tool: Tool) => void }) {
  const now = useNow();
  return (
    <ToolStatusRow
      tool={tool}
      leading={<ToolTile tool={tool} tone={getToolAppearance(tool, now).tone} />}
      title={tool.name}
      subtitle={joinDetails(tool.asset_tag, tool.holder_name ?? tool.location)}
      onPress={() => onSelect(tool)}
    />
  );
}
