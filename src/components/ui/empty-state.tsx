import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tile';
import { RADIUS, SPACING, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface EmptyStateAction {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: EmptyStateAction;
  /** A link under `action`. */
  secondaryAction?: EmptyStateAction;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'blue',
  action,
  secondaryAction,
}: EmptyStateProps) {
  const theme = useTheme();
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <View style={[styles.outerDisc, { backgroundColor: theme.tint[tone] }]} />
        <IconTile icon={icon} tone={tone} size={72} isRound />
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && (
        <View style={styles.action}>
          <Button size="regular" {...action} />
          {secondaryAction && <Button size="regular" variant="plain" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  illustration: { padding: SPACING.lg, marginBottom: SPACING.md },
  outerDisc: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.round, opacity: 0.45 },
  message: { maxWidth: 300 },
  action: { minWidth: 180, gap: SPACING.xs, marginTop: SPACING.lg },
});
