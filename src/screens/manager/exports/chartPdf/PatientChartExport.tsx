import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../../components/Card';
import { DateRangeFields } from '../../../../components/form/DateRangeFields';
import { FormSection } from '../../../../components/form/FormSection';
import { PersonRow } from '../../../../components/PersonRow';
import {
  type DateRange,
  getPresetRange,
  isRangeReversed,
} from '../../../../domain/dateRange';
import { useCurrentDate } from '../../../../hooks/useCurrentDate';
import { useFileExport } from '../../../../hooks/useFileExport';
import { useGetChartPdfSummaryQuery } from '../../../../store/api/chartPdfApi';
import { useGetPatientQuery } from '../../../../store/api/patientsApi';
import { ChartExportForm } from './ChartExportForm';
import { isExportable, RangeSummary } from './RangeSummary';

export function PatientChartExport({ patientId }: { patientId: string }) {
  const { t } = useTranslation('chartPdf');
  const today = useCurrentDate();
  const [range, setRange] = useState(() => getPresetRange('last30Days', today));
  const isReversed = isRangeReversed(range);
  const patientQuery = useGetPatientQuery(patientId);
  // The export makes the same checks, so the form works without a summary.
  const { currentData: summary } = useGetChartPdfSummaryQuery(
    { patientId, range },
    { skip: isReversed },
  );
  const fileExport = useFileExport();

  function changeRange(newRange: DateRange): void {
    setRange(newRange);
    fileExport.clearError();
  }

  function exportCharts(includesPhotos: boolean): Promise<void> {
    return fileExport.exportFile(client =>
      client.GET('/patients/{patient_id}/chart-pdf', {
        params: {
          path: { patient_id: patientId },
          query: { ...range, includesPhotos },
        },
      }),
    );
  }

  return (
    <ChartExportForm
      query={patientQuery}
      fileExport={fileExport}
      isDisabled={isReversed || (summary && !isExportable(summary))}
      onExport={exportCharts}
    >
      {patient => (
        <>
          <Card>
            <PersonRow name={patient.name} />
          </Card>
          <FormSection title={t('period')}>
            <DateRangeFields
              presets={['last30Days', 'lastMonth']}
              value={range}
              onChange={changeRange}
            />
            {summary && <RangeSummary summary={summary} />}
          </FormSection>
        </>
      )}
    </ChartExportForm>
  );
}
