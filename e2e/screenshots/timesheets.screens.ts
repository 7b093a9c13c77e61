import type { TestAgency } from '../../dev/testing/TestAgency';
import {
  captureLoadFailures,
  captureScreen,
  captureSection,
  LONG_PATIENT_NAME,
  LONG_STAFF_NAME,
} from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { startPastVisit } from '../support/reviewSetup';
import {
  confirmAllTravel,
  enterLastWeekVisits,
  exportPayroll,
  fillTimeReport,
  openPayrollExport,
  showPreviousWeek,
} from '../support/timesheetSteps';

async function enterFullWeek(agency: TestAgency) {
  await enterLastWeekVisits(agency, 1, [
    '08:00-12:00',
    '12:25-16:00',
    '18:00-20:10',
  ]);
  await enterLastWeekVisits(agency, 2, ['07:00-19:00'], {
    patientFields: LONG_PATIENT_NAME,
  });
  await enterLastWeekVisits(agency, 3, ['08:00-12:00', '11:00-14:30']);
  await enterLastWeekVisits(agency, 5, ['07:00-13:00', '13:40-20:15']);
}

test('hours', async ({ agency, phone }) => {
  await enterFullWeek(agency);
  await phone.signIn(agency.caregiver, agency);
  await phone.openTab('Hours');
  await captureScreen(phone, 'hours-empty');
  await showPreviousWeek(phone);
  await captureScreen(phone, 'hours');
  await captureSection(phone, 'timesheets:sections.days', 'hours-days');
  await captureSection(
    phone,
    'timesheets:sections.adjustments',
    'hours-adjustments',
  );

  await phone.updateDevice({ isAirplaneMode: true });
  await fillTimeReport(phone, 'I stayed until 12:15 to wait for her daughter.');
  await captureScreen(phone, 'hours-report');
  await phone.tapButton(phone.t('timesheets:report.submit'));
  await captureSection(
    phone,
    'timesheets:sections.reports',
    'hours-report-queued',
  );
  await showPreviousWeek(phone);
  await captureScreen(phone, 'hours-offline');
});

test('timesheets', async ({ agency, phone }) => {
  await enterFullWeek(agency);
  const caregiver = await agency.addMember('caregiver', LONG_STAFF_NAME);
  await enterLastWeekVisits(agency, 2, ['08:00-15:45'], { caregiver });
  await phone.signIn(agency.manager, agency);
  await captureLoadFailures(phone, 'timesheets', () =>
    phone.openMenuEntry('TimesheetList'),
  );
  await captureScreen(phone, 'timesheets-empty');
  await showPreviousWeek(phone);
  await captureScreen(phone, 'timesheets');

  await captureLoadFailures(phone, 'timesheet-detail', () =>
    phone.tapCard(agency.caregiver.displayName),
  );
  await captureScreen(phone, 'timesheet-detail');
  await captureSection(phone, 'timesheets:sections.days', 'timesheet-days');
  await phone.tapCard(phone.t('timesheets:travel.status.proposed'));
  await captureScreen(phone, 'timesheet-travel');
});

test('payroll export', async ({ agency, phone }) => {
  await enterFullWeek(agency);
  await startPastVisit(agency, 5, LONG_PATIENT_NAME);
  await phone.signIn(agency.admin, agency);
  await phone.openMenuEntry('TimesheetList');
  await captureLoadFailures(phone, 'payroll-check', () =>
    phone.tapButton(phone.t('timesheets:payroll.title')),
  );
  await phone.selectOption(phone.t('timesheets:payroll.weeks', { count: 2 }));
  await captureScreen(phone, 'payroll');
  await captureSection(
    phone,
    'timesheets:issues.travelExplanation',
    'payroll-issues',
  );
  await phone.selectOption('ADP');
  await captureScreen(phone, 'payroll-adp');

  phone.acceptNextDialog();
  await exportPayroll(phone);
  await confirmAllTravel(phone);
  await captureSection(
    phone,
    'timesheets:totals.regularMinutes',
    'payroll-changed',
  );
  await phone.goBack();
  await showPreviousWeek(phone);
  await expect(
    phone.getButton(phone.t('timesheets:list.reviewChanges')),
  ).toBeVisible();
  await captureScreen(phone, 'timesheets-changed');

  await phone.updateDevice({ isAirplaneMode: true });
  await openPayrollExport(phone);
  await captureScreen(phone, 'payroll-offline');
});
