import type { ReactNode } from 'react';

import type { Tool } from '@/api/generated';
import { ToolStatusChips } from '@/components/tools/tool-status-chips';
import { ToolTile } from '@/components/tools/tool-tile';
import { StatusRow } from '@/components/ui/status-row';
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

export function ToolStatusRow({ tool, ...rowProps }: ToolStatusRowProps) {
  return (
    <StatusRow {...rowProps}>
      <ToolStatusChips tool={tool} />
    </StatusRow>
  );
}

interface ToolRowProps {
  tool: Tool;
  /** Follows the tag. The default is the holder, or else the location. */
  detail?: string | null;
  onSelect: (tool: Tool) => void;
}

export function ToolRow({ tool, detail, onSelect }: ToolRowProps) {
  const now = useNow();
  return (
    <ToolStatusRow
      tool={tool}
      leading={<ToolTile tool={tool} tone={getToolAppearance(tool, now).tone} />}
      title={tool.name}
      subtitle={joinDetails(tool.asset_tag, detail ?? tool.holder_name ?? tool.location)}
      onPress={() => onSelect(tool)}
    />
  );
}
