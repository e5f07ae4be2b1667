import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

it('reports the selected date without the native event', () => {
  const onSelect = jest.fn();
  const selectedDate = new Date(2027, 0, 5);
  render(<DatePicker label="From" value={new Date()} onSelect={onSelect} onDismiss={jest.fn()} />);

  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, selectedDate);

  expect(onSelect).toHaveBeenCalledWith(selectedDate);
});

it('keeps its handlers across renders, so that the Android dialog is not reopened', () => {
  const props = { label: 'From', value: new Date(2027, 0, 5) };
  render(<DatePicker {...props} onSelect={jest.fn()} onDismiss={jest.fn()} />);
  const { onValueChange, onDismiss } = screen.UNSAFE_getByType(DateTimePicker).props;

  screen.rerender(<DatePicker {...props} onSelect={jest.fn()} onDismiss={jest.fn()} />);

  expect(screen.UNSAFE_getByType(DateTimePicker).props).toMatchObject({ onValueChange, onDismiss });
});
