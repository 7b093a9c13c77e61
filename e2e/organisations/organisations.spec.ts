import {
  createTestUser,
  requireData,
  TestAgency,
} from '../../dev/testing/TestAgency';
import { registerAccount } from '../support/accountSteps';
import { expect, test } from '../support/fixtures';
import {
  openOrganisationPicker,
  submitNewOrganisation,
} from '../support/organisationSteps';

const EMPTY_TITLES_BY_TAB = {
  Schedule: 'No visits on this day',
  Patients: 'No active patients',
};
const EMPTY_TITLES_BY_MENU_ENTRY = {
  QaQueue: 'No charts to review',
  ReferralList: 'No new referrals',
  TaskList: 'No open tasks',
  ExceptionList: 'No open exceptions',
  MyVisits: 'No visits assigned today.',
  StaffList: "It's just you so far",
};

test('acceptance check 8: organisation data stays separate', async ({
  phone,
  server,
  agency,
}) => {
  const patient = await agency.createPatient();
  const otherAgency = await TestAgency.create(server, 'Birch Home Care');
  const otherPatient = await otherAgency.createPatient({
    firstName: 'Walter',
    lastName: 'Osei',
  });
  const managerInOtherAgency = await otherAgency.addMember(
    'manager',
    agency.manager,
  );
  await phone.signIn(agency.manager, agency);
  await phone.openTab('Patients');
  await expect(phone.getText(patient.name)).toBeVisible();

  await phone.openTab('Dashboard');
  await openOrganisationPicker(phone, agency);
  await phone.tapCard(otherAgency.name);
  await phone.openTab('Patients');

  await expect(phone.getText(otherPatient.name)).toBeVisible();
  await expect(phone.page.getByText(patient.name)).toHaveCount(0);
  const { response } = await managerInOtherAgency.api.GET(
    '/patients/{patient_id}',
    {
      params: { path: { patient_id: patient.id } },
    },
  );
  expect(response.status).toBe(403);
});

test('acceptance check 11: starting from an empty app', async ({
  phone,
  server,
}) => {
  const email = await registerAccount(phone, server);
  await expect(phone.getText(/^Ask your agency to invite/)).toContainText(
    email,
  );

  await submitNewOrganisation(phone, 'Cedar Home Care');

  await openOrganisationPicker(phone, { name: 'Cedar Home Care' });
  await phone.tapButton(/^Cedar Home Care.*Admin$/);
  for (const [tabName, title] of Object.entries(EMPTY_TITLES_BY_TAB)) {
    await phone.openTab(tabName);
    await expect(phone.getText(title)).toBeVisible();
  }
  for (const [routeName, title] of Object.entries(EMPTY_TITLES_BY_MENU_ENTRY)) {
    await phone.openMenuEntry(routeName);
    await expect(phone.getText(title)).toBeVisible();
    await phone.goBack();
  }
});

test('a retry after a lost reply creates one organisation', async ({
  phone,
  server,
}) => {
  const user = await createTestUser(server, 'Nia Okafor');
  await phone.submitCredentials(user.email);
  await phone.page.route('**/orgs', async route => {
    if (route.request().method() !== 'POST') {
      return route.fallback();
    }
    await route.fetch();
    await route.abort();
  });
  await submitNewOrganisation(phone, 'Cedar Home Care');
  await expect(phone.getText(phone.t('errors.network_error'))).toBeVisible();
  await phone.page.unrouteAll();

  await phone.tapButton('Create organisation');

  await expect(phone.getByRole('tab', 'Dashboard')).toBeVisible();
  expect((await requireData(user.api.GET('/orgs'))).items).toHaveLength(1);
});

test('a switch without a connection keeps the current organisation', async ({
  phone,
  server,
  agency,
}) => {
  const visit = await agency.createVisit();
  const otherAgency = await TestAgency.create(server, 'Birch Home Care');
  await otherAgency.addMember('caregiver', agency.caregiver);
  await phone.signIn(agency.caregiver, agency);
  await openOrganisationPicker(phone, agency);
  await expect(phone.getText(otherAgency.name)).toBeVisible();
  await phone.updateDevice({ isAirplaneMode: true });

  await phone.tapCard(otherAgency.name);

  await expect(phone.getText(/^You need a connection to open/)).toBeVisible();
  await phone.goBack();
  await expect(phone.getText(visit.patientName)).toBeVisible();
});
