export type ExportRouteParams = {
  ChartExport: { visitId: string } | { patientId: string };
  StateExport: undefined;
  ExportSettings: undefined;
  AgencyIdentifiers: undefined;
  WorkerProfileList: undefined;
  WorkerProfile: { uid: string };
  PatientCoverageList: undefined;
  PatientCoverage: { patientId: string };
  TaskStateCodes: undefined;
  ReasonCodeList: undefined;
};
