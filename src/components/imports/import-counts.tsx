import { StyleSheet, View } from 'react-native';

import type { ImportReport } from '@/api/generated';
import { Card } from '@/components/ui/card';
import { StackedBar } from '@/components/ui/stacked-bar';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { useTheme } from '@/hooks/use-theme';
import { formatNumber } from '@/lib/text';

/** How the file's rows divide between the four outcomes. */
export function ImportCounts({ report }: { report: ImportReport }) {
  const theme = useTheme();
  const isCompact = useCompactLayout();
  const errorCount = report.errors.length;
  const outcomes = [
    { label: 'New', count: report.create_count, tone: 'green' },
    { label: 'Updated', count: report.update_count, tone: 'blue' },
    { label: 'Skipped', count: report.skip_count, tone: 'grey' },
    { label: errorCount === 1 ? 'Problem' : 'Problems', count: errorCount, tone: 'red' },
  ] as const;

  return (
    <Card>
      <View style={styles.counts}>
        {outcomes.map(({ label, count, tone }) => (
          <View
            key={tone}
            accessible
            role="img"
            aria-label={`${formatNumber(count)} ${label}`}
            style={isCompact ? styles.compactCount : styles.count}
          >
            <Text variant="title" color={count > 0 ? tone : 'muted'}>
              {formatNumber(count)}
            </Text>
            <Text variant="caption" color="muted">
              {label}
            </Text>
          </View>
        ))}
      </View>
      <StackedBar
        segments={outcomes.map(({ count, tone }) => ({ count, color: theme.foreground[tone] }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  count: { flexGrow: 1, paddingRight: SPACING.sm },
  compactCount: { minWidth: '50%' },
});
