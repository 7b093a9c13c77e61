import { requireData, type TestAgency } from '../../dev/testing/TestAgency';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { startPastVisit } from '../support/reviewSetup';
import {
  confirmAllTravel,
  enterLastWeekVisits,
  exportPayroll,
  getTimesheetTotal,
  openPayrollExport,
  showPreviousWeek,
} from '../support/timesheetSteps';

const VISITS_WITH_TRAVEL = ['08:00-10:00', '10:30-12:00'];

async function openLastWeek(
  phone: Phone,
  agency: TestAgency,
  periods: string[],
) {
  await enterLastWeekVisits(agency, 1, periods);
  await phone.signIn(agency.manager, agency);
  await phone.openMenuEntry('TimesheetList');
  await showPreviousWeek(phone);
}

async function submitTravelMinutes(phone: Phone, minutes: string) {
  await phone.tapCard('Carla Jiménez');
  await phone.tapCard('Not confirmed yet');
  await phone.getField('Minutes to pay').fill(minutes);
  await phone.tapButton('Confirm');
}

test('pays the travel minutes that a manager enters', async ({
  agency,
  phone,
}) => {
  await openLastWeek(phone, agency, VISITS_WITH_TRAVEL);

  await submitTravelMinutes(phone, '20');

  await expect(getTimesheetTotal(phone, 'travelMinutes')).toHaveText('20 min');
  await expect(getTimesheetTotal(phone, 'regularMinutes')).toHaveText(
    '3 h 50 min',
  );
});

test('refuses more travel than the gap', async ({ agency, phone }) => {
  await openLastWeek(phone, agency, VISITS_WITH_TRAVEL);

  await submitTravelMinutes(phone, '45');

  await expect(
    phone.getText('Enter a whole number from 0 to 30.'),
  ).toBeVisible();
});

test('exports a CSV file after Confirm all', async ({ agency, phone }) => {
  await openLastWeek(phone, agency, VISITS_WITH_TRAVEL);
  await openPayrollExport(phone);
  await confirmAllTravel(phone);

  const file = await exportPayroll(phone);

  expect(file.content.toString()).toMatch(
    /Carla Jiménez,.*,4\.00,0\.00,4\.00,0\.50/,
  );
});

test('asks first about travel that arrived after the check was shown', async ({
  agency,
  phone,
}) => {
  await openLastWeek(phone, agency, ['08:00-10:00']);
  await openPayrollExport(phone);
  await expect(phone.getText(/^No open visits/)).toBeVisible();
  await enterLastWeekVisits(agency, 2, VISITS_WITH_TRAVEL);

  await phone.tapButton('Export');

  await expect(
    phone.getText('1 item could leave someone underpaid.'),
  ).toBeVisible();
  await expect(phone.getButton('Export')).toBeEnabled();
  expect(await phone.listSharedFiles()).toEqual([]);
});

test('links an open visit to its fix', async ({ agency, phone }) => {
  await startPastVisit(agency, 5);
  await phone.signIn(agency.manager, agency);
  await phone.openMenuEntry('TimesheetList');
  await openPayrollExport(phone);

  await phone.tapCard('No clock-out');

  await expect(
    phone.getText(phone.t('exceptions:actions.manual_clock_out')).first(),
  ).toBeVisible();
});

test('holds the ADP file back while an identifier is missing', async ({
  agency,
  phone,
}) => {
  await openLastWeek(phone, agency, ['08:00-10:00']);
  await openPayrollExport(phone);

  await phone.selectOption('ADP');

  await expect(phone.getText('Missing payroll numbers (1)')).toBeVisible();
  await expect(phone.getButton('Export')).toBeDisabled();
});

test("exports two weeks in ADP's layout", async ({ agency, phone }) => {
  const { api } = agency.admin;
  await requireData(
    api.PATCH('/export-settings', { body: { adpCompanyCode: 'XYZ' } }),
  );
  await requireData(
    api.PATCH('/worker-profiles/{uid}', {
      params: { path: { uid: agency.caregiver.uid } },
      body: { payrollNumber: '1042' },
    }),
  );
  await enterLastWeekVisits(agency, -6, ['08:00-09:15']);
  await openLastWeek(phone, agency, ['08:00-10:00']);
  await openPayrollExport(phone);
  await phone.selectOption('2 weeks');

  const file = await exportPayroll(phone, 'adp');

  expect(file.fileName).toBe('PRXYZEPI.csv');
  expect(file.content.toString()).toMatch(
    /\r\nXYZ,\d{8},1042,3\.25,0\.00\r\n$/,
  );
});

test('marks a week that changed after its export', async ({
  agency,
  phone,
}) => {
  await openLastWeek(phone, agency, ['08:00-10:00']);
  await openPayrollExport(phone);
  await exportPayroll(phone);
  await phone.goBack();

  await enterLastWeekVisits(agency, 2, ['08:00-08:45']);

  await expect(phone.getText('Regular +45 min')).toBeVisible();
  await expect(phone.getText(/1 timesheet has changed since\.$/)).toBeVisible();
});
