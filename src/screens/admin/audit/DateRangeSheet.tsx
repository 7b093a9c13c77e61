import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { Pill, PillGroup } from '../../../components/Pill';
import type { DateRange } from '../../../domain/auditFilter';
import { addDays, getLocalDate } from '../../../domain/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useDateFormat } from '../../../hooks/useDateFormat';

const PRESETS = [
  { name: 'today', dayCount: 1 },
  { name: 'week', dayCount: 7 },
  { name: 'month', dayCount: 30 },
] as const;

interface DateRangeSheetProps {
  value: DateRange | undefined;
  onSelect(range: DateRange): void;
  onClose(): void;
}

export function DateRangeSheet({
  value,
  onSelect,
  onClose,
}: DateRangeSheetProps) {
  const { t } = useTranslation('audit');
  const today = getLocalDate(useCurrentTime(), useDateFormat().timeZone);
  const [range, setRange] = useState(value ?? { from: today, to: today });
  const isReversed = range.to < range.from;

  return (
    <BottomSheet
      title={t('filters.dateRange')}
      onClose={onClose}
      actionBar={
        <Button
          label={t('dates.apply')}
          isDisabled={isReversed}
          onPress={() => {
            onSelect(range);
            onClose();
          }}
        />
      }
    >
      <PillGroup>
        {PRESETS.map(({ name, dayCount }) => {
          const from = addDays(today, 1 - dayCount);
          return (
            <Pill
              key={name}
              label={t(`dates.${name}`)}
              isSelected={range.from === from && range.to === today}
              onPress={() => setRange({ from, to: today })}
            />
          );
        })}
      </PillGroup>
      <DateTimeField
        mode="date"
        label={t('dates.from')}
        value={range.from}
        onChange={from => setRange({ ...range, from })}
      />
      <DateTimeField
        mode="date"
        label={t('dates.to')}
        value={range.to}
        errorMessage={isReversed ? t('errors.audit_range_reversed') : undefined}
        onChange={to => setRange({ ...range, to })}
      />
    </BottomSheet>
  );
}
