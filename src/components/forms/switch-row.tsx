import type { ReactNode } from 'react';
import { Switch } from 'react-native';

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

export function SwitchRow({ value, onChange, isDisabled = false, ...rowProps }: SwitchRowProps) {
  const theme = useTheme();
  return (
    <Row
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ false: theme.fieldBorder, true: theme.accent }}
          thumbColor={FIXED_COLORS.white}
        />
      }
    />
  );
}
