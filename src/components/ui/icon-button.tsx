import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { SpringPressable } from '@/components/ui/spring-pressable';
import { FIXED_COLORS, RADIUS, SIZE, type ForegroundColor } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

const ICON_COLORS = {
  tinted: 'blue',
  neutral: 'grey',
  round: 'grey',
  plain: 'primary',
  scrim: 'white',
} as const satisfies Record<string, ForegroundColor>;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `scrim` is for use over the camera preview or a photo. */
  variant?: keyof typeof ICON_COLORS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'neutral',
  isDisabled = false,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <SpringPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.touchTarget, isDisabled && styles.disabled]}
    >
      <View style={[styles.shape, styles[variant]]}>
        <Icon name={icon} size={22} color={ICON_COLORS[variant]} />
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
  scrim: { backgroundColor: FIXED_COLORS.scrim, borderRadius: RADIUS.round },
  disabled: { opacity: 0.45 },
}));
