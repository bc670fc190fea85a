import type { ComponentProps } from 'react';

import { Icon } from '@/components/ui/icon';
import { Row, type RowContent } from '@/components/ui/row';
import { triggerSelectionHaptic } from '@/device/haptics';

interface CheckboxRowProps extends Omit<ComponentProps<typeof RowContent>, 'trailing'> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({ isChecked, onChange, ...rowProps }: CheckboxRowProps) {
  return (
    <Row
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      trailing={
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          size={26}
          color={isChecked ? 'blue' : 'muted'}
        />
      }
      onPress={() => {
        triggerSelectionHaptic();
        onChange(!isChecked);
      }}
    />
  );
}
