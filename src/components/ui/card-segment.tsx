import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One item's part of a card that spans several items of a virtualised list. */
export function CardSegment({ isFirst, isLast, children }: PropsWithChildren<CardSegmentProps>) {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  segment: {
    backgroundColor: theme.card,
    borderColor: theme.divider,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
