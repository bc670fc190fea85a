import { router } from 'expo-router';
import { View } from 'react-native';

import { openToolList } from '@/components/tools/open-tool-list';
import { SpringPressable } from '@/components/ui/spring-pressable';
import { Text } from '@/components/ui/text';
import { RADIUS, SHADOW, SPACING, type Tone } from '@/constants/theme';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { createThemedStyles } from '@/hooks/use-theme';
import { useTicketCounts } from '@/hooks/use-tickets';
import { formatNumber } from '@/lib/text';
import type { ToolCounts } from '@/lib/tool-state';

/** What needs an admin's attention. Each count opens its list. */
export function AttentionCounts({ counts }: { counts: ToolCounts }) {
  const { data: ticketCounts } = useTicketCounts();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <CountCard
        label="Overdue"
        count={counts.overdue}
        tone="red"
        onPress={() => openToolList('overdue')}
      />
      <CountCard
        label="Open tickets"
        count={ticketCounts?.open}
        tone="amber"
        onPress={() => router.navigate({ pathname: '/tickets', params: { status: 'open' } })}
      />
      <CountCard
        label="Missing"
        count={counts.missing}
        tone="red"
        onPress={() => openToolList('missing')}
      />
    </View>
  );
}

interface CountCardProps {
  label: string;
  /** Undefined until it has loaded. */
  count: number | undefined;
  tone: Tone;
  onPress: () => void;
}

function CountCard({ label, count, tone, onPress }: CountCardProps) {
  const styles = useStyles();
  const isCompact = useCompactLayout();
  return (
    <SpringPressable
      aria-label={count === undefined ? label : `${label}: ${count}`}
      onPress={onPress}
      style={[styles.card, !isCompact && styles.equalWidth]}
    >
      <Text variant="title" color={count ? tone : 'muted'}>
        {count === undefined ? '–' : formatNumber(count)}
      </Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </SpringPressable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  card: {
    flexGrow: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.divider,
    backgroundColor: theme.card,
    boxShadow: SHADOW.card,
  },
  equalWidth: { flexBasis: 0 },
}));
