/** Whether a change covers one visit, or also the later visits of its series. */
export type SeriesScope = 'single' | 'following';

export type SchedulePerson =
  { caregiverUid: string; name: string } | { patientId: string; name: string };

export type NewVisitParams = {
  patientId?: string;
  caregiver?: { uid: string; displayName: string };
  date?: string;
};

export type ScheduleRouteParams = {
  VisitOverview: { visitId: string };
  VisitForm:
    NewVisitParams | { visitId: string; scope?: SeriesScope } | undefined;
  ReassignVisit: { visitId: string };
  BulkVisitChange: SchedulePerson & { date?: string; isOpenEnded?: boolean };
};
