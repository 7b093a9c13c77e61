import {
  formatTimeFromNow,
  requireData,
  type TestAgency,
} from '../dev/testing/TestAgency';
import { getLocalTime } from '../src/domain/time';
import {
  addNote,
  clockIn,
  finishVisit,
  openChartTab,
  resubmitChart,
} from './support/chartingSteps';
import { expect, getNoonTimeZone, test } from './support/fixtures';
import { fillDemographics } from './support/patientSteps';
import type { Phone } from './support/Phone';
import {
  addSectionComment,
  approveChart,
  openChartReview,
  returnChart,
} from './support/reviewSteps';
import { chooseCaregiver, fillVisitDetails } from './support/scheduleSteps';

const PATIENT_NAME = 'Harold Okafor';
const SECTION_COMMENT = 'What did he have for lunch?';
const RETURN_COMMENT = 'Please add a note about the meal.';
const NOTE_TEXT = 'Ate soup and half a sandwich.';

async function addPatient(phone: Phone) {
  await phone.openTab('Patients');
  await phone.tapButton('Add patient');
  await fillDemographics(phone, { firstName: 'Harold', lastName: 'Okafor' });
  await phone.getByRole('checkbox', 'Bathing').click();
  await phone.getByRole('checkbox', 'Meal preparation').click();
  await phone.tapButton('Save patient');
  await expect(phone.getText('Patient profile')).toBeVisible();
  await phone.goBack();
}

async function scheduleVisit(phone: Phone, caregiverName: string) {
  await phone.openTab('Schedule');
  await phone.tapButton('Schedule a visit');
  await fillVisitDetails(phone, {
    patientName: PATIENT_NAME,
    startTime: getLocalTime(formatTimeFromNow(10), getNoonTimeZone()),
    endTime: getLocalTime(formatTimeFromNow(130), getNoonTimeZone()),
  });
  await chooseCaregiver(phone, caregiverName);
  await phone.tapButton('Schedule');
  await expect(phone.getText('Scheduled')).toBeVisible();
}

async function getOnlyVisit(agency: TestAgency) {
  const { items } = await requireData(agency.manager.api.GET('/visits'));
  expect(items).toHaveLength(1);
  return agency.getVisit(items[0]!.id);
}

test('a visit goes from a new patient, through a return, to approval', async ({
  openPhone,
  agency,
}) => {
  const managerPhone = await openPhone();
  await managerPhone.signIn(agency.manager, agency);
  await addPatient(managerPhone);
  await scheduleVisit(managerPhone, agency.caregiver.displayName);

  const caregiverPhone = await openPhone();
  await caregiverPhone.signIn(agency.caregiver, agency);
  await clockIn(caregiverPhone);
  await finishVisit(caregiverPhone);
  await expect(caregiverPhone.getByRole('radio', /^Bathing/)).toHaveCount(0);

  await openChartReview(managerPhone, PATIENT_NAME);
  await addSectionComment(managerPhone, 'notes', SECTION_COMMENT);
  await returnChart(managerPhone, RETURN_COMMENT);

  await expect(caregiverPhone.getText(RETURN_COMMENT)).toBeVisible();
  await openChartTab(caregiverPhone, 'Notes');
  await expect(caregiverPhone.getText(SECTION_COMMENT)).toBeVisible();
  await addNote(caregiverPhone, NOTE_TEXT);
  await resubmitChart(caregiverPhone);

  await managerPhone.tapCard(PATIENT_NAME);
  await expect(managerPhone.getText(NOTE_TEXT).first()).toBeVisible();
  await approveChart(managerPhone);

  await expect(caregiverPhone.getText('Chart approved')).toBeVisible();
  expect(await getOnlyVisit(agency)).toMatchObject({
    status: 'approved',
    evvEvents: [{ type: 'clock_in' }, { type: 'clock_out' }],
    signatures: [
      { signer: 'patient', submissionNumber: 1 },
      { signer: 'staff', submissionNumber: 1 },
      { signer: 'staff', submissionNumber: 2 },
    ],
  });
});
