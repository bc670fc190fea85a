import type { ReactNode } from 'react';
import { Pressable, Switch } from 'react-native';

import { Row } from '@/components/ui/row';
import { FIXED_COLORS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the touch target. Screen readers use the switch itself. */
export function SwitchRow({ value, onChange, isDisabled = false, ...rowProps }: SwitchRowProps) {
  const theme = useTheme();
  return (
    <Pressable
      accessible={false}
      importantForAccessibility="no"
      tabIndex={-1}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <Row
        {...rowProps}
        trailing={
          <Switch
            // `Switch` does not translate the `aria-` props.
            accessible
            accessibilityLabel={rowProps.title}
            accessibilityState={{ checked: value }}
            value={value}
            onValueChange={onChange}
            disabled={isDisabled}
            trackColor={{ false: theme.fieldBorder, true: theme.accent }}
            thumbColor={FIXED_COLORS.white}
          />
        }
      />
    </Pressable>
  );
}
