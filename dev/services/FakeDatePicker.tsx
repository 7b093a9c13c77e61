import { DateTime } from 'luxon';
import { useState } from 'react';
import { BottomSheet } from '../../src/components/BottomSheet';
import { Button } from '../../src/components/Button';
import { TextField } from '../../src/components/form/TextField';
import type { DatePickerProps } from '../../src/services/types';

const FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Takes the value as text, in place of the platform's picker. */
export function FakeDatePicker({
  mode,
  title,
  value,
  confirmLabel,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const [text, setText] = useState(value);
  return (
    <BottomSheet title={title} onClose={onCancel}>
      <TextField
        testID="date-picker-input"
        label={FORMATS[mode]}
        value={text}
        onChangeText={setText}
      />
      <Button
        label={confirmLabel}
        isDisabled={!DateTime.fromFormat(text, FORMATS[mode]).isValid}
        onPress={() => onConfirm(text)}
      />
    </BottomSheet>
  );
}
