import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tile';
import { RADIUS, SPACING, type Tone } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

interface TimelineItemProps {
  icon: IconName;
  tone: Tone;
  /** The last item has no line to a next one. */
  isLast: boolean;
}

/** One entry of a timeline. Stack the items without a gap, so that their lines connect. */
export function TimelineItem({
  icon,
  tone,
  isLast,
  children,
}: PropsWithChildren<TimelineItemProps>) {
  const styles = useStyles();
  return (
    <View style={styles.item}>
      <View style={styles.marker}>
        <IconTile icon={icon} tone={tone} size={32} isRound />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.content, !isLast && styles.spaced]}>{children}</View>
    </View>
  );
}

/** A note or comment inside a timeline item. */
export function TimelineNote({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <View style={styles.note}>
      <Text>{text}</Text>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  item: { flexDirection: 'row', gap: SPACING.md },
  marker: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: theme.divider },
  content: { flex: 1 },
  spaced: { paddingBottom: SPACING.lg },
  note: {
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: theme.inset,
  },
}));
