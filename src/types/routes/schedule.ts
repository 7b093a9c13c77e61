export type ScheduleRouteParams = {
  VisitOverview: { visitId: string };
  VisitForm: { patientId?: string; date?: string } | undefined;
  ReassignVisit: { visitId: string };
  BulkVisitChange:
    | { caregiverUid: string; name: string }
    | { patientId: string; name: string };
};
