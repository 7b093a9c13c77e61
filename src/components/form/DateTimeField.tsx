import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getLocalDate } from '../../domain/time';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectIsContentHidden } from '../../store/lock/lockSlice';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

const INITIAL_TIME = '09:00';

export interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD`, `HH:mm`, or empty. */
  value: string;
  onChange(value: string): void;
}

export function DateTimeField({
  mode,
  value,
  onChange,
  ...fieldProps
}: DateTimeFieldProps) {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { formatCalendarDate, timeZone } = useDateFormat();
  const today = getLocalDate(useCurrentTime(), timeZone);
  const isContentHidden = useAppSelector(selectIsContentHidden);
  const [isOpen, setIsOpen] = useState(false);
  const isDate = mode === 'date';

  return (
    <>
      <PickerField
        {...fieldProps}
        icon={isDate ? Calendar : Clock}
        valueText={
          value &&
          formatCalendarDate(
            value,
            isDate ? DateTime.DATE_MED_WITH_WEEKDAY : DateTime.TIME_SIMPLE,
          )
        }
        placeholder={t(isDate ? 'chooseDate' : 'chooseTime')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && !isContentHidden && (
        <DatePicker
          mode={mode}
          title={fieldProps.label}
          value={value || (isDate ? today : INITIAL_TIME)}
          confirmLabel={t('actions.done')}
          cancelLabel={t('actions.cancel')}
          onCancel={() => setIsOpen(false)}
          onConfirm={newValue => {
            setIsOpen(false);
            onChange(newValue);
          }}
        />
      )}
    </>
  );
}
