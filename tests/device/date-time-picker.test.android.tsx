import { render } from '@testing-library/react-native';

import { DateTimePicker, type DateTimePickerProps } from '@/device/date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const dialog = jest.requireMock('@react-native-community/datetimepicker').DateTimePickerAndroid;

const props: DateTimePickerProps = {
  accessibilityLabel: 'From',
  mode: 'date',
  value: new Date(2030, 6, 1),
  onChange: jest.fn(),
  onClose: jest.fn(),
};

it('reports the chosen date and closes', () => {
  render(<DateTimePicker {...props} />);

  dialog.open.mock.lastCall[0].onValueChange({}, new Date(2030, 6, 12));

  expect(props.onChange).toHaveBeenCalledWith(new Date(2030, 6, 12));
  expect(props.onClose).toHaveBeenCalled();
});

it('closes without a change when dismissed', () => {
  render(<DateTimePicker {...props} />);

  dialog.open.mock.lastCall[0].onDismiss();

  expect(props.onChange).not.toHaveBeenCalled();
  expect(props.onClose).toHaveBeenCalled();
});

it('does not reopen the dialog when its parent renders again', () => {
  const { rerender } = render(<DateTimePicker {...props} />);

  rerender(<DateTimePicker {...props} onChange={jest.fn()} />);

  expect(dialog.open).toHaveBeenCalledTimes(1);
});
