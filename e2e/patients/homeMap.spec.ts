import { HOME_POSITION } from '../../dev/testing/TestAgency';
import { expect, test } from '../support/fixtures';
import { listPatients, openPatientProfile } from '../support/patientSteps';

const MAP_LABEL = 'Map of the home and its clock-in area';

test('a manager moves the home by tapping the map', async ({
  phone,
  agency,
}) => {
  const patient = await agency.createPatient();
  await phone.signIn(agency.manager, agency);
  await openPatientProfile(phone, patient);
  await phone.tapButton('Edit: Home location');
  await expect(phone.getText('Or tap the home on the map.')).toBeVisible();
  const map = phone.getByRole('img', MAP_LABEL);
  const { width, height } = (await map.boundingBox())!;

  // The preview's map draws 150 m, or 0.00135° of latitude, as 60 pixels.
  await map.click({ position: { x: width / 2, y: height / 2 - 60 } });
  await phone.tapButton('Save location');

  await expect
    .poll(() => listPatients(agency))
    .toMatchObject([
      {
        lat: expect.closeTo(HOME_POSITION.lat + 0.00135, 4),
        lng: expect.closeTo(HOME_POSITION.lng, 4),
      },
    ]);
});

test('a caregiver sees the map before clocking in', async ({
  phone,
  agency,
}) => {
  const visit = await agency.createVisit();
  await phone.signIn(agency.caregiver, agency);

  await phone.tapCard(visit.patientName);

  await expect(phone.getByRole('img', MAP_LABEL)).toBeVisible();
});
