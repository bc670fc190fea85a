import { StyleSheet } from 'react-native';

import { LIMITED_FONT_SCALE } from '@/components/ui/font-scale';
import { Icon, type IconName } from '@/components/ui/icon';
import { SpringPressable } from '@/components/ui/spring-pressable';
import { Text } from '@/components/ui/text';
import { FIXED_COLORS, RADIUS, SIZE, SPACING } from '@/constants/theme';

interface CameraButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** A labelled button that lies over the camera image. */
export function CameraButton({ label, icon, onPress }: CameraButtonProps) {
  return (
    <SpringPressable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} size={18} color="white" />
      <Text variant="bodyStrong" color="white" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
        {label}
      </Text>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'center',
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 20,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: FIXED_COLORS.scrimBorder,
    backgroundColor: FIXED_COLORS.scrim,
  },
});
