export type ExportRouteParams = {
  ChartExport: { visitId: string } | { patientId: string };
  StateExport: undefined;
  ExportSettings: undefined;
};
