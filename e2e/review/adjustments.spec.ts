import { runSql } from '../../dev/stack/database';
import { formatTimeFromNow, requireData } from '../../dev/testing/TestAgency';
import { getLocalDate } from '../../src/domain/time';
import { expect, getNoonTimeZone, test } from '../support/fixtures';
import { startPastVisit, submitPastVisit } from '../support/reviewSetup';
import {
  approveChart,
  attestAdjustment,
  closeForgottenClockOut,
  openVisitVerification,
} from '../support/reviewSteps';
import {
  fillVisitDetails,
  formatDateFromNow,
  openPicker,
} from '../support/scheduleSteps';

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

test('a manager enters an unscheduled visit from paper', async ({
  phone,
  agency,
}) => {
  const patient = await agency.createPatient();
  await phone.signIn(agency.manager, agency);
  await phone.openMenuEntry('ExceptionList');
  await phone.tapButton('Paper visit');
  await fillVisitDetails(phone, {
    patientName: patient.name,
    startTime: '09:00',
    endTime: '11:00',
  });
  await openPicker(phone, 'schedule:fields.caregiver');
  await phone.getByRole('radio', /^Carla/).click();
  await phone.pickDateTime('Start date', formatDateFromNow(-1));

  await attestAdjustment(phone, 'phone_unusable', 'From the signed sheet.');

  const { items } = await requireData(agency.manager.api.GET('/visits'));
  expect(items).toMatchObject([
    {
      patientId: patient.id,
      caregiverUid: agency.caregiver.uid,
      status: 'submitted',
    },
  ]);
});

test('a missed visit leaves the list once it has a reason', async ({
  phone,
  agency,
  server,
}) => {
  const visit = await agency.createVisit({
    scheduledStart: formatTimeFromNow(-180),
    scheduledEnd: formatTimeFromNow(-120),
  });
  // Stands in for `mark_missed_visits`, which runs only once a minute.
  await runSql(
    server.databaseUrl,
    "UPDATE visits SET status = 'missed', exception_codes = '{missing_clock_in}' WHERE id = $1",
    [visit.id],
  );
  await phone.signIn(agency.manager, agency);
  await phone.openMenuEntry('ExceptionList');
  await phone.tapButton('Say why it was missed');

  await attestAdjustment(phone, 'hospital_stay', 'Admitted last night.');

  await expect(phone.getText('No open exceptions')).toBeVisible();
});

test('a note can be added to an approved chart', async ({ phone, agency }) => {
  const visit = await submitPastVisit(agency, 3);
  await phone.signIn(agency.manager, agency);
  await phone.openTab('Schedule');
  await phone.tapCard(visit.patientName);
  await phone.tapButton('Review chart');
  await approveChart(phone);
  await phone.tapButton('Verification and adjustments');
  await phone.tapButton('Add a note');
  await phone.getField('Note').fill('Her daughter reported a bruise.');

  await attestAdjustment(phone, 'other', 'Reported by phone.');

  await phone.tapButton('Open the chart');
  await expect(phone.getText('Added after approval')).toBeVisible();
});
