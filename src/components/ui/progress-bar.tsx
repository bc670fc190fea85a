import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps) {
  const styles = useStyles();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.container}
    >
      <Text variant="captionStrong" color="secondary">
        {label}
      </Text>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percentage}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  container: { gap: 6 },
  track: { height: 5, borderRadius: RADIUS.round, backgroundColor: theme.divider },
  fill: { height: '100%', borderRadius: RADIUS.round, backgroundColor: theme.accent },
}));
