import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { type ComponentType, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { colours } from '../../theme/tokens';
import type { DatePickerProps, PickerSheetProps } from '../types';

type PickerMode = DatePickerProps['mode'];

/** No DST change skips an hour on this date, so every time of day can be picked. */
const TIME_REFERENCE_DATE = '2020-01-15';

function parseValue(mode: PickerMode, value: string): Date {
  return DateTime.fromISO(
    mode === 'date' ? `${value}T12:00` : `${TIME_REFERENCE_DATE}T${value}`,
  ).toJSDate();
}

function formatValue(mode: PickerMode, date: Date): string {
  // The phone's locale can have other digits or another calendar.
  return DateTime.fromJSDate(date).toFormat(
    mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm',
    { locale: 'en-US' },
  );
}

/** Uses the imperative API: the component resets the open dialog whenever a callback prop changes. */
function AndroidDatePicker({
  mode,
  value,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const handleConfirm = useEffectEvent(onConfirm);
  const handleCancel = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(mode, value),
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (_event, date) => handleConfirm(formatValue(mode, date)),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [cancelLabel, confirmLabel, mode, value]);

  return null;
}

/** iOS has no picker dialog, so its picker is shown in `PickerSheet`. */
export function createNativeDatePicker(
  PickerSheet: ComponentType<PickerSheetProps>,
): ComponentType<DatePickerProps> {
  function IosDatePicker({
    mode,
    title,
    value,
    confirmLabel,
    onConfirm,
    onCancel,
  }: DatePickerProps) {
    const { i18n } = useTranslation();
    const [date, setDate] = useState(() => parseValue(mode, value));
    return (
      <PickerSheet
        title={title}
        confirmLabel={confirmLabel}
        onConfirm={() => onConfirm(formatValue(mode, date))}
        onCancel={onCancel}
      >
        <DateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={date}
          locale={`${i18n.language}-US`}
          accentColor={colours.primary}
          onValueChange={(_event, newDate) => setDate(newDate)}
          style={styles.picker}
        />
      </PickerSheet>
    );
  }

  return Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
