import { Hono } from 'hono';
import { getDisplayStatus } from '../../../src/domain/clockRules';
import type { Schemas, Visit } from '../../../src/types/api';
import type { ApiEnvironment } from '../context';
import { isTaskOverdue } from './agencyTasks';

function buildDashboardVisit(visit: Visit): Schemas['DashboardVisitResponse'] {
  return {
    ...visit,
    caregiverPhone: null,
    clockInDistanceM: visit.evvEvents[0]?.distanceM ?? null,
  };
}

function listIncidents({
  notes,
  patientName,
}: Visit): Schemas['IncidentResponse'][] {
  return notes
    .filter(
      note =>
        ['fall', 'incident'].includes(note.type) && !note.isEnteredInError,
    )
    .map(note => ({ ...note, patientName, authorPhone: null }));
}

export const dashboardRoutes = new Hono<ApiEnvironment>();

dashboardRoutes.get('/dashboard', context => {
  const { visits, referrals, tasks, memberships, patients } =
    context.var.tenant;
  const lateVisits = visits.filter(
    visit => getDisplayStatus(visit, Date.now()) === 'late',
  );
  const inProgressVisits = visits.filter(
    visit => visit.status === 'in_progress',
  );
  const incidents = visits.flatMap(listIncidents);
  const dashboard: Schemas['DashboardResponse'] = {
    newReferralCount: referrals.filter(({ status }) => status === 'new').length,
    qaQueueCount: visits.filter(({ status }) => status === 'submitted').length,
    overdueTaskCount: tasks.filter(isTaskOverdue).length,
    openExceptionCount: visits.filter(visit => visit.evvExceptions.length > 0)
      .length,
    lateVisitCount: lateVisits.length,
    lateVisits: lateVisits.map(buildDashboardVisit),
    inProgressVisitCount: inProgressVisits.length,
    inProgressVisits: inProgressVisits.map(buildDashboardVisit),
    incidentCount: incidents.length,
    incidents,
    hasStaff: memberships.length > 1,
    hasPatients: patients.length > 0,
    hasVisits: visits.length > 0,
  };
  return context.json(dashboard);
});

dashboardRoutes.get('/dashboard/verification-rate', context => {
  const finishedVisits = context.var.tenant.visits.filter(
    visit => visit.actualEnd,
  );
  const rate: Schemas['VerificationRateResponse'] = {
    dayCount: 30,
    finishedCount: finishedVisits.length,
    verifiedCount: finishedVisits.filter(
      visit => visit.evvExceptions.length === 0,
    ).length,
  };
  return context.json(rate);
});
