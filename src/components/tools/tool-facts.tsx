import { StyleSheet, View } from 'react-native';

import type { Tool } from '@/api/generated';
import { Divider } from '@/components/ui/divider';
import { Text } from '@/components/ui/text';
import { CONDITIONS } from '@/constants/appearance';
import { SPACING } from '@/constants/theme';
import { useNow } from '@/hooks/use-now';
import { formatDayAndTime } from '@/lib/dates';
import { capitalizeText, formatCount } from '@/lib/text';

/** Labels and values. A fact without a value is left out. */
function listFacts(tool: Tool, now: number): [label: string, value: string | null][] {
  const { due_at: dueAt, default_due_days: dueDays, last_condition: condition } = tool;
  return [
    ['Due back', dueAt && capitalizeText(formatDayAndTime(dueAt, now))],
    ['Due period', dueDays && !tool.holder_id ? formatCount(dueDays, 'day') : null],
    ['Location', tool.location],
    ['Last condition', condition ? CONDITIONS[condition].label : 'Not checked'],
    ['Manufacturer', tool.manufacturer],
    ['Model', tool.model],
    ['Serial number', tool.serial_number],
  ];
}

export function ToolFacts({ tool }: { tool: Tool }) {
  const now = useNow();
  const facts = listFacts(tool, now).filter(([, value]) => value);
  return (
    <View style={styles.container}>
      <Divider />
      <View style={styles.facts}>
        {facts.map(([label, value]) => (
          <View key={label} accessible style={styles.fact}>
            <Text variant="caption" color="muted">
              {label}
            </Text>
            <Text variant="bodyStrong" selectable>
              {value}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  facts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  // A long value takes a line of its own.
  fact: { minWidth: '50%', maxWidth: '100%', paddingRight: SPACING.sm },
});
