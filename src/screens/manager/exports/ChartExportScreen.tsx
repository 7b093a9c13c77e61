import type { ScreenProps } from '../../../types/routes';
import { PatientChartExport } from './chartPdf/PatientChartExport';
import { VisitChartExport } from './chartPdf/VisitChartExport';

export function ChartExportScreen({
  route: { params },
}: ScreenProps<'ChartExport'>) {
  return 'visitId' in params ? (
    <VisitChartExport visitId={params.visitId} />
  ) : (
    <PatientChartExport patientId={params.patientId} />
  );
}
