import { requireData, type TestAgency } from '../../dev/testing/TestAgency';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { submitPastVisit } from '../support/reviewSetup';
import {
  enterLastWeekVisits,
  getTimesheetTotal,
  reportWrongTime,
  showPreviousWeek,
} from '../support/timesheetSteps';

async function openHoursAfterVisit(phone: Phone, agency: TestAgency) {
  await submitPastVisit(agency, 3);
  await phone.signIn(agency.caregiver, agency);
  await phone.openTab('Hours');
  await expect(getTimesheetTotal(phone, 'regularMinutes')).toHaveText('1 h');
}

async function listTaskTitles(agency: TestAgency) {
  const { items } = await requireData(agency.manager.api.GET('/tasks'));
  return items.map(task => task.title);
}

test("shows last week's overtime and a bar per day", async ({
  agency,
  phone,
}) => {
  for (const dayIndex of [1, 2, 3]) {
    await enterLastWeekVisits(agency, dayIndex, ['06:00-20:00']);
  }
  await phone.signIn(agency.caregiver, agency);

  await phone.openTab('Hours');
  await showPreviousWeek(phone);

  await expect(getTimesheetTotal(phone, 'regularMinutes')).toHaveText('40 h');
  await expect(getTimesheetTotal(phone, 'overtimeMinutes')).toHaveText('2 h');
  await expect(phone.getByRole('img', /^Monday, .*: 14 h$/)).toBeVisible();
});

test('shows who entered a time, and why', async ({ agency, phone }) => {
  await enterLastWeekVisits(agency, 1, ['08:00-10:00']);
  await phone.signIn(agency.caregiver, agency);

  await phone.openTab('Hours');
  await showPreviousWeek(phone);

  await expect(phone.getText(/Marcus Bell/)).toBeVisible();
  await expect(
    phone.getText('Taken from the signed paper sheet.'),
  ).toBeVisible();
});

test('keeps the loaded hours without a connection', async ({
  agency,
  phone,
}) => {
  await openHoursAfterVisit(phone, agency);
  await phone.openTab('Today');

  await phone.updateDevice({ isAirplaneMode: true });
  await phone.openTab('Hours');

  await expect(phone.getText(/^Couldn't update/)).toBeVisible();
  await expect(getTimesheetTotal(phone, 'regularMinutes')).toHaveText('1 h');
});

test("turns a wrong time into a manager's task", async ({
  agency,
  phone,
  openPhone,
}) => {
  await openHoursAfterVisit(phone, agency);

  await reportWrongTime(phone, 'I left at 11:30.');

  await expect(phone.getText('With the office')).toBeVisible();
  const managerPhone = await openPhone();
  await managerPhone.signIn(agency.manager, agency);
  await managerPhone.openMenuEntry('TaskList');
  await managerPhone.tapCard(
    /Carla Jiménez reports a wrong time on .*: I left at 11:30\./,
  );
  await expect(managerPhone.getText('Eleanor Whitfield')).toBeVisible();
});

test('sends an offline report after a restart', async ({ agency, phone }) => {
  await openHoursAfterVisit(phone, agency);
  await phone.updateDevice({ isAirplaneMode: true });
  await reportWrongTime(phone, 'I left at 11:30.');
  await expect(phone.getText('Waiting to send')).toBeVisible();

  await phone.restartApp();
  await phone.unlockApp();
  await phone.updateDevice({ isAirplaneMode: false });

  await expect
    .poll(() => listTaskTitles(agency))
    .toEqual([expect.stringContaining('I left at 11:30.')]);
});

test('reports a visit that is not listed', async ({ agency, phone }) => {
  await phone.signIn(agency.caregiver, agency);
  await phone.openTab('Hours');

  await phone.tapButton('Report a wrong time');
  await phone.tapButton(/^Which day\?/);
  await phone.getByRole('radio', /^Sunday/).click();
  await phone.getField('What should it be?').fill('I worked from 8 to 10.');
  await phone.tapButton('Send to the office');

  await expect
    .poll(() => listTaskTitles(agency))
    .toEqual([expect.stringContaining('I worked from 8 to 10.')]);
});
