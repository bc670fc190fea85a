import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { SpringPressable } from '@/components/ui/spring-pressable';
import { Text } from '@/components/ui/text';
import { FIXED_COLORS, RADIUS, SIZE, SPACING, type ForegroundColor } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

const LABEL_COLORS = {
  primary: 'white',
  tinted: 'blue',
  neutral: 'grey',
  destructive: 'red',
  plain: 'blue',
} as const satisfies Record<string, ForegroundColor>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  /** `large` is for the actions pinned to the bottom of a screen or sheet. */
  size?: 'large' | 'regular';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers where several buttons have the same label. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
}: ButtonProps) {
  const theme = useTheme();
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  // The spinner replaces the icon or else covers the label, so the button keeps its width.
  const isLabelCovered = isLoading && !icon;
  return (
    <SpringPressable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], styles[size], isDisabled && styles.disabled]}
    >
      {variant === 'primary' && (
        <LinearGradient
          colors={[FIXED_COLORS.brand, FIXED_COLORS.brandDark]}
          start={[0, 0]}
          end={[1, 1]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isLoading && (
        <ActivityIndicator
          aria-hidden
          color={theme.foreground[color]}
          style={isLabelCovered && StyleSheet.absoluteFill}
        />
      )}
      {!isLoading && icon && <Icon name={icon} color={color} />}
      <Text
        variant={size === 'large' ? 'heading' : 'bodyStrong'}
        color={color}
        align="center"
        style={[styles.label, isLabelCovered && styles.invisible]}
      >
        {label}
      </Text>
    </SpringPressable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  label: { flexShrink: 1 },
  invisible: { opacity: 0 },
  large: { minHeight: SIZE.mainButton },
  regular: { minHeight: SIZE.touchTarget },
  primary: { backgroundColor: FIXED_COLORS.brand },
  tinted: { backgroundColor: theme.tint.blue },
  neutral: { backgroundColor: theme.tint.grey },
  destructive: { backgroundColor: theme.tint.red },
  plain: { backgroundColor: 'transparent' },
  disabled: { opacity: 0.45 },
}));
