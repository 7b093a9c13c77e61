import {
  addNote,
  clockIn,
  finishVisit,
  openChartTab,
  resubmitChart,
  writeNoteDraft,
} from '../support/chartingSteps';
import { expect, tapThreeTimes, test, waitForStatus } from './fixtures';

test('acceptance check 4: a pending task blocks completion and is highlighted', async ({
  phone,
  agency,
  openVisit,
}) => {
  await phone.page.setViewportSize({ width: 360, height: 640 });
  await phone.getByRole('radio', 'Bathing: Done').click();
  await phone.getByRole('radio', 'Dressing: Done').click();
  await openChartTab(phone, 'Notes');

  await phone.tapButton('Complete');

  await expect(
    phone.getText('Finish the highlighted task first.'),
  ).toBeVisible();
  await expect(phone.getText('Choose what happened')).toBeInViewport();
  await expect(
    phone.getByRole('radio', 'Meal preparation: Done'),
  ).toBeInViewport();
  expect((await agency.getVisit(openVisit.id)).status).toBe('in_progress');
});

test('a refused task is saved only with a reason', async ({
  phone,
  agency,
  openVisit,
}) => {
  await phone.getByRole('radio', 'Bathing: Refused').click();
  await phone.tapButton('Save');
  await expect(phone.getText('Fill this in.')).toBeVisible();

  await phone.getByRole('radio', 'Too tired').click();
  await phone.tapButton('Save');
  await finishVisit(phone);

  const { tasks } = await waitForStatus(agency, openVisit, 'submitted');
  expect(tasks).toMatchObject([
    { result: 'refused', note: 'Too tired' },
    { result: 'done' },
    { result: 'done' },
  ]);
});

test('three taps on Save note record one note', async ({
  phone,
  agency,
  openVisit,
}) => {
  await writeNoteDraft(phone, 'Ate a full lunch.');

  await tapThreeTimes(phone.getButton('Save note'));
  await openChartTab(phone, 'Tasks');
  await finishVisit(phone);

  const { notes } = await waitForStatus(agency, openVisit, 'submitted');
  expect(notes).toMatchObject([{ text: 'Ate a full lunch.' }]);
});

test('a note can be marked as entered in error', async ({
  phone,
  agency,
  openVisit,
}) => {
  await addNote(phone, 'Meant for another patient.', 'observation');

  phone.acceptNextDialog();
  await phone.tapButton('Mark as entered in error');

  await expect
    .poll(async () => (await agency.getVisit(openVisit.id)).notes)
    .toMatchObject([{ type: 'observation', isEnteredInError: true }]);
});

test('an unsaved note blocks completion', async ({ phone, openVisit }) => {
  await phone.tapButton('Mark remaining done');
  await writeNoteDraft(phone, 'Left ankle is swollen.');
  await phone.tapButton('Close');
  await phone.goBack();
  await phone.tapCard(openVisit.patientName);

  await phone.tapButton('Complete');

  await expect(phone.getText('Save or discard your note first.')).toBeVisible();
  await expect(phone.getText('Left ankle is swollen.')).toBeVisible();
});

test('the clock-in and the note draft come back after the app is killed with the camera open', async ({
  phone,
  scheduledVisit,
}) => {
  await phone.updateDevice({ isAirplaneMode: true });
  await clockIn(phone);
  await writeNoteDraft(phone, 'Bruise on the left arm.', 'incident');
  await phone.tapButton('Add photo');

  await phone.restartApp();
  await phone.unlockApp();
  await phone.tapCard(scheduledVisit.patientName);
  await expect(phone.getText(/^Clocked in at/)).toBeVisible();
  await openChartTab(phone, 'Notes');
  await phone.tapButton('Continue note');

  await expect(phone.getField('What happened?')).toHaveValue(
    'Bruise on the left arm.',
  );
  await expect(phone.getByRole('radio', 'Incident')).toBeChecked();
});

test('an unsent discontinuation stays after the agenda is fetched again', async ({
  phone,
  openVisit,
}) => {
  await openChartTab(phone, 'Medications');
  await phone.tapButton('Add medication');
  await phone.getField('Medication name').fill('Metformin');
  await phone.getField('Dose').fill('500 mg');
  await phone.getByRole('radio', 'By mouth').click();
  await phone.getByRole('radio', 'Twice a day').click();
  const medicationUrl = `**/visits/${openVisit.id}/medications/*`;
  const creation = phone.page.waitForResponse(medicationUrl);
  await phone.tapButton('Save');
  await creation;
  await expect(phone.getText('Waiting to send')).toBeHidden();
  await phone.page.route(medicationUrl, route => route.abort());
  await phone.updateDevice({ isAirplaneMode: true });
  await phone.tapButton(/^Edit Metformin/);
  await phone.getByRole('radio', 'Discontinued').click();
  await phone.tapButton('Save');

  // The browser has no pull gesture. Reconnecting runs the same `synchroniseNow`.
  const refresh = phone.page.waitForResponse('**/visits/agenda');
  await phone.updateDevice({ isAirplaneMode: false });
  const { patients } = await (await refresh).json();

  expect(patients[0].medications).toMatchObject([{ status: 'active' }]);
  await expect(phone.getText('Discontinued')).toBeVisible();
  await expect(phone.getText('Waiting to send')).toBeVisible();
});

test('a chart comes back for a task that the office added meanwhile', async ({
  phone,
  agency,
  scheduledVisit,
}) => {
  await phone.updateDevice({ isAirplaneMode: true });
  await clockIn(phone);
  await agency.updateVisit(scheduledVisit, {
    taskCodes: [...scheduledVisit.tasks.map(task => task.code), 'laundry'],
  });
  await finishVisit(phone);

  await phone.updateDevice({ isAirplaneMode: false });
  await expect(phone.getText(/because the office added a task/)).toBeVisible();
  await phone.getByRole('radio', 'Laundry: Done').click();
  await resubmitChart(phone);

  await expect
    .poll(() => agency.getVisit(scheduledVisit.id))
    .toMatchObject({ status: 'submitted', submissionCount: 2 });
});

test('a visit that is reassigned while it is open says so, without a request for it', async ({
  phone,
  agency,
  scheduledVisit,
}) => {
  const colleague = await agency.addMember('caregiver', 'Dana Okafor');
  const requestedUrls: string[] = [];
  phone.page.on('request', request => requestedUrls.push(request.url()));
  await phone.tapCard(scheduledVisit.patientName);
  await phone.updateDevice({ isAirplaneMode: true });

  await agency.updateVisit(scheduledVisit, { caregiverUid: colleague.uid });
  await phone.updateDevice({ isAirplaneMode: false });

  await expect(
    phone.getText('This visit is no longer on your list'),
  ).toBeVisible();
  expect(requestedUrls.filter(url => url.includes(scheduledVisit.id))).toEqual(
    [],
  );
});
