import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { useTimesheetFormat } from '../../../components/timesheets/useTimesheetFormat';
import type { PayrollCheck } from '../../../domain/timesheets';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useAppSelector } from '../../../store/hooks';
import { selectRole } from '../../../store/session/sessionSlice';
import type { Schemas } from '../../../types/api';
import { ConfirmAllTravelButton } from './ConfirmAllTravelButton';
import {
  type PayrollIssueRow,
  PayrollIssueSection,
} from './PayrollIssueSection';

/** The identifiers without which ADP cannot import the file. Only an admin can enter them. */
export function AdpIssues({ check }: { check: PayrollCheck }) {
  const { t } = useTranslation('timesheets');
  const navigation = useNavigation();
  const isAdmin = useAppSelector(selectRole) === 'admin';
  const adminHint = isAdmin ? '' : ` ${t('adp.askAdmin')}`;
  return (
    <>
      {check.isCompanyCodeMissing && (
        <Notice
          tone="error"
          message={t('errors.company_code_missing') + adminHint}
          action={
            isAdmin
              ? {
                  label: t('adp.addCompanyCode'),
                  onPress: () => navigation.navigate('AgencyIdentifiers'),
                }
              : undefined
          }
        />
      )}
      <PayrollIssueSection
        title={t('adp.missingNumbers')}
        explanation={t('errors.payroll_number_missing') + adminHint}
        issues={check.missingPayrollNumbers}
        describeIssue={({ caregiverUid: uid, caregiverName }) => ({
          key: uid,
          title: caregiverName,
          detail: t('adp.missingNumber'),
          onPress: isAdmin
            ? () => navigation.navigate('WorkerProfile', { uid })
            : undefined,
        })}
      />
    </>
  );
}

/** What changed since the last export, and what could underpay somebody. Each row opens its fix. */
export function PayrollIssues({
  check,
  weekCount,
}: {
  check: PayrollCheck;
  weekCount: number;
}) {
  const { t } = useTranslation('timesheets');
  const navigation = useNavigation();
  const { formatDateTime, formatDuration } = useDateFormat();
  const { formatDifference, formatWeeks } = useTimesheetFormat();

  function describeVisitIssue(
    issue: Schemas['PayrollVisitIssue'],
  ): PayrollIssueRow {
    return {
      key: `${issue.visitId}/${issue.caregiverUid}`,
      title: issue.caregiverName,
      detail: `${t(`issues.codes.${issue.code}`)} · ${issue.patientName}\n${formatDateTime(issue.start)}`,
      onPress: () =>
        navigation.navigate('VisitVerification', { visitId: issue.visitId }),
    };
  }

  function describeTimesheet(
    {
      caregiverUid: uid,
      caregiverName,
      weekStartDate: date,
    }: Schemas['PayrollChange' | 'UnconfirmedTravel'],
    detail: string,
  ): PayrollIssueRow {
    return {
      key: `${uid}/${date}`,
      title: caregiverName,
      detail: weekCount > 1 ? `${detail}\n${formatWeeks(date)}` : detail,
      onPress: () => navigation.navigate('TimesheetDetail', { uid, date }),
    };
  }

  return (
    <>
      <PayrollIssueSection
        title={t('change.title')}
        explanation={t('issues.changesExplanation')}
        issues={check.changesSinceExport}
        describeIssue={change =>
          describeTimesheet(change, formatDifference(change.difference))
        }
      />
      <PayrollIssueSection
        title={t('issues.openVisits')}
        explanation={t('issues.openVisitsExplanation')}
        issues={check.openVisits}
        describeIssue={describeVisitIssue}
      />
      <PayrollIssueSection
        title={t('issues.conflicts')}
        explanation={t('issues.conflictsExplanation')}
        issues={check.conflicts}
        describeIssue={describeVisitIssue}
      />
      <PayrollIssueSection
        title={t('sections.reports')}
        explanation={t('issues.reportsExplanation')}
        issues={check.openTimeReports}
        describeIssue={report => ({
          key: report.id,
          title: report.caregiverName,
          detail: report.text,
          onPress: () =>
            navigation.navigate('TaskDetail', { taskId: report.id }),
        })}
      />
      <PayrollIssueSection
        title={t('issues.travel')}
        explanation={t('issues.travelExplanation')}
        issues={check.unconfirmedTravel}
        describeIssue={travel =>
          describeTimesheet(
            travel,
            `${t('travel.unconfirmed', { count: travel.gapCount })} · ${formatDuration(travel.minutes)}`,
          )
        }
      >
        <ConfirmAllTravelButton
          variant="secondary"
          scope={{ date: check.firstDate, weekCount }}
          proposals={check.unconfirmedTravel}
        />
      </PayrollIssueSection>
    </>
  );
}
