import { ActivityIndicator, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { SpringPressable } from '@/components/ui/spring-pressable';
import { FIXED_COLORS, RADIUS, SIZE, type ForegroundColor } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

const ICON_COLORS = {
  tinted: 'blue',
  neutral: 'grey',
  round: 'grey',
  plain: 'primary',
  onBrand: 'white',
  scrim: 'white',
} as const satisfies Record<string, ForegroundColor>;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `scrim` is for use over the camera preview or a photo. */
  variant?: keyof typeof ICON_COLORS;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'neutral',
  isLoading = false,
  isDisabled = false,
}: IconButtonProps) {
  const theme = useTheme();
  const styles = useStyles();
  const color = ICON_COLORS[variant];
  return (
    <SpringPressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.touchTarget, isDisabled && styles.disabled]}
    >
      <View style={[styles.shape, styles[variant]]}>
        {isLoading ? (
          <ActivityIndicator aria-hidden color={theme.foreground[color]} />
        ) : (
          <Icon name={icon} size={22} color={color} />
        )}
      </View>
    </SpringPressable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  touchTarget: { padding: (SIZE.touchTarget - SIZE.tile) / 2 },
  shape: {
    width: SIZE.tile,
    height: SIZE.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  tinted: { backgroundColor: theme.tint.blue },
  neutral: { backgroundColor: theme.tint.grey },
  round: { backgroundColor: theme.tint.grey, borderRadius: RADIUS.round },
  plain: { backgroundColor: 'transparent' },
  onBrand: { backgroundColor: 'transparent' },
  scrim: { backgroundColor: FIXED_COLORS.scrim, borderRadius: RADIUS.round },
  disabled: { opacity: 0.45 },
}));
