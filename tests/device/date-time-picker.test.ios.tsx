import { fireEvent, render, screen } from '@testing-library/react-native';

import { DateTimePicker } from '@/device/date-time-picker';

it('reports the chosen date and stays open', () => {
  const callbacks = { onChange: jest.fn(), onClose: jest.fn() };
  const chosenDate = new Date(2030, 6, 12);
  render(
    <DateTimePicker
      accessibilityLabel="From"
      mode="date"
      value={new Date(2030, 6, 1)}
      {...callbacks}
    />,
  );

  fireEvent(screen.getByLabelText('From'), 'change', {
    nativeEvent: { timestamp: chosenDate.getTime() },
  });

  expect(callbacks.onChange).toHaveBeenCalledWith(chosenDate);
  expect(callbacks.onClose).not.toHaveBeenCalled();
});
