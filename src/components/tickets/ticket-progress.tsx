import { View } from 'react-native';

import type { TicketStatus } from '@/api/generated';
import { Text } from '@/components/ui/text';
import { TICKET_STATUSES } from '@/constants/appearance';
import { RADIUS, SPACING } from '@/constants/theme';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { createThemedStyles } from '@/hooks/use-theme';
import { TICKET_STATUS_ORDER } from '@/lib/ticket-state';

/** A bar for each status, filled up to the current one. */
export function TicketProgress({ status }: { status: TicketStatus }) {
  const styles = useStyles();
  const isCompact = useCompactLayout();
  const currentIndex = TICKET_STATUS_ORDER.indexOf(status);
  const position = `Step ${currentIndex + 1} of ${TICKET_STATUS_ORDER.length}`;
  const labelledSteps = isCompact ? [status] : TICKET_STATUS_ORDER;
  return (
    <View
      accessible
      role="img"
      aria-label={`Status: ${TICKET_STATUSES[status].label}. ${position}`}
      style={styles.progress}
    >
      <View style={styles.steps}>
        {TICKET_STATUS_ORDER.map((step, index) => (
          <View key={step} style={[styles.bar, index <= currentIndex && styles.filled]} />
        ))}
      </View>
      <View style={styles.steps}>
        {labelledSteps.map((step) => (
          <Text
            key={step}
            variant={step === status ? 'captionStrong' : 'caption'}
            color={step === status ? 'blue' : 'muted'}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.label}
          >
            {TICKET_STATUSES[step].label}
          </Text>
        ))}
        {isCompact && (
          <Text variant="caption" color="muted">
            {position}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  progress: { gap: 6 },
  steps: { flexDirection: 'row', gap: SPACING.xs },
  bar: { flex: 1, height: 5, borderRadius: RADIUS.round, backgroundColor: theme.divider },
  filled: { backgroundColor: theme.accent },
  label: { flex: 1 },
}));
