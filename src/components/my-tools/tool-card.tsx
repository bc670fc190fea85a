import { StyleSheet } from 'react-native';

import type { Tool } from '@/api/generated';
import { CommandButtons } from '@/components/tools/command-buttons';
import { DueChip } from '@/components/tools/due-chip';
import { openTool } from '@/components/tools/open-tool';
import { ToolTile } from '@/components/tools/tool-tile';
import { Card } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Chevron, RowContent } from '@/components/ui/row';
import { SpringPressable } from '@/components/ui/spring-pressable';
import { PENDING_SYNC, TOOL_STATUSES } from '@/constants/appearance';
import { SPACING } from '@/constants/theme';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { useNow } from '@/hooks/use-now';
import { useSession } from '@/hooks/use-session';
import { useIsToolPending } from '@/hooks/use-tools';
import { formatDay, formatDayAndTime } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { getToolCommands } from '@/lib/tool-commands';
import { getToolAppearance } from '@/lib/tool-display';
import { isToolMissing } from '@/lib/tool-state';

/** A tool that the user holds, or that a colleague offers them. */
export function ToolCard({ tool }: { tool: Tool }) {
  const now = useNow();
  const { user } = useSession();
  const isPending = useIsToolPending(tool.id);
  const isHolder = tool.holder_id === user.id;
  const formatStart = useCompactLayout() ? formatDay : formatDayAndTime;
  const sinceText = tool.checked_out_at && `since ${formatStart(tool.checked_out_at, now)}`;
  const commands = getToolCommands(tool, user);
  return (
    <Card>
      <SpringPressable onPress={() => openTool(tool)} style={styles.summary}>
        <RowContent
          leading={<ToolTile tool={tool} tone={getToolAppearance(tool, now).tone} />}
          title={tool.name}
          subtitle={joinDetails(tool.asset_tag, isHolder ? sinceText : `from ${tool.holder_name}`)}
          trailing={<Chevron />}
        />
        <ChipRow>
          {isToolMissing(tool) && <Chip {...TOOL_STATUSES.missing} />}
          {tool.status === 'needs_repair' && <Chip {...TOOL_STATUSES.needs_repair} />}
          <DueChip tool={tool} />
          {isHolder && tool.offer_id !== null && (
            <Chip
              label={`Offered to ${tool.offer_recipient_name}`}
              icon="swap-horizontal"
              tone="blue"
            />
          )}
          {isPending && <Chip {...PENDING_SYNC} />}
        </ChipRow>
      </SpringPressable>
      <CommandButtons tool={tool} commands={commands.card} size="regular" />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
});
