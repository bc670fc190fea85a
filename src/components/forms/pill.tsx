import type { PropsWithChildren, Ref } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { FIXED_COLORS, RADIUS, SIZE, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

const PILL_HEIGHT = 38;

interface PillProps {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
}

/** Draws a filter or suggestion. Its margin extends the wrapping control to a touch target. */
export function Pill({ label, icon, isSelected = false }: PillProps) {
  const styles = useStyles();
  const color = isSelected ? 'white' : 'secondary';
  return (
    <View style={[styles.pill, isSelected && styles.selected]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="captionStrong" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** One line of pills that scrolls sideways, out to the edges of the screen. */
export function PillScroller({ ref, children }: PropsWithChildren<{ ref?: Ref<ScrollView> }>) {
  const styles = useStyles();
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((theme) => ({
  pill: {
    minHeight: PILL_HEIGHT,
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginVertical: (SIZE.touchTarget - PILL_HEIGHT) / 2,
    paddingHorizontal: 14,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: theme.divider,
    backgroundColor: theme.card,
  },
  selected: { borderColor: FIXED_COLORS.brand, backgroundColor: FIXED_COLORS.brand },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  scrollerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
