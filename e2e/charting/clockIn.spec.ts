import { formatTimeFromNow, HOME_POSITION } from '../../dev/testing/TestAgency';
import { clockIn, finishVisit } from '../support/chartingSteps';
import type { Phone } from '../support/Phone';
import { expect, tapThreeTimes, test, waitForStatus } from './fixtures';

const DEGREES_PER_METER = 1 / 111_195;

async function saveClockInWithReason(phone: Phone) {
  await phone.getByRole('radio', 'No GPS signal').click();
  await phone.tapButton('Save clock-in');
}

test("acceptance check 1: a caregiver clocks in at the patient's home", async ({
  phone,
  agency,
  scheduledVisit,
}) => {
  await phone.updateDevice({
    location: {
      ...HOME_POSITION,
      lat: HOME_POSITION.lat + 50 * DEGREES_PER_METER,
    },
  });
  await phone.tapCard(scheduledVisit.patientName);

  await clockIn(phone);

  const { evvEvents } = await waitForStatus(
    agency,
    scheduledVisit,
    'in_progress',
  );
  expect(evvEvents).toMatchObject([
    {
      type: 'clock_in',
      outsideGeofence: false,
      distanceM: expect.closeTo(50, 0),
    },
  ]);
});

test('acceptance check 3: a denied location permission demands a reason', async ({
  phone,
  agency,
  scheduledVisit,
}) => {
  await phone.updateDevice({ location: 'denied' });

  await phone.tapButton('Clock in');
  await expect(phone.getButton('Save clock-in')).toBeDisabled();
  await phone.getField('Reason').fill(' I prefer not to share it ');
  await phone.tapButton('Save clock-in');

  await expect(phone.getButton('Complete')).toBeVisible();
  const { evvEvents } = await waitForStatus(
    agency,
    scheduledVisit,
    'in_progress',
  );
  expect(evvEvents).toMatchObject([
    { lat: null, lng: null, locationMissingReason: 'I prefer not to share it' },
  ]);
});

test('a blocked permission can be granted in Settings and tried again', async ({
  phone,
  agency,
  scheduledVisit,
}) => {
  await phone.updateDevice({ location: 'blocked' });
  await phone.tapButton('Clock in');

  await phone.tapButton('Open Settings');
  await phone.updateDevice({ location: HOME_POSITION });
  await phone.tapButton('Try again');

  expect(await phone.listOpenedUrls()).toEqual(['settings:']);
  const { evvEvents } = await waitForStatus(
    agency,
    scheduledVisit,
    'in_progress',
  );
  expect(evvEvents).toMatchObject([HOME_POSITION]);
});

test('a clock-in keeps the time of its tap when the app is killed at the reason prompt', async ({
  phone,
  agency,
  scheduledVisit,
}) => {
  await phone.updateDevice({ location: 'timeout' });
  await phone.tapButton('Clock in');
  await expect(phone.getField('Reason')).toBeVisible();
  const promptTimeMs = Date.now();

  await phone.restartApp();
  await phone.unlockApp();
  await saveClockInWithReason(phone);

  const { evvEvents } = await waitForStatus(
    agency,
    scheduledVisit,
    'in_progress',
  );
  expect(Date.parse(evvEvents[0]!.deviceTime)).toBeLessThan(promptTimeMs);
});

test('a position with 2 km accuracy is recorded and flagged', async ({
  phone,
  agency,
  scheduledVisit,
}) => {
  await phone.updateDevice({ accuracyM: 2000 });

  await clockIn(phone);

  expect(
    await waitForStatus(agency, scheduledVisit, 'in_progress'),
  ).toMatchObject({
    evvEvents: [{ accuracyM: 2000 }],
    evvExceptions: [{ code: 'low_accuracy' }],
  });
});

test('three taps on Clock in record one event', async ({
  phone,
  agency,
  scheduledVisit,
}) => {
  await tapThreeTimes(phone.getButton('Clock in'));
  await finishVisit(phone);

  // The server would keep a second clock-in as a conflict note.
  expect(
    await waitForStatus(agency, scheduledVisit, 'submitted'),
  ).toMatchObject({
    evvEvents: [{ type: 'clock_in' }, { type: 'clock_out' }],
    notes: [],
  });
});

test('a visit can start away from the home', async ({
  phone,
  agency,
  scheduledVisit,
}) => {
  await phone.tapCard(scheduledVisit.patientName);

  await phone.getByRole('checkbox', "We're away from the home").click();
  await clockIn(phone);

  const { evvEvents } = await waitForStatus(
    agency,
    scheduledVisit,
    'in_progress',
  );
  expect(evvEvents).toMatchObject([{ locationType: 'community' }]);
});

test('a later visit says when its clock-in opens', async ({
  phone,
  agency,
}) => {
  const visit = await agency.createVisit({
    scheduledStart: formatTimeFromNow(45),
  });
  await phone.signIn(agency.caregiver, agency);

  await phone.tapCard(visit.patientName);

  await expect(phone.getText(/^Clock-in opens at \d/)).toBeVisible();
  await expect(phone.getButton('Clock in')).toBeDisabled();
});
