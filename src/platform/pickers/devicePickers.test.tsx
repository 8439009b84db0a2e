import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { DeviceAndroidPicker } from './DeviceAndroidPicker';
import { DeviceIosPicker } from './DeviceIosPicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function createProps(overrides = {}) {
  return {
    mode: 'date',
    value: '2027-01-13',
    title: 'Date',
    confirmLabel: 'Done',
    cancelLabel: 'Cancel',
    language: 'en',
    colorScheme: 'light',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...overrides,
  };
}

beforeEach(() => jest.clearAllMocks());

describe('DeviceAndroidPicker', () => {
  it('keeps one dialog open when its parent renders again', () => {
    render(<DeviceAndroidPicker {...createProps()} />);
    screen.rerender(<DeviceAndroidPicker {...createProps()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('confirms the chosen time as HH:mm', () => {
    const props = createProps({ mode: 'time', value: '22:00' });
    render(<DeviceAndroidPicker {...props} />);

    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(2026, 0, 15, 7, 5));

    expect(props.onConfirm).toHaveBeenCalledWith('07:05');
  });
});

describe('DeviceIosPicker', () => {
  it('confirms only the date that is selected when the user presses the button', () => {
    const props = createProps();
    render(<DeviceIosPicker {...props} />);

    for (const day of [14, 15]) {
      fireEvent(screen.UNSAFE_getByType('NativePicker'), 'valueChange', {}, new Date(2027, 0, day));
    }
    fireEvent.press(screen.getByRole('button', { name: /done/i }));

    expect(props.onConfirm.mock.calls).toEqual([['2027-01-15']]);
  });
});
