import type { ComponentProps } from 'react';
import { ActivityIndicator, Keyboard } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Row, type RowContent } from '@/components/ui/row';
import { triggerSelectionHaptic } from '@/device/haptics';
import { useTheme } from '@/hooks/use-theme';

interface RadioRowProps extends Omit<ComponentProps<typeof RowContent>, 'trailing'> {
  isSelected: boolean;
  isSaving?: boolean;
  onSelect: () => void;
}

/** One option in a picker's list. */
export function RadioRow({ isSelected, isSaving = false, onSelect, ...rowProps }: RadioRowProps) {
  const theme = useTheme();
  const indicator = (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      color={isSelected ? 'blue' : 'muted'}
    />
  );
  return (
    <Row
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={
        isSaving ? <ActivityIndicator aria-label="Saving" color={theme.accent} /> : indicator
      }
      onPress={() => {
        triggerSelectionHaptic();
        Keyboard.dismiss();
        onSelect();
      }}
    />
  );
}
