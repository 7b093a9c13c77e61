import type { Schemas } from '../api';

export type ExportRouteParams = {
  ChartExport: { visitId: string } | { patientId: string };
  StateExport: undefined;
  StateExportCheck: {
    fileFormat: Schemas['StateExportFormat'];
    startDate: string;
    endDate: string;
  };
  ExportSettings: undefined;
  AgencyIdentifiers: undefined;
  WorkerProfileList: undefined;
  WorkerProfile: { uid: string };
  PatientCoverageList: undefined;
  PatientCoverage: { patientId: string };
  TaskStateCodes: undefined;
  ReasonCodeList: undefined;
  ReasonCodeForm:
    { reasonCodeId: string } | { category: Schemas['ReasonCategory'] };
};
