import DateTimePicker from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import type { DatePickerProps } from '../types';

const FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function NativeDatePicker({
  mode,
  value,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  return (
    <DateTimePicker
      mode={mode}
      value={DateTime.fromFormat(value, FORMATS[mode]).toJSDate()}
      onValueChange={(_event, date) =>
        onConfirm(DateTime.fromJSDate(date).toFormat(FORMATS[mode]))
      }
      onDismiss={onCancel}
    />
  );
}
