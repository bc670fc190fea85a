import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

export interface DateTimePickerProps {
  accessibilityLabel: string;
  /** `date` keeps the time of day of `value`, and `time` keeps its day. */
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  onChange: (value: Date) => void;
  /** Android's dialog has closed, with or without a choice: unmount the picker. */
  onClose: () => void;
}

function AndroidDialog(props: DateTimePickerProps): null {
  const { mode, value, minimumDate, onChange, onClose } = props;

  const finishDialog = useEffectEvent((date?: Date) => {
    onClose();
    if (date) onChange(date);
  });
  // The library's own component reopens the dialog, and resets it, whenever a callback changes.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      onValueChange: (_event, date) => finishDialog(date),
      onDismiss: () => finishDialog(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosPicker(props: DateTimePickerProps): ReactElement {
  return (
    <NativePicker
      accessibilityLabel={props.accessibilityLabel}
      mode={props.mode}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      value={props.value}
      minimumDate={props.minimumDate}
      onValueChange={(_event, date) => props.onChange(date)}
    />
  );
}

/** Open while mounted: a dialog on Android, and an inline calendar or wheel on iOS. */
export const DateTimePicker = Platform.OS === 'android' ? AndroidDialog : IosPicker;
