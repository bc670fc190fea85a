import dayjs from 'dayjs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/forms/field-error';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { IconTile } from '@/components/ui/tile';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/context/services';
import type { DateTimePickerProps } from '@/device/date-time-picker';
import { useNow } from '@/hooks/use-now';
import { formatDate, formatTime } from '@/lib/dates';

const MODE_ICONS = { date: 'calendar', time: 'time' } as const;

interface DateTimeFieldProps extends Omit<DateTimePickerProps, 'accessibilityLabel' | 'onClose'> {
  /** Also the accessible name of the picker. */
  label: string;
  error?: string;
}

/** A row that shows a date or a time of day, and opens the system's picker for it. */
export function DateTimeField({ label, error, ...pickerProps }: DateTimeFieldProps) {
  const { DateTimePicker } = useServices();
  const now = useNow();
  const [isOpen, setIsOpen] = useState(false);
  const { mode, value } = pickerProps;
  const time = value.getTime();
  const valueText =
    mode === 'date' ? `${dayjs(time).format('ddd')}, ${formatDate(time, now)}` : formatTime(time);

  return (
    <View style={styles.field}>
      <Card isPadded={false}>
        <Row
          leading={<IconTile icon={MODE_ICONS[mode]} tone={error ? 'red' : 'blue'} />}
          title={valueText}
          subtitle={label}
          trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />}
          onPress={() => setIsOpen(!isOpen)}
        />
      </Card>
      <FieldError message={error} />
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          accessibilityLabel={label}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
