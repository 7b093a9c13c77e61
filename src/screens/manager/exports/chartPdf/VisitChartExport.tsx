import Calendar from 'lucide-react-native/icons/calendar';
import { useTranslation } from 'react-i18next';
import { VisitIdentityCard } from '../../../../components/evv/VisitIdentityCard';
import { InfoRow } from '../../../../components/InfoRow';
import { Notice } from '../../../../components/Notice';
import { useDateFormat } from '../../../../hooks/useDateFormat';
import { useFileExport } from '../../../../hooks/useFileExport';
import { useGetVisitQuery } from '../../../../store/api/visitsApi';
import { ChartExportForm } from './ChartExportForm';

export function VisitChartExport({ visitId }: { visitId: string }) {
  const { t } = useTranslation(['chartPdf', 'exceptions']);
  const { formatDateTime } = useDateFormat();
  const query = useGetVisitQuery(visitId);
  const fileExport = useFileExport();

  function exportChart(includesPhotos: boolean): Promise<void> {
    return fileExport.exportFile(client =>
      client.GET('/visits/{visit_id}/chart-pdf', {
        params: { path: { visit_id: visitId }, query: { includesPhotos } },
      }),
    );
  }

  return (
    <ChartExportForm
      query={query}
      fileExport={fileExport}
      onExport={exportChart}
    >
      {visit => (
        <>
          <VisitIdentityCard visit={visit} showsExceptions>
            <InfoRow
              icon={Calendar}
              label={t('exceptions:times.start')}
              value={formatDateTime(visit.actualStart ?? visit.scheduledStart)}
            />
          </VisitIdentityCard>
          {visit.status !== 'approved' && (
            <Notice tone="warning" message={t('unapprovedChart')} />
          )}
        </>
      )}
    </ChartExportForm>
  );
}
