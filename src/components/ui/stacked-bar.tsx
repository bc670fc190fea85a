import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';

/** Parts of a whole. It is decoration: the caller also shows each `count` as text. */
export function StackedBar({ segments }: { segments: { count: number; color: string }[] }) {
  return (
    <View style={styles.bar}>
      {segments
        .filter(({ count }) => count > 0)
        .map(({ count, color }) => (
          <View key={color} style={[styles.segment, { flexGrow: count, backgroundColor: color }]} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { width: 10, height: 10, borderRadius: RADIUS.round },
});
