import { useTranslation } from 'react-i18next';
import {
  type DateRange,
  type DateRangePreset,
  getPresetRange,
  isRangeReversed,
} from '../../domain/dateRange';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { Pill, PillGroup } from '../Pill';
import { DateTimeField } from './DateTimeField';

interface DateRangeFieldsProps {
  presets: readonly DateRangePreset[];
  value: DateRange;
  /** Also receives a reversed range, which the fields mark as an error. */
  onChange(range: DateRange): void;
}

export function DateRangeFields({
  presets,
  value,
  onChange,
}: DateRangeFieldsProps) {
  const { t } = useTranslation();
  const today = useCurrentDate();
  return (
    <>
      <PillGroup>
        {presets.map(preset => {
          const range = getPresetRange(preset, today);
          return (
            <Pill
              key={preset}
              label={t(`dateRange.${preset}`)}
              isSelected={value.from === range.from && value.to === range.to}
              onPress={() => onChange(range)}
            />
          );
        })}
      </PillGroup>
      <DateTimeField
        mode="date"
        label={t('dateRange.from')}
        value={value.from}
        onChange={from => onChange({ ...value, from })}
      />
      <DateTimeField
        mode="date"
        label={t('dateRange.to')}
        value={value.to}
        errorMessage={
          isRangeReversed(value) ? t('errors.date_range_reversed') : undefined
        }
        onChange={to => onChange({ ...value, to })}
      />
    </>
  );
}
