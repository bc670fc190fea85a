import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { SpringPressable } from '@/components/ui/spring-pressable';
import { RADIUS, SHADOW, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

interface CardProps {
  /** False for content that brings its own padding, such as rows. */
  isPadded?: boolean;
  onPress?: () => void;
}

export function Card({ isPadded = true, onPress, children }: PropsWithChildren<CardProps>) {
  const styles = useStyles();
  const style = [styles.card, isPadded && styles.padded];
  if (!onPress) return <View style={style}>{children}</View>;
  return (
    <SpringPressable onPress={onPress} style={style}>
      {children}
    </SpringPressable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  card: {
    backgroundColor: theme.card,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.divider,
    boxShadow: SHADOW.card,
    overflow: 'hidden',
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
}));
