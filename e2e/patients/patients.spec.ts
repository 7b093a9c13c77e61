import { HOME_POSITION } from '../../dev/testing/TestAgency';
import { expect, test } from '../support/fixtures';
import {
  fillDemographics,
  listPatients,
  openPatientProfile,
  saveMedication,
} from '../support/patientSteps';

test('a birth date entered in Honolulu reads the same in Guam', async ({
  openPhone,
  agency,
}) => {
  const honoluluPhone = await openPhone({ timezoneId: 'Pacific/Honolulu' });
  await honoluluPhone.signIn(agency.manager, agency);
  await honoluluPhone.openTab('Patients');
  await honoluluPhone.tapButton('Add patient');
  await fillDemographics(honoluluPhone, { dob: '1/1/1938' });
  await honoluluPhone.tapButton('Save patient');
  await expect(honoluluPhone.getText('Patient profile')).toBeVisible();

  const guamPhone = await openPhone({ timezoneId: 'Pacific/Guam' });
  await guamPhone.signIn(agency.admin, agency);
  await openPatientProfile(guamPhone, { name: 'Harold Okafor' });

  await expect(honoluluPhone.getText(/^Jan 1, 1938/)).toBeVisible();
  await expect(guamPhone.getText(/^Jan 1, 1938/)).toBeVisible();
  expect(await listPatients(agency)).toMatchObject([{ dob: '1938-01-01' }]);
});

test("editing a patient keeps another manager's change to a different field", async ({
  phone,
  agency,
}) => {
  const patient = await agency.createPatient();
  await phone.signIn(agency.manager, agency);
  await openPatientProfile(phone, patient);
  await phone.tapButton('Edit patient');
  await phone.getField('Phone').fill('860.555.0142');
  await agency.admin.api.PATCH('/patients/{patient_id}', {
    params: { path: { patient_id: patient.id } },
    body: { allergies: 'Penicillin' },
  });

  await phone.tapButton('Save patient');

  await expect(phone.getText('(860) 555-0142')).toBeVisible();
  await expect(phone.getText('Penicillin')).toBeVisible();
});

test('a manager enters a diagnosis from the search at intake', async ({
  phone,
  agency,
}) => {
  const patient = await agency.createPatient();
  await phone.signIn(agency.manager, agency);
  await openPatientProfile(phone, patient);

  await phone.tapButton('Add: Diagnoses');
  await phone.getField('Search by condition or code').fill('e119');
  await phone.tapCard('Type 2 diabetes mellitus without complications');
  await phone.tapButton('Save');

  await expect(
    phone.getButton('Edit Type 2 diabetes mellitus without complications'),
  ).toBeVisible();
});

test('a manager adopts a clock-in position as the home location', async ({
  phone,
  agency,
}) => {
  const patient = await agency.createPatient({ lat: null, lng: null });
  await agency.sendClockEvent(
    await agency.createVisit({ patientId: patient.id }),
    'clock_in',
  );
  await phone.signIn(agency.manager, agency);
  await openPatientProfile(phone, patient);

  await phone.tapButton('Set home location');
  await phone.tapButton('Use this position');

  await expect(phone.getButton('Edit: Home location')).toBeVisible();
  expect(await listPatients(agency)).toMatchObject([HOME_POSITION]);
});

test('a caregiver opens the read-only profile offline and calls the emergency contact', async ({
  phone,
  agency,
}) => {
  const patient = await agency.createPatient({
    emergencyContact: 'Ruth (daughter)',
    emergencyContactPhone: '8605550199',
  });
  await saveMedication(agency, patient.id);
  await agency.createVisit({ patientId: patient.id });
  await phone.signIn(agency.caregiver, agency);
  await phone.tapCard(patient.name);
  await phone.updateDevice({ isAirplaneMode: true });

  await phone.tapCard(/profile/i);
  await phone.tapButton('Call emergency contact');

  await expect(phone.getText('Metformin')).toBeVisible();
  await expect(phone.getButton(/^(Edit|Add|Discharge)/)).toHaveCount(0);
  expect(await phone.listOpenedUrls()).toEqual([
    expect.stringMatching(/^tel:.*0199$/),
  ]);
});
