import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { NativeTimePicker } from './NativeTimePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
jest.mock('../components/Sheet', () => ({ Sheet: ({ children }) => children }));

function renderPicker(onChange = jest.fn()) {
  render(<NativeTimePicker isOpen title="Start" value="18:00" onChange={onChange} onClose={jest.fn()} />);
  return jest.mocked(DateTimePicker).mock.lastCall[0];
}

test("shows the value whatever the phone's timezone is", () => {
  expect(renderPicker()).toMatchObject({ timeZoneName: 'UTC', value: new Date('2000-01-01T18:00:00Z') });
});

test('reports the chosen time as HH:mm', () => {
  const onChange = jest.fn();

  renderPicker(onChange).onValueChange({}, new Date('2000-01-01T02:30:00Z'));

  expect(onChange).toHaveBeenCalledWith('02:30');
});
