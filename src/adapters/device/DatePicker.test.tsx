import DateTimePicker, {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const isAndroid = Platform.OS === 'android';
const props = {
  value: '1991-03-14',
  maximumDate: new Date(2027, 0, 15),
  locale: 'nb',
  colorScheme: 'light',
  onChange: jest.fn(),
  onClose: jest.fn(),
} as const;

function getNativeProps() {
  const nativePicker = isAndroid ? DateTimePickerAndroid.open : DateTimePicker;
  return (nativePicker as jest.Mock<unknown, [AndroidNativeProps]>).mock.lastCall?.[0];
}

function selectDate(date: Date) {
  getNativeProps()?.onValueChange?.({ nativeEvent: { timestamp: +date, utcOffset: 60 } }, date);
}

beforeEach(() => jest.clearAllMocks());

test('starts at local midnight of the value', async () => {
  await render(<DatePicker {...props} />);

  expect(getNativeProps()?.value).toEqual(new Date(1991, 2, 14));
});

test('reports a date picked at 00:15 as that local date', async () => {
  await render(<DatePicker {...props} />);

  selectDate(new Date('2009-01-14T23:15:00Z'));

  expect(props.onChange).toHaveBeenCalledWith('2009-01-15');
});

test('closes after a selection on Android only', async () => {
  await render(<DatePicker {...props} />);

  selectDate(new Date(2000, 0, 1));

  expect(props.onClose).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

test('opens no second dialog when it renders again', async () => {
  const { rerender } = await render(<DatePicker {...props} />);

  await rerender(<DatePicker {...props} maximumDate={new Date()} onChange={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});
