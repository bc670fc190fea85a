import { StyleSheet, View } from 'react-native';

import type { Tool } from '@/api/generated';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { PENDING_SYNC } from '@/constants/appearance';
import { SPACING } from '@/constants/theme';
import { useNow } from '@/hooks/use-now';
import { useIsToolPending } from '@/hooks/use-tools';
import { formatOverdue, getToolAppearance } from '@/lib/tool-display';

interface ToolStatusProps {
  tool: Tool;
  /** `trailing` stacks the parts at the end of a row; `inline` sets them in a line. */
  layout: 'trailing' | 'inline';
}

/** The status chip, with "overdue" and "Pending sync" where they apply. */
export function ToolStatus({ tool, layout }: ToolStatusProps) {
  const now = useNow();
  const isPending = useIsToolPending(tool.id);
  const { label, tone } = getToolAppearance(tool, now);
  const overdueText = formatOverdue(tool, now);
  return (
    <View style={styles[layout]}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end', gap: 2 },
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    marginTop: SPACING.xs,
  },
});
