import { listReceivedMail } from '../../dev/stack/testServer';
import { requireData } from '../../dev/testing/TestAgency';
import { createUniqueEmail, registerAccount } from '../support/accountSteps';
import { expect, test } from '../support/fixtures';
import { submitInvitation } from '../support/organisationSteps';
import {
  createDailySeries,
  formatDateFromNow,
  openPicker,
} from '../support/scheduleSteps';

test('acceptance check 10: audit log records actions', async ({
  phone,
  agency,
}) => {
  const visit = await agency.createVisit();
  await agency.sendClockEvent(visit, 'clock_in');
  await agency.submitVisit(visit);
  await phone.signIn(agency.admin, agency);
  await phone.openMenuEntry('AuditLog');

  await phone.tapButton('Person');
  await phone.selectOption('Carla Jiménez');

  for (const sentence of [
    'Carla Jiménez submitted a chart for Eleanor Whitfield',
    'Carla Jiménez clocked out for Eleanor Whitfield',
    'Carla Jiménez clocked in for Eleanor Whitfield',
    'Carla Jiménez signed in',
  ]) {
    await expect(phone.getText(sentence)).toBeVisible();
  }
  await expect(phone.getText(/^(Marcus Bell|Alice Moreau) /)).toHaveCount(0);
  await expect(
    phone.getButton(
      /^(?!Back|Person|Action|Date|Patient|Remove filter|Export)/,
    ),
  ).toHaveCount(0);
});

test('an invited caregiver registers and joins the agency', async ({
  phone,
  openPhone,
  server,
  agency,
}) => {
  const email = createUniqueEmail();
  await phone.signIn(agency.admin, agency);
  await phone.openMenuEntry('StaffList');
  await submitInvitation(phone, email.toUpperCase());
  await expect.poll(() => listReceivedMail(server, email)).toHaveLength(1);
  const caregiverPhone = await openPhone();
  await registerAccount(caregiverPhone, server, {
    email,
    displayName: 'Nia Okafor',
  });

  await caregiverPhone.tapButton('Accept invitation: Maple Home Care');

  await expect(caregiverPhone.getByRole('tab', 'Today')).toBeVisible();
  await expect(phone.getButton(/^Nia Okafor.*Active/)).toBeVisible();
});

test('a deactivation first shows the unfinished work', async ({
  phone,
  agency,
}) => {
  await agency.sendClockEvent(await agency.createVisit(), 'clock_in');
  await agency.createVisit();
  await phone.signIn(agency.admin, agency);
  await phone.openMenuEntry('StaffList');
  await phone.tapCard('Carla Jiménez');

  await phone.tapButton('Deactivate');
  await expect(phone.getButton('Reassign 1 visit')).toBeVisible();
  await expect(
    phone.getButton(/^Eleanor Whitfield.*In progress/),
  ).toBeVisible();
  phone.acceptNextDialog();
  await phone.tapButton('Deactivate now');

  await expect(phone.getButton('Reactivate')).toBeVisible();
  const { response } = await agency.caregiver.api.GET('/visits/agenda');
  expect(response.status).toBe(403);
});

test('Reassign before a deactivation moves every upcoming visit', async ({
  phone,
  agency,
}) => {
  await createDailySeries(agency, { endDate: formatDateFromNow(2) });
  await phone.signIn(agency.admin, agency);
  await phone.openMenuEntry('StaffList');
  await phone.tapCard('Carla Jiménez');
  await phone.tapButton('Deactivate');
  await phone.tapButton('Reassign 3 visits');
  await openPicker(phone, 'schedule:bulk.newCaregiver');
  await phone.selectOption('Marcus Bell');

  phone.acceptNextDialog();
  await phone.tapButton('Reassign 3 visits');

  await expect(phone.getText('Visits reassigned')).toBeVisible();
  const { items } = await requireData(agency.manager.api.GET('/visits'));
  expect(items.map(visit => visit.caregiverName)).toEqual(
    Array(3).fill('Marcus Bell'),
  );
});

test("a deactivated member's open chart leads to its adjustment", async ({
  phone,
  agency,
}) => {
  const visit = await agency.createVisit();
  await agency.sendClockEvent(visit, 'clock_in');
  await phone.signIn(agency.admin, agency);
  await phone.openMenuEntry('StaffList');
  await phone.tapCard('Carla Jiménez');
  await phone.tapButton('Deactivate');
  phone.acceptNextDialog();
  await phone.tapButton('Deactivate now');
  await expect(phone.getButton('Reactivate')).toBeVisible();

  await phone.tapCard(visit.patientName);

  await expect(phone.getButton('Enter the clock-out')).toBeVisible();
});

test('an admin who gives up the role continues as a manager', async ({
  phone,
  agency,
}) => {
  await agency.addMember('admin', 'Dana Reyes');
  await phone.signIn(agency.admin, agency);
  await phone.openMenuEntry('StaffList');
  await phone.tapCard('Alice Moreau');

  phone.acceptNextDialog();
  await phone.selectOption('Manager');

  await phone.openTab('More');
  await expect(phone.getButton('QA queue')).toBeVisible();
  await expect(phone.getButton('Staff')).toHaveCount(0);
});

test('saved settings replace those of the session', async ({
  phone,
  agency,
}) => {
  await phone.signIn(agency.admin, agency);
  await phone.openMenuEntry('OrganisationSettings');

  await phone.getField('Organisation name').fill('Maple Family Care');
  await phone.tapButton('Save');

  await phone.openTab('Dashboard');
  await expect(
    phone.getButton('Maple Family Care, switch organisation'),
  ).toBeVisible();
});
