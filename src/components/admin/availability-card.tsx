import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { openToolList } from '@/components/tools/open-tool-list';
import { SpringPressable } from '@/components/ui/spring-pressable';
import { StackedBar } from '@/components/ui/stacked-bar';
import { Text } from '@/components/ui/text';
import { FIXED_COLORS, RADIUS, SIZE, SPACING } from '@/constants/theme';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { formatCount, formatNumber } from '@/lib/text';
import type { ToolCounts } from '@/lib/tool-state';

const SEGMENTS = [
  { status: 'available', label: 'available', color: FIXED_COLORS.greenOnBrand },
  { status: 'checked_out', label: 'checked out', color: FIXED_COLORS.white },
  { status: 'needs_repair', label: 'to repair', color: FIXED_COLORS.amberOnBrand },
] as const;

/** The share of tools in each status. Each entry of the legend opens its list. */
export function AvailabilityCard({ counts }: { counts: ToolCounts }) {
  const segments = SEGMENTS.map((segment) => ({ ...segment, count: counts[segment.status] }));
  return (
    <LinearGradient
      colors={[FIXED_COLORS.brand, FIXED_COLORS.brandDarkest]}
      start={[0, 0]}
      end={[1, 1]}
      style={styles.card}
    >
      <View accessible style={styles.headline}>
        <Text variant="display" color="white">
          {formatNumber(counts.available)}
        </Text>
        <Text variant="heading" color="white">
          of {formatCount(counts.active, 'tool')} available
        </Text>
      </View>
      <StackedBar segments={segments} />
      <View style={styles.legend}>
        {segments.map((segment) => (
          <LegendEntry key={segment.status} {...segment} />
        ))}
      </View>
    </LinearGradient>
  );
}

type LegendEntryProps = (typeof SEGMENTS)[number] & { count: number };

function LegendEntry({ status, label, color, count }: LegendEntryProps) {
  const isCompact = useCompactLayout();
  return (
    <SpringPressable
      aria-label={`${count} ${label}`}
      onPress={() => openToolList(status)}
      style={isCompact ? styles.stackedEntry : styles.entry}
    >
      <View style={styles.count}>
        <View style={[styles.swatch, { backgroundColor: color }]} />
        <Text variant="captionStrong" color="white">
          {formatNumber(count)}
        </Text>
      </View>
      <Text variant="caption" color="white">
        {label}
      </Text>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
    marginBottom: SPACING.md,
  },
  swatch: { width: 10, height: 10, borderRadius: RADIUS.round },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  entry: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  stackedEntry: { paddingVertical: SPACING.md },
  count: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
