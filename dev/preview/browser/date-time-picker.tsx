import dayjs from 'dayjs';
import type { CSSProperties, ReactElement } from 'react';

import type { DateTimePickerProps } from '@/device/date-time-picker';

const INPUT_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

const INPUT_STYLE: CSSProperties = {
  font: '16px "Segoe UI"',
  padding: 14,
  borderRadius: 12,
  border: '1px solid GrayText',
  background: 'transparent',
};

/** Reports a complete value and stays open, as the iOS picker does. */
export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  const { accessibilityLabel, mode, value, minimumDate, onChange } = props;
  const formatInput = (date?: Date) => date && dayjs(date).format(INPUT_FORMATS[mode]);

  function reportChange(input: HTMLInputElement): void {
    if (!input.validity.valid) return;
    const date = mode === 'date' ? input.value : dayjs(value).format(INPUT_FORMATS.date);
    const time = mode === 'time' ? input.value : dayjs(value).format(INPUT_FORMATS.time);
    onChange(new Date(`${date}T${time}`));
  }

  return (
    <input
      required
      type={mode}
      aria-label={accessibilityLabel}
      defaultValue={formatInput(value)}
      min={formatInput(minimumDate)}
      onChange={(event) => reportChange(event.target)}
      style={INPUT_STYLE}
    />
  );
}
