import { getLocalDate } from '../../src/domain/time';
import { expect, getNoonTimeZone, test } from '../support/fixtures';
import { startPastVisit, submitPastVisit } from '../support/reviewSetup';
import {
  attestAdjustment,
  closeForgottenClockOut,
  openVisitVerification,
} from '../support/reviewSteps';

test('a manager closes a forgotten clock-out', async ({ phone, agency }) => {
  // The imprecise position lists the visit without waiting for the job that raises `missing_clock_out`.
  const visit = await startPastVisit(agency, 6, {}, { accuracyM: 900 });
  await phone.signIn(agency.manager, agency);
  await openVisitVerification(phone, visit.patientName);

  await closeForgottenClockOut(phone, {
    date: getLocalDate(Date.now(), getNoonTimeZone()),
    time: '09:15',
  });

  await expect(phone.getText('Clock-out entered by the office')).toBeVisible();
  await expect(phone.getText(/, 9:15\sAM$/).first()).toBeVisible();
  expect((await agency.getVisit(visit.id)).status).toBe('submitted');
});

test('an adjustment needs a reason, a memo and the attestation', async ({
  phone,
  agency,
}) => {
  await submitPastVisit(agency, 3, {}, { accuracyM: 900 });
  await phone.signIn(agency.manager, agency);
  await phone.openMenuEntry('ExceptionList');
  await phone.tapButton('Acknowledge');

  await phone.tapButton('Save adjustment');

  await expect(phone.getText('Fill this in.')).toHaveCount(2);
  await expect(phone.getText('Check this box to save.')).toBeVisible();
  await attestAdjustment(phone, 'location_mismatch', 'Basement apartment.');
  await expect(phone.getText('No open exceptions')).toBeVisible();
});

test('one tap adopts the clock-in position as the home', async ({
  phone,
  agency,
}) => {
  await submitPastVisit(agency, 3, { lat: null, lng: null });
  await phone.signIn(agency.manager, agency);
  await phone.openMenuEntry('ExceptionList');

  await phone.tapButton('Use clock-in spot as home');

  await expect(phone.getText('No open exceptions')).toBeVisible();
});
