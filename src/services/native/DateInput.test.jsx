import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {ThemeContext} from '../../theme';
import {DateInput} from './DateInput';

jest.mock('@react-native-community/datetimepicker', () => {
  const {View} = require('react-native');
  return {
    __esModule: true,
    default: props => <View testID="picker" {...props} />,
    DateTimePickerAndroid: {open: jest.fn()},
  };
});

function openPicker({platform, mode = 'date', value = '2027-03-31'}) {
  jest.replaceProperty(Platform, 'OS', platform);
  const onChange = jest.fn();
  render(
    <ThemeContext value="dark">
      <DateInput mode={mode} label="Due" value={value} onChange={onChange} />
    </ThemeContext>,
  );
  fireEvent.press(screen.getByRole('button', {name: /^Due/}));
  return onChange;
}

describe('Android', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  test('opens the dialog on the current value', () => {
    openPicker({platform: 'android'});

    expect(getDialogOptions().value).toEqual(new Date(2027, 2, 31));
  });

  test.each([
    ['date', '2028-02-29'],
    ['time', '23:05'],
  ])('reports the chosen %s as %s', (mode, expectedValue) => {
    const onChange = openPicker({platform: 'android', mode, value: null});

    getDialogOptions().onValueChange({}, new Date(2028, 1, 29, 23, 5));

    expect(onChange).toHaveBeenCalledWith(expectedValue);
  });
});

describe('iOS', () => {
  function changeDate(date) {
    fireEvent(screen.getByTestId('picker'), 'valueChange', {}, date);
  }

  test('reports the date when the user presses Done', () => {
    const onChange = openPicker({platform: 'ios'});

    changeDate(new Date(2028, 1, 29));
    fireEvent.press(screen.getByRole('button', {name: 'Done'}));

    expect(onChange.mock.calls).toEqual([['2028-02-29']]);
  });

  test('keeps the value when the user closes the sheet', () => {
    const onChange = openPicker({platform: 'ios'});

    changeDate(new Date(2028, 1, 29));
    fireEvent.press(screen.getByRole('button', {name: 'Close'}));

    expect(onChange).not.toHaveBeenCalled();
  });

  test("follows the app's language and theme", () => {
    openPicker({platform: 'ios'});

    expect(screen.getByTestId('picker').props).toMatchObject({
      locale: 'en',
      themeVariant: 'dark',
    });
  });
});
