import { requireData, TestAgency } from '../../dev/testing/TestAgency';
import { expect, test } from '../support/fixtures';
import {
  chooseCaregiver,
  createDailySeries,
  fillVisitDetails,
  formatDateFromNow,
  goToDate,
  openPicker,
} from '../support/scheduleSteps';

async function listVisits(agency: TestAgency) {
  return (await requireData(agency.manager.api.GET('/visits'))).items;
}

test('06:00 on the day that DST starts in New York is stored and shown as 06:00, on a phone in Honolulu', async ({
  openPhone,
  server,
}) => {
  const agency = await TestAgency.create(server);
  const patient = await agency.createPatient({
    defaultTaskCodes: ['bathing', 'laundry'],
  });
  const phone = await openPhone({ timezoneId: 'Pacific/Honolulu' });
  await phone.signIn(agency.manager, agency);
  await phone.openTab('Schedule');
  await goToDate(phone, '2027-03-13');
  await phone.tapButton('Schedule a visit');
  await fillVisitDetails(phone, {
    patientName: patient.name,
    startTime: '06:00',
    endTime: '08:00',
  });
  await phone.pickDateTime('Date', '2027-03-14');
  await chooseCaregiver(phone, 'Carla Jiménez');

  // Once the date has passed, the form asks for confirmation.
  phone.acceptNextDialog();
  await phone.tapButton('Schedule');
  await goToDate(phone, '2027-03-14');

  await expect(phone.getText(/^6:00\sAM – 8:00\sAM$/)).toBeVisible();
  expect(
    await agency.getVisit((await listVisits(agency))[0]!.id),
  ).toMatchObject({
    scheduledStart: '2027-03-14T10:00:00Z',
    tasks: [{ code: 'bathing' }, { code: 'laundry' }],
  });
});

test('a manager schedules weekly visits and edits this and the following ones', async ({
  phone,
  agency,
}) => {
  const patient = await agency.createPatient();
  await phone.signIn(agency.manager, agency);
  await phone.openTab('Schedule');
  await phone.tapButton('Schedule a visit');
  await fillVisitDetails(phone, {
    patientName: patient.name,
    startTime: '15:00',
    endTime: '17:00',
  });
  await phone.selectOption('Every week');
  await phone.pickDateTime('Last day', formatDateFromNow(14));
  await chooseCaregiver(phone, 'Carla Jiménez');
  await phone.tapButton('Schedule');

  await phone.tapButton('Next week');
  await phone.tapCard(patient.name);
  await phone.tapButton('Edit');
  await phone.selectOption('This and following');
  await phone.pickDateTime('End time', '18:00');
  await phone.tapButton('Save');

  await expect(phone.getText(/, 3:00\sPM – 6:00\sPM$/)).toBeVisible();
  expect((await listVisits(agency)).map(visit => visit.version)).toEqual([
    1, 2, 2,
  ]);
});

test("an open form keeps its own edit and takes another manager's", async ({
  phone,
  agency,
}) => {
  const visit = await agency.createVisit();
  await phone.signIn(agency.manager, agency);
  await phone.openTab('Schedule');
  await phone.tapCard(visit.patientName);
  await phone.tapButton('Edit');
  await phone.getByRole('checkbox', 'Dressing').click();

  await agency.admin.api.PATCH('/visits/{visit_id}', {
    params: { path: { visit_id: visit.id } },
    body: { version: 1, caregiverUid: agency.admin.uid },
  });
  await expect(phone.getText(/^Someone else changed this visit/)).toBeVisible();
  await phone.tapButton('Save');

  await expect(phone.getText('Visit updated')).toBeVisible();
  expect(await agency.getVisit(visit.id)).toMatchObject({
    caregiverUid: agency.admin.uid,
    scheduledStart: visit.scheduledStart,
    tasks: [{ code: 'bathing' }, { code: 'meal_preparation' }],
  });
});

test('reassigning to someone who is booked asks first', async ({
  phone,
  agency,
}) => {
  const visit = await agency.createVisit();
  const otherPatient = await agency.createPatient({ firstName: 'Walter' });
  await agency.createVisit({
    patientId: otherPatient.id,
    caregiverUid: agency.manager.uid,
  });
  await phone.signIn(agency.manager, agency);
  await phone.openTab('Schedule');
  await phone.tapCard(visit.patientName);
  await phone.tapButton('Reassign');
  await phone.getByRole('radio', /^Marcus Bell.*Booked/).click();

  const dialog = phone.page.waitForEvent('dialog');
  phone.acceptNextDialog();
  await phone.tapButton('Reassign');

  expect((await dialog).message()).toContain(
    'Marcus Bell is already booked with Walter Whitfield',
  );
  await expect(phone.getButton('Work this visit')).toBeVisible();
});

test("a sick day moves only that day's visits to a substitute", async ({
  phone,
  agency,
}) => {
  await agency.createVisit();
  await createDailySeries(agency, { endDate: formatDateFromNow(1) });
  await phone.signIn(agency.manager, agency);
  await phone.openTab('Schedule');
  await phone.selectOption('Caregiver');
  await phone.selectOption('Carla Jiménez');
  await phone.tapButton('Change several visits');
  await openPicker(phone, 'schedule:bulk.newCaregiver');
  await phone.selectOption('Alice Moreau');

  phone.acceptNextDialog();
  await phone.tapButton('Reassign 2 visits');

  await expect(phone.getText('No visits on this day')).toBeVisible();
  expect((await listVisits(agency)).map(visit => visit.caregiverName)).toEqual([
    'Alice Moreau',
    'Alice Moreau',
    'Carla Jiménez',
  ]);
});

test('a later first day moves the last day of a bulk change along', async ({
  phone,
  agency,
}) => {
  await createDailySeries(agency, { endDate: formatDateFromNow(3) });
  await phone.signIn(agency.manager, agency);
  await phone.openTab('Schedule');
  await phone.selectOption('Caregiver');
  await phone.selectOption('Carla Jiménez');
  await phone.tapButton('Change several visits');
  await phone.selectOption('Several days');

  await phone.pickDateTime('First day', formatDateFromNow(2));

  await expect(phone.getButton('Reassign 1 visit')).toBeEnabled();
});

test('an incomplete visit form says so beside its button', async ({
  phone,
  agency,
}) => {
  await phone.signIn(agency.manager, agency);
  await phone.openTab('Schedule');
  await phone.tapButton('Schedule a visit');

  await phone.tapButton('Next');

  await expect(
    phone.getText('Check the fields marked in red.'),
  ).toBeInViewport();
});

test("a discharge's cancellation reason is shown in Spanish", async ({
  openPhone,
  agency,
}) => {
  const visit = await agency.createVisit();
  await requireData(
    agency.manager.api.POST('/patients/{patient_id}/discharge', {
      params: { path: { patient_id: visit.patientId } },
    }),
  );
  const phone = await openPhone({ locale: 'es-US' });
  await phone.signIn(agency.manager, agency);
  await phone.openTab('Schedule');

  await phone.tapCard(visit.patientName);

  await expect(phone.getText('Paciente dado de alta')).toBeVisible();
});

test("offline, a caregiver's schedule has the agenda's days and no others", async ({
  phone,
  agency,
}) => {
  await createDailySeries(agency);
  await phone.signIn(agency.caregiver, agency);
  await expect(phone.getText('Eleanor Whitfield').first()).toBeVisible();
  await phone.updateDevice({ isAirplaneMode: true });
  await phone.openTab('MySchedule');

  await goToDate(phone, formatDateFromNow(3));
  await expect(phone.getText("You're offline")).toBeVisible();

  await goToDate(phone, formatDateFromNow(2));
  await expect(phone.getText('Eleanor Whitfield')).toBeVisible();
});
