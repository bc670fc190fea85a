import { useLocalSearchParams } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';

import type { Tool } from '@/api/generated';
import { BackButton } from '@/components/nav/back-button';
import { goBack } from '@/components/nav/go-back';
import { Sheet } from '@/components/nav/sheet';
import { ToolCacheGate } from '@/components/status/tool-cache-gate';
import { ToolTile } from '@/components/tools/tool-tile';
import { EmptyState } from '@/components/ui/empty-state';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { useTool } from '@/hooks/use-tools';
import { joinDetails } from '@/lib/text';

interface ToolSheetProps extends Omit<
  ComponentProps<typeof Sheet>,
  'leading' | 'subtitle' | 'onClose'
> {
  tool: Tool;
  /** Follows the asset tag in the subtitle. */
  detail?: string | null;
  /** Replaces the tool's tile with a back button, in a later step. */
  onBack?: () => void;
}

/** The sheet of a route that acts on one tool. */
export function ToolSheet({ tool, detail, onBack, ...sheetProps }: ToolSheetProps) {
  const isCompact = useCompactLayout();
  return (
    <Sheet
      leading={
        onBack ? (
          <BackButton variant="neutral" onPress={onBack} />
        ) : (
          !isCompact && <ToolTile tool={tool} tone="blue" />
        )
      }
      subtitle={joinDetails(tool.asset_tag, detail)}
      onClose={goBack}
      {...sheetProps}
    />
  );
}

/** Passes `children` the cached tool that the route's `toolId` parameter names. */
export function ToolSheetRoute({ children }: { children: (tool: Tool) => ReactNode }) {
  const { toolId } = useLocalSearchParams<{ toolId?: string }>();
  const tool = useTool(toolId);
  if (tool) return children(tool);
  return (
    <Sheet title="Tool" onClose={goBack}>
      <ToolCacheGate subject="this tool" skeletonRowCount={3}>
        <EmptyState
          icon="help-circle-outline"
          tone="grey"
          title="Can't find this tool"
          message="Scan its label, or look for it in Tools."
        />
      </ToolCacheGate>
    </Sheet>
  );
}
