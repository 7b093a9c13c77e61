import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { DateRangeFields } from '../../../components/form/DateRangeFields';
import { FormSection } from '../../../components/form/FormSection';
import { OptionRow } from '../../../components/OptionRow';
import { Screen } from '../../../components/Screen';
import { Typography } from '../../../components/Typography';
import { getPresetRange, isRangeReversed } from '../../../domain/dateRange';
import {
  isExportRangeTooLong,
  MAX_EXPORT_RANGE_DAYS,
} from '../../../domain/stateExport';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useDateFormat } from '../../../hooks/useDateFormat';
import type { Schemas } from '../../../types/api';
import type { ScreenProps } from '../../../types/routes';

type FileFormat = Schemas['StateExportFormat'];

const FILE_FORMATS: FileFormat[] = ['csv', 'sandata'];
const PRESETS = ['last7Days', 'thisMonth', 'lastMonth'] as const;

export function StateExportScreen({ navigation }: ScreenProps<'StateExport'>) {
  const { t } = useTranslation(['stateExport', 'common']);
  const { formatCalendarDate } = useDateFormat();
  const today = useCurrentDate();
  const [range, setRange] = useState(() => getPresetRange('last7Days', today));
  const [fileFormat, setFileFormat] = useState<FileFormat>('csv');
  const isTooLong = isExportRangeTooLong(range);

  return (
    <Screen
      title={t('common:menu.StateExport')}
      subtitle={`${formatCalendarDate(range.from)} – ${formatCalendarDate(range.to)}`}
      errorMessage={
        isTooLong
          ? t('errors.export_range_too_long', { limit: MAX_EXPORT_RANGE_DAYS })
          : undefined
      }
      actionBar={
        <Button
          label={t('options.submit')}
          isDisabled={isTooLong || isRangeReversed(range)}
          onPress={() =>
            navigation.navigate('StateExportCheck', {
              fileFormat,
              startDate: range.from,
              endDate: range.to,
            })
          }
        />
      }
    >
      <FormSection title={t('options.format')}>
        {FILE_FORMATS.map(value => (
          <OptionRow
            key={value}
            label={t(`formats.${value}.label`)}
            detail={t(`formats.${value}.detail`)}
            isSelected={value === fileFormat}
            onPress={() => setFileFormat(value)}
          />
        ))}
        {fileFormat === 'sandata' && (
          <Typography variant="caption">{t('options.notCertified')}</Typography>
        )}
      </FormSection>
      <FormSection title={t('options.dates')}>
        <DateRangeFields presets={PRESETS} value={range} onChange={setRange} />
      </FormSection>
    </Screen>
  );
}
