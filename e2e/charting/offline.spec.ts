import type { TestAgency } from '../../dev/testing/TestAgency';
import type { Visit } from '../../src/types/api';
import { addNote, finishVisit, openChartTab } from '../support/chartingSteps';
import type { Phone } from '../support/Phone';
import { expect, test, waitForStatus } from './fixtures';

const NOTE_TEXT = 'Walked to the porch and back.';
/** A note, three tasks, two signatures and the clock-out. */
const BANNER_TEXT = 'Offline – 7 items pending';

async function finishVisitOffline(phone: Phone) {
  await phone.updateDevice({ isAirplaneMode: true });
  await addNote(phone, NOTE_TEXT);
  await openChartTab(phone, 'Tasks');
  await finishVisit(phone);
}

async function expectSubmissionOnReconnect(
  phone: Phone,
  agency: TestAgency,
  visit: Visit,
) {
  const reconnectTimeMs = Date.now();
  await phone.updateDevice({ isAirplaneMode: false });

  const { evvEvents, notes } = await waitForStatus(agency, visit, 'submitted');
  const { deviceTime, serverTime } = evvEvents.find(
    ({ type }) => type === 'clock_out',
  )!;
  expect(Date.parse(deviceTime)).toBeLessThan(reconnectTimeMs);
  expect(Date.parse(serverTime)).toBeGreaterThan(reconnectTimeMs);
  expect(notes).toMatchObject([{ text: NOTE_TEXT }]);
  await expect(phone.getText(phone.t('sync:chip.received'))).toBeVisible();
}

test('acceptance check 6: offline charting syncs later', async ({
  phone,
  agency,
  openVisit,
}) => {
  await finishVisitOffline(phone);

  await expect(phone.getText(BANNER_TEXT)).toBeVisible();
  await expectSubmissionOnReconnect(phone, agency, openVisit);
});

test('acceptance check 6: offline charting syncs after a restart', async ({
  phone,
  agency,
  openVisit,
}) => {
  await finishVisitOffline(phone);

  await phone.restartApp();
  await phone.unlockApp();

  await expect(phone.getText(BANNER_TEXT)).toBeVisible();
  await expectSubmissionOnReconnect(phone, agency, openVisit);
});

test('a cold start in airplane mode shows Today, the visit and the patient', async ({
  phone,
  agency,
}) => {
  const patient = await agency.createPatient({
    careSummary: 'Uses a walker indoors.',
    emergencyContact: 'Ruth Whitfield, daughter',
  });
  await agency.createVisit({ patientId: patient.id });
  await phone.signIn(agency.caregiver, agency);
  await expect(phone.getText(patient.name)).toBeVisible();
  await phone.updateDevice({ isAirplaneMode: true });

  await phone.restartApp();
  await phone.unlockApp();

  await phone.tapCard(patient.name);
  await expect(phone.getText('Uses a walker indoors.')).toBeVisible();
  await phone.tapButton('Patient profile');
  await expect(phone.getText(/Ruth Whitfield/)).toBeVisible();
  await expect(phone.getText(/Showing what was loaded/)).toBeVisible();
});

test('Schedule says that a visit charted offline has not reached the office', async ({
  phone,
  openVisit,
}) => {
  await phone.updateDevice({ isAirplaneMode: true });
  await addNote(phone, NOTE_TEXT);
  await phone.goBack();

  await phone.openTab('MySchedule');

  await expect(
    phone.getButton(new RegExp(openVisit.patientName)),
  ).toContainText('Saved on phone');
});
