import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { DateRangeFields } from '../../../components/form/DateRangeFields';
import { type DateRange, isRangeReversed } from '../../../domain/dateRange';
import { useCurrentDate } from '../../../hooks/useCurrentDate';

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
  const today = useCurrentDate();
  const [range, setRange] = useState(value ?? { from: today, to: today });

  return (
    <BottomSheet
      title={t('filters.dateRange')}
      onClose={onClose}
      actionBar={
        <Button
          label={t('showEntries')}
          isDisabled={isRangeReversed(range)}
          onPress={() => {
            onSelect(range);
            onClose();
          }}
        />
      }
    >
      <DateRangeFields
        presets={['today', 'last7Days', 'last30Days']}
        value={range}
        onChange={setRange}
      />
    </BottomSheet>
  );
}
