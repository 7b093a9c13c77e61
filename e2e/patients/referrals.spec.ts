import { requireData } from '../../dev/testing/TestAgency';
import { expect, test } from '../support/fixtures';
import {
  createReferral,
  fillDemographics,
  listPatients,
} from '../support/patientSteps';

test('acceptance check 9: accepting a referral creates and links one patient', async ({
  phone,
  agency,
}) => {
  await createReferral(agency);
  await phone.signIn(agency.manager, agency);
  await phone.openMenuEntry('ReferralList');
  await phone.tapCard('Eleanor Whitfield');

  // Three taps before a re-render.
  await phone.getButton('Accept').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
    button.click();
  });

  await expect(phone.getButton('Schedule first visit')).toBeVisible();
  const patients = await listPatients(agency);
  const referrals = await requireData(agency.manager.api.GET('/referrals'));
  expect(patients).toMatchObject([
    { name: 'Eleanor Whitfield', dob: '1938-01-01' },
  ]);
  expect(referrals.items).toMatchObject([
    { status: 'accepted', patientId: patients[0]!.id },
  ]);
});

test('a referral for a known patient is linked without a second record', async ({
  phone,
  agency,
}) => {
  await agency.createPatient();
  await createReferral(agency);
  await phone.signIn(agency.manager, agency);
  await phone.openMenuEntry('ReferralList');
  await phone.tapCard('Eleanor Whitfield');

  // The confirmation for a second record is cancelled.
  await phone.tapButton('Accept');
  await phone.tapButton('Link to this patient');

  await expect(phone.getText('Now a patient')).toBeVisible();
  expect(await listPatients(agency)).toHaveLength(1);
});

test('a manager enters a referral and declines it with a reason', async ({
  phone,
  agency,
}) => {
  await phone.signIn(agency.manager, agency);
  await phone.openMenuEntry('ReferralList');
  await phone.tapButton('Add referral');
  await fillDemographics(phone);
  await phone.getByRole('radio', 'Hospital').click();
  await phone.tapButton('Save referral');

  await phone.tapButton('Decline');
  await phone.getByRole('radio', 'No staff available').click();
  await phone.tapButton('Decline referral');

  await expect(phone.getText('Reason for declining')).toBeVisible();
  await expect(phone.getText('No staff available')).toBeVisible();
});
