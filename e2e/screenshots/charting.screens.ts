import {
  formatTimeFromNow,
  requireData,
  type TestAgency,
} from '../../dev/testing/TestAgency';
import {
  captureScreen,
  captureSection,
  captureWithText,
  LONG_PATIENT_NAME,
} from '../support/captureScreen';
import {
  clockIn,
  clockOut,
  drawSignature,
  openChartTab,
  saveNoteDraft,
  startSignOff,
  writeNoteDraft,
} from '../support/chartingSteps';
import { failRequests } from '../support/failRequests';
import { expect, test } from '../support/fixtures';
import { openAlerts } from '../support/liveSteps';
import { formatDateFromNow, goToDate } from '../support/scheduleSteps';

/** After this time, the cached agenda no longer covers today. */
const AGENDA_EXPIRY_MS = 4 * 24 * 60 * 60_000;

async function createLongNameVisit(agency: TestAgency) {
  const patient = await agency.createPatient({
    ...LONG_PATIENT_NAME,
    allergies: 'Penicillin, latex',
    careSummary:
      'Uses a walker indoors. Needs help in the shower and a reminder for her noon tablets.',
  });
  return agency.createVisit({ patientId: patient.id });
}

function buildPeriod(startMinutes: number) {
  return {
    scheduledStart: formatTimeFromNow(startMinutes),
    scheduledEnd: formatTimeFromNow(startMinutes + 60),
  };
}

test('today without visits', async ({ phone, agency }) => {
  await phone.signIn(agency.caregiver, agency);
  await captureScreen(phone, 'today-empty');

  await phone.updateDevice({ isAirplaneMode: true });
  await phone.restartApp();
  await phone.unlockApp();
  await captureScreen(phone, 'today-stale');

  await phone.updateDevice({ clockErrorMs: AGENDA_EXPIRY_MS });
  await phone.restartApp();
  await phone.unlockApp();
  await captureScreen(phone, 'today-offline');

  await failRequests(phone, '**/api/**', AGENDA_EXPIRY_MS);
  await phone.updateDevice({ isAirplaneMode: false });
  await captureWithText(phone, 'loadFailed', 'today-error');
});

test('before clock-in', async ({ phone, agency }) => {
  const visit = await createLongNameVisit(agency);
  const laterVisit = await agency.createVisit(buildPeriod(180));
  await phone.signIn(agency.caregiver, agency);
  await captureScreen(phone, 'today');
  await phone.tapCard(laterVisit.patientName);
  await captureScreen(phone, 'visit-too-early');
  await phone.goBack();
  await phone.tapCard(visit.patientName);
  await captureScreen(phone, 'visit-scheduled');
  await captureSection(phone, 'patients:homeLocation.title', 'visit-map');
  await phone.tapButton(phone.t('charting:visit.patientProfile'));
  await captureScreen(phone, 'visit-patient-profile');
  await phone.goBack();

  await phone.updateDevice({ location: 'blocked' });
  await phone.tapButton(phone.t('charting:clock.clockIn'));
  await captureScreen(phone, 'visit-location-reason');
});

test('charting and sign-off', async ({ phone, agency }) => {
  await createLongNameVisit(agency);
  await phone.signIn(agency.caregiver, agency);
  await clockIn(phone);
  await captureScreen(phone, 'chart-tasks');
  await phone
    .getByRole(
      'radio',
      `${phone.t('taskCodes.bathing')}: ${phone.t('taskResults.refused')}`,
    )
    .click();
  await phone
    .getByRole('radio', phone.t('charting:tasks.reasons.tired'))
    .click();
  await captureScreen(phone, 'chart-task-reason');
  await phone.tapButton(phone.t('actions.save'));
  await captureScreen(phone, 'chart-task-refused');
  await phone.tapButton(phone.t('charting:chart.complete'));
  await expect(
    phone.getByRole('radiogroup', phone.t('taskCodes.dressing')),
  ).toBeInViewport({ ratio: 1 });
  await captureScreen(phone, 'chart-tasks-blocked');
  for (const tabName of [
    'Overview',
    'Diagnoses',
    'Medications',
    'Notes',
  ] as const) {
    await openChartTab(phone, tabName);
    await captureScreen(phone, `chart-${tabName.toLowerCase()}`);
  }

  await openChartTab(phone, 'Medications');
  await phone.tapButton(phone.t('charting:chart.addMedication'));
  await captureScreen(phone, 'chart-medication-form');
  await phone.tapButton(phone.t('actions.close'));

  await writeNoteDraft(
    phone,
    'Slipped beside the bed. No pain, walks as usual.',
    'fall',
  );
  await captureScreen(phone, 'chart-note-form');
  await saveNoteDraft(phone);
  await captureScreen(phone, 'chart-note-saved');

  await openChartTab(phone, 'Tasks');
  await startSignOff(phone);
  await drawSignature(phone, 'patient');
  await captureScreen(phone, 'sign-off-patient');
  await phone
    .getByRole('checkbox', phone.t('charting:signature.unable'))
    .click();
  const reason = phone.getByRole(
    'radio',
    phone.t('charting:signOff.reasons.declined'),
  );
  await expect(reason).toBeInViewport({ ratio: 1 });
  await captureScreen(phone, 'sign-off-unable');
  await reason.click();
  await phone.tapButton(phone.t('charting:signOff.submitReason'));
  await drawSignature(phone, 'staff');
  await captureScreen(phone, 'sign-off-staff');
  await phone.updateDevice({ isAirplaneMode: true });
  await clockOut(phone);
  await captureScreen(phone, 'visit-submitted-offline');
  await captureSection(phone, 'charting:times.title', 'visit-times');
  await captureSection(
    phone,
    'charting:signature.sectionTitle',
    'visit-signatures',
  );
  await phone.goBack();
  await captureScreen(phone, 'today-pending');
});

test('returned chart', async ({ phone, agency }) => {
  const visit = await agency.createVisit(buildPeriod(-24 * 60));
  await agency.sendClockEvent(visit, 'clock_in', {
    deviceTime: visit.scheduledStart,
  });
  await agency.submitVisit(visit, visit.scheduledEnd);
  await requireData(
    agency.manager.api.POST('/visits/{visit_id}/return', {
      params: { path: { visit_id: visit.id } },
      body: { comment: 'Please add a note about what she ate for lunch.' },
    }),
  );
  await phone.signIn(agency.caregiver, agency);
  await captureScreen(phone, 'today-returned');
  await phone.tapCard(visit.patientName);
  await captureScreen(phone, 'chart-returned');
  await phone.tapButton(phone.t('charting:chart.signAndResubmit'));
  await captureScreen(phone, 'sign-off-resubmit');
});

test('removed visit', async ({ phone, agency }) => {
  const visit = await agency.createVisit(buildPeriod(-180));
  await phone.signIn(agency.caregiver, agency);
  await phone.tapCard(visit.patientName);
  await captureScreen(phone, 'visit-missed');

  await phone.updateDevice({ isAirplaneMode: true });
  await agency.updateVisit(visit, { caregiverUid: agency.manager.uid });
  await phone.updateDevice({ isAirplaneMode: false });
  await expect(
    phone.getText(phone.t('charting:visit.removedTitle')),
  ).toBeVisible();
  await captureScreen(phone, 'visit-removed');
});

test('cancelled visit outside the agenda', async ({ phone, agency }) => {
  const visit = await agency.createVisit(buildPeriod(7 * 24 * 60));
  await requireData(
    agency.manager.api.POST('/visits/{visit_id}/cancel', {
      params: { path: { visit_id: visit.id } },
      body: { reason: 'The family is visiting that day.' },
    }),
  );
  // A caregiver reads only the patients of uncancelled visits.
  await agency.createVisit({ patientId: visit.patientId });
  await phone.signIn(agency.caregiver, agency);
  await openAlerts(phone);
  await captureScreen(phone, 'alerts-caregiver');
  await phone.goBack();

  await phone.openTab('MySchedule');
  await goToDate(phone, formatDateFromNow(7));
  await failRequests(phone, `**/visits/${visit.id}`);
  await phone.tapCard(phone.t('visitStatus.cancelled'));
  await captureWithText(phone, 'loadFailed', 'visit-error');
  await phone.page.unrouteAll();
  await phone.updateDevice({ isAirplaneMode: true });
  await phone.tapButton(phone.t('actions.retry'));
  await captureWithText(phone, 'offlineTitle', 'visit-offline');
  await phone.updateDevice({ isAirplaneMode: false });
  await captureWithText(
    phone,
    'charting:visit.cancelledTitle',
    'visit-cancelled',
  );
});
