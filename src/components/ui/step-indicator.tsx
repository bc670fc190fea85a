import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { createThemedStyles } from '@/hooks/use-theme';

interface StepIndicatorProps {
  /** Starts the accessible name. */
  label: string;
  steps: readonly string[];
  currentIndex: number;
}

/** A bar for each step, filled up to the current one. */
export function StepIndicator({ label, steps, currentIndex }: StepIndicatorProps) {
  const styles = useStyles();
  const isCompact = useCompactLayout();
  const currentStep = steps[currentIndex];
  const position = `Step ${currentIndex + 1} of ${steps.length}`;
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${currentStep}. ${position}`}
      style={styles.progress}
    >
      <View style={styles.steps}>
        {steps.map((step, index) => (
          <View key={step} style={[styles.bar, index <= currentIndex && styles.filled]} />
        ))}
      </View>
      <View style={styles.steps}>
        {(isCompact ? [currentStep] : steps).map((step) => (
          <Text
            key={step}
            variant={step === currentStep ? 'captionStrong' : 'caption'}
            color={step === currentStep ? 'blue' : 'muted'}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.label}
          >
            {step}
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
