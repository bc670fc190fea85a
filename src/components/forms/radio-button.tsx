import type { PropsWithChildren } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { SpringPressable } from '@/components/ui/spring-pressable';
import { triggerSelectionHaptic } from '@/device/haptics';

interface RadioButtonProps {
  /** The accessible name. */
  label: string;
  hint?: string;
  isSelected: boolean;
  onSelect: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The behaviour of one option in a single choice. The caller styles it. */
export function RadioButton({
  label,
  hint,
  isSelected,
  onSelect,
  ...props
}: PropsWithChildren<RadioButtonProps>) {
  return (
    <SpringPressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={hint}
      onPress={() => {
        triggerSelectionHaptic();
        onSelect();
      }}
      {...props}
    />
  );
}
