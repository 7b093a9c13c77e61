import { requireData, type TestAgency } from '../../dev/testing/TestAgency';
import { getWeekStartDate } from '../../src/domain/schedule';
import {
  addDays,
  combineDateAndTime,
  getLocalDate,
} from '../../src/domain/time';
import { captureSharedFile } from './exportSteps';
import { expect } from './fixtures';
import type { Phone } from './Phone';

const PATIENTS = [
  {
    firstName: 'Eleanor',
    lastName: 'Whitfield',
    addressLine1: '12 Maple Street',
  },
  { firstName: 'Walter', lastName: 'Okafor', addressLine1: '48 Birch Lane' },
];

/**
 * Enters paper visits on a day of last week (Sunday is 0), alternating between two addresses.
 * Each period is a local `HH:mm-HH:mm`.
 */
export async function enterLastWeekVisits(
  agency: TestAgency,
  dayIndex: number,
  periods: string[],
  { caregiver = agency.caregiver, patientFields = {} } = {},
) {
  const { api } = agency.manager;
  const { timeZone, workweekStartWeekday } = (
    await requireData(api.GET('/visits/agenda'))
  ).organisation;
  const { items: reasonCodes } = await requireData(api.GET('/reason-codes'));
  const date = addDays(
    getWeekStartDate(getLocalDate(Date.now(), timeZone), workweekStartWeekday),
    dayIndex - 7,
  );
  for (const [index, period] of periods.entries()) {
    const [actualStart, actualEnd] = period
      .split('-')
      .map(time => combineDateAndTime(date, time, timeZone));
    const patient = await agency.createPatient({
      ...PATIENTS[index % PATIENTS.length],
      ...patientFields,
    });
    await requireData(
      api.POST('/paper-visits', {
        body: {
          patientId: patient.id,
          caregiverUid: caregiver.uid,
          serviceTypeId: agency.serviceTypeId,
          actualStart: actualStart!,
          actualEnd: actualEnd!,
          doneTaskCodes: ['bathing'],
          reasonCodeId: reasonCodes.find(
            ({ defaultKey }) => defaultKey === 'phone_unusable',
          )!.id,
          memo: 'Taken from the signed paper sheet.',
          isAttested: true,
        },
      }),
    );
  }
}

export async function showPreviousWeek(phone: Phone) {
  await phone.tapButton(phone.t('schedule:week.previous'));
}

/** Opens a caregiver's timesheet for the current week, as a manager. */
export async function openTimesheet(phone: Phone, caregiverName: string) {
  await phone.openMenuEntry('TimesheetList');
  await phone.tapCard(caregiverName);
}

/** Locates a figure with its label. It is unique on a timesheet and on the payroll export. */
export function getTimesheetTotal(
  phone: Phone,
  name: 'regularMinutes' | 'overtimeMinutes' | 'travelMinutes',
) {
  return phone
    .getText(phone.t(`timesheets:totals.${name}`))
    .locator('xpath=following-sibling::*');
}

/** Starts on the list of timesheets. */
export async function openPayrollExport(phone: Phone) {
  await phone.tapButton(phone.t('timesheets:payroll.title'));
}

/** Starts on the payroll export. If it shows a warning, call `phone.acceptNextDialog()` first. */
export async function exportPayroll(
  phone: Phone,
  format: 'csv' | 'adp' = 'csv',
) {
  await phone.selectOption(phone.t(`timesheets:payroll.formats.${format}`));
  return captureSharedFile(phone, () =>
    phone.tapButton(phone.t('timesheets:payroll.submit')),
  );
}

export async function confirmAllTravel(phone: Phone) {
  phone.acceptNextDialog();
  await phone.tapButton(phone.t('timesheets:travel.confirmAll'));
  await expect(
    phone.getButton(phone.t('timesheets:travel.confirmAll')),
  ).toBeHidden();
}

/** Starts on Hours, and fills in a report about the week's first visit. */
export async function fillTimeReport(phone: Phone, text: string) {
  await phone.tapButton(phone.t('timesheets:report.title'));
  await phone.page
    .getByRole('button', { name: phone.t('timesheets:report.visit') })
    .click();
  await phone.page.getByRole('radio').first().click();
  await phone.getField(phone.t('timesheets:report.text')).fill(text);
}

export async function reportWrongTime(phone: Phone, text: string) {
  await fillTimeReport(phone, text);
  await phone.tapButton(phone.t('timesheets:report.submit'));
  await expect(
    phone.getText(phone.t('timesheets:report.result')),
  ).toBeVisible();
}
