import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../components/Notice';
import type { ChartPdfSummary } from '../../../../store/api/chartPdfApi';

export function isExportable({
  visitCount,
  maxVisitCount,
}: ChartPdfSummary): boolean {
  return visitCount > 0 && visitCount <= maxVisitCount;
}

export function RangeSummary({ summary }: { summary: ChartPdfSummary }) {
  const { t } = useTranslation('chartPdf');
  const { visitCount, chartCount, unapprovedChartCount, maxVisitCount } =
    summary;

  if (!isExportable(summary)) {
    const message =
      visitCount === 0
        ? t('errors.chart_pdf_empty')
        : t('errors.chart_pdf_visit_limit', { limit: maxVisitCount });
    return <Notice tone="warning" message={message} />;
  }
  const remarks = [
    unapprovedChartCount > 0 &&
      t('unapprovedCount', { count: unapprovedChartCount }),
    visitCount > chartCount &&
      t('unchartedCount', { count: visitCount - chartCount }),
  ].filter(Boolean);
  return (
    <Notice
      tone={remarks.length > 0 ? 'info' : 'success'}
      title={t('chartCount', { count: chartCount })}
      message={remarks.join(' ') || t('allApproved')}
    />
  );
}
