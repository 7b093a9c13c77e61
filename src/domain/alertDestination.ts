import type { PushNotification } from '../services/push';
import type { RouteDestination, TabRouteParams } from '../types/routes';

interface Recipient {
  isManager: boolean;
  /** The subject is a visit that is still assigned to the recipient. */
  isOwnVisit: boolean;
}

function buildTabDestination(screen: keyof TabRouteParams): RouteDestination {
  return { name: 'Tabs', params: { screen } };
}

/** Returns the screen that an alert opens, or null if its visit is no longer the caregiver's to read. */
export function getAlertDestination(
  { type, subjectId }: Omit<PushNotification, 'id'>,
  { isManager, isOwnVisit }: Recipient,
): RouteDestination | null {
  const params = { visitId: subjectId };
  switch (type) {
    case 'visit_assigned':
    case 'visit_changed':
    case 'visit_unassigned':
    case 'visit_cancelled':
    case 'chart_returned':
      if (isOwnVisit) {
        return { name: 'VisitDetail', params };
      }
      return isManager ? { name: 'VisitOverview', params } : null;
    case 'schedule_changed':
      return buildTabDestination(isManager ? 'Schedule' : 'MySchedule');
    case 'time_adjusted':
      return isManager
        ? { name: 'MyHours', params: undefined }
        : buildTabDestination('Hours');
    case 'task_assigned':
      return isManager
        ? { name: 'TaskDetail', params: { taskId: subjectId } }
        : buildTabDestination('MyTasks');
    case 'referral_received':
      return { name: 'ReferralDetail', params: { referralId: subjectId } };
    case 'visit_late':
    case 'event_reported':
      return { name: 'VisitOverview', params };
    case 'sync_conflict':
      return { name: 'VisitVerification', params };
  }
}
