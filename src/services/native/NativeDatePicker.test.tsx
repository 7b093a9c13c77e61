import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Button } from 'react-native';
import { createI18n } from '../../i18n/createI18n';
import { createNativeDatePicker } from './NativeDatePicker';

// Jest's preset reports iOS.
const DatePicker = createNativeDatePicker(({ children, onConfirm }) => (
  <>
    {children}
    <Button title="Done" onPress={onConfirm} />
  </>
));

function renderPicker(mode: 'date' | 'time', value: string) {
  const onConfirm = jest.fn();
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <DatePicker
        mode={mode}
        value={value}
        title="Start"
        confirmLabel="Done"
        cancelLabel="Cancel"
        onConfirm={onConfirm}
        onCancel={jest.fn()}
      />
    </I18nextProvider>,
  );
  return onConfirm;
}

function selectDate(date: Date) {
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
}

test('confirms only the last of several changes', () => {
  const onConfirm = renderPicker('time', '09:00');
  selectDate(new Date(2020, 0, 15, 14, 0));
  selectDate(new Date(2020, 0, 15, 14, 30));

  fireEvent.press(screen.getByText('Done'));

  expect(onConfirm.mock.calls).toEqual([['14:30']]);
});

test.each([
  ['date', '2027-03-14'],
  ['time', '02:30'],
] as const)('confirms the unchanged %s %s', (mode, value) => {
  const onConfirm = renderPicker(mode, value);

  fireEvent.press(screen.getByText('Done'));

  expect(onConfirm).toHaveBeenCalledWith(value);
});
