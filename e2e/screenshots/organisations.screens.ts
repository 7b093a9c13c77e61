import { createTestUser, TestAgency } from '../../dev/testing/TestAgency';
import {
  captureLoadFailures,
  captureScreen,
  captureWithText,
  LONG_PATIENT_NAME,
  LONG_STAFF_NAME,
} from '../support/captureScreen';
import { test } from '../support/fixtures';
import { addPhoneNumber } from '../support/liveSteps';
import {
  inviteManager,
  openOrganisationPicker,
  submitInvitation,
} from '../support/organisationSteps';

const LONG_EMAIL =
  'guadalupe.featherstonehaugh1987@connecticutmail.example.com';

test('organisation picker', async ({ phone, server, agency }) => {
  const user = await createTestUser(server, LONG_STAFF_NAME);
  await phone.submitCredentials(user.email);
  await captureWithText(
    phone,
    'organisation:picker.emptyTitle',
    'organisations-empty',
  );

  const otherAgency = await TestAgency.create(
    server,
    'Greater Hartford Visiting Companions and Homemakers',
  );
  await inviteManager(otherAgency, user.email);
  await agency.addMember('caregiver', user);
  await phone.tapButton(phone.t('organisation:picker.create'));
  await captureScreen(phone, 'organisations-create');
  await phone.tapButton(new RegExp(phone.t('organisation:fields.timeZone')));
  await captureScreen(phone, 'organisations-time-zones');
  await phone.tapButton(phone.t('actions.close'));
  await phone.goBack();

  await phone.tapCard(agency.name);
  await openOrganisationPicker(phone, agency);
  await captureWithText(
    phone,
    'organisation:picker.current',
    'organisations-list',
  );
  await phone.updateDevice({ isAirplaneMode: true });
  await phone.tapCard(phone.t('organisation:picker.accept'));
  await captureWithText(
    phone,
    'organisation:picker.offline',
    'organisations-offline',
  );
});

test('staff', async ({ phone, agency }) => {
  const member = await agency.addMember('caregiver', LONG_STAFF_NAME);
  await addPhoneNumber(agency, member);
  const patient = await agency.createPatient(LONG_PATIENT_NAME);
  const visitFields = { caregiverUid: member.uid, patientId: patient.id };
  await agency.sendClockEvent(
    await agency.createVisit(visitFields),
    'clock_in',
    {},
    member,
  );
  await agency.createVisit(visitFields);
  await inviteManager(agency, LONG_EMAIL);
  await phone.signIn(agency.admin, agency);
  await captureLoadFailures(phone, 'staff-list', () =>
    phone.openMenuEntry('StaffList'),
  );
  await captureScreen(phone, 'staff-list');

  await phone.tapCard(LONG_EMAIL);
  await captureScreen(phone, 'staff-invitation');
  await phone.goBack();
  await submitInvitation(phone, LONG_EMAIL);
  await captureWithText(
    phone,
    'organisation:errors.staff_already_invited',
    'staff-invite',
  );
  phone.acceptNextDialog();
  await phone.goBack();

  await phone.getField(phone.t('organisation:staff.search')).fill('Zebulon');
  await captureWithText(
    phone,
    'organisation:staff.noMatchTitle',
    'staff-empty',
  );
  await phone.tapButton(phone.t('actions.clearSearch'));

  await captureLoadFailures(phone, 'staff-member', () =>
    phone.tapCard(LONG_STAFF_NAME),
  );
  await captureScreen(phone, 'staff-member');
  await phone.tapButton(phone.t('organisation:member.deactivate'));
  await captureScreen(phone, 'staff-deactivate');
  phone.acceptNextDialog();
  await phone.tapButton(phone.t('organisation:deactivation.submit'));
  await captureWithText(
    phone,
    'organisation:deactivation.uncoveredVisits',
    'staff-deactivated',
  );
});

test('organisation settings', async ({ phone, agency }) => {
  await phone.signIn(agency.admin, agency);
  await phone.openMenuEntry('OrganisationSettings');
  await captureScreen(phone, 'settings');
  await phone
    .getField(phone.t('organisation:fields.overtimeThresholdHours'))
    .fill('37.5');
  await phone.tapButton(phone.t('actions.save'));
  await captureWithText(
    phone,
    'organisation:settings.notWholeNumber',
    'settings-invalid',
  );

  await captureLoadFailures(phone, 'settings-service-types', () =>
    phone.tapCard(phone.t('organisation:serviceTypes.title')),
  );
  await captureScreen(phone, 'settings-service-types');
  await phone.tapCard('T1019');
  await captureScreen(phone, 'settings-service-type');
});

test('audit log', async ({ phone, agency }) => {
  await phone.signIn(agency.admin, agency);
  const patient = await agency.createPatient(LONG_PATIENT_NAME);
  await agency.sendClockEvent(
    await agency.createVisit({ patientId: patient.id }),
    'clock_in',
  );
  await agency.admin.api.PATCH('/orgs/{org_id}', {
    params: { path: { org_id: agency.id } },
    body: { geofenceMeters: 200, officePhone: '860 555 0142' },
  });
  await captureLoadFailures(phone, 'audit', () =>
    phone.openMenuEntry('AuditLog'),
  );
  await captureScreen(phone, 'audit-log');

  await phone.tapButton(phone.t('audit:filters.dateRange'));
  await phone.selectOption(phone.t('dateRange.last30Days'));
  await captureScreen(phone, 'audit-dates');
  await phone.tapButton(phone.t('audit:showEntries'));
  await agency.addMember('caregiver', LONG_STAFF_NAME);
  await phone.tapButton(phone.t('audit:filters.user'));
  await captureScreen(phone, 'audit-members');
  await phone.selectOption(LONG_STAFF_NAME);
  await phone.tapButton(phone.t('audit:filters.action'));
  await captureScreen(phone, 'audit-actions');
  await phone.selectOption(phone.t('audit:actions.sign_in_failed.label'));
  await captureWithText(phone, 'audit:emptyTitle', 'audit-empty');

  await phone.tapButton(phone.t('audit:filters.patient'));
  await captureScreen(phone, 'audit-patients');
});
