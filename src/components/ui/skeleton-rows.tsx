import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card } from '@/components/ui/card';
import { DURATION_MS } from '@/constants/motion';
import { RADIUS, SIZE, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

/** The loading state of a list. */
export function SkeletonRows({ rowCount = 5 }: { rowCount?: number }) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: DURATION_MS.skeletonPulse }), -1, true));
  }, [opacity]);

  return (
    <Card isPadded={false}>
      <Animated.View accessible role="progressbar" aria-label="Loading" style={pulseStyle}>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={[styles.line, styles.title]} />
              <View style={[styles.line, styles.subtitle]} />
            </View>
          </View>
        ))}
      </Animated.View>
    </Card>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: {
    height: SIZE.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  tile: {
    width: SIZE.tile,
    height: SIZE.tile,
    borderRadius: RADIUS.control,
    backgroundColor: theme.tint.grey,
  },
  lines: { flex: 1, gap: SPACING.sm },
  line: { borderRadius: RADIUS.round, backgroundColor: theme.tint.grey },
  title: { width: '60%', height: 14 },
  subtitle: { width: '40%', height: 10 },
}));
