import { randomUUID } from 'node:crypto';
import { runSql } from '../../dev/stack/database';
import { formatTimeFromNow } from '../../dev/testing/TestAgency';
import {
  captureLoadFailures,
  captureScreen,
  captureSection,
  captureWithText,
  LONG_PATIENT_NAME,
  LONG_STAFF_NAME,
} from '../support/captureScreen';
import { test } from '../support/fixtures';
import {
  createDailySeries,
  fillVisitDetails,
  formatDateFromNow,
  goToDate,
} from '../support/scheduleSteps';

test('manager schedule', async ({ phone, agency }) => {
  const { t } = phone;
  const patient = await agency.createPatient({
    ...LONG_PATIENT_NAME,
    defaultTaskCodes: ['bathing', 'dressing'],
  });
  const substitute = await agency.addMember('caregiver', LONG_STAFF_NAME);
  await createDailySeries(agency, {
    patientId: patient.id,
    caregiverUid: substitute.uid,
  });
  const openVisit = await agency.createVisit();
  await agency.sendClockEvent(openVisit, 'clock_in', { lat: 41.78 });
  await agency.caregiver.api.POST('/visits/{visit_id}/notes', {
    params: { path: { visit_id: openVisit.id } },
    body: {
      id: randomUUID(),
      type: 'fall',
      text: 'Slipped beside the bed. No injury; daughter informed.',
      photoIds: [],
      deviceTime: formatTimeFromNow(0),
      visitVersion: 1,
    },
  });
  await phone.signIn(agency.manager, agency);
  await captureLoadFailures(phone, 'schedule', () => phone.openTab('Schedule'));
  await captureScreen(phone, 'schedule-day');

  await captureLoadFailures(phone, 'schedule-overview', () =>
    phone.tapCard(openVisit.patientName),
  );
  await captureScreen(phone, 'schedule-overview-in-progress');
  await phone.goBack();

  await phone.tapCard(patient.name);
  await captureScreen(phone, 'schedule-overview');
  await phone.tapButton(t('schedule:reassign.action'));
  await captureScreen(phone, 'schedule-reassign');
  await phone.goBack();
  await phone.tapButton(t('actions.edit'));
  await phone.selectOption(t('schedule:scope.following'));
  await captureScreen(phone, 'schedule-edit-series');
  await phone.goBack();
  await phone.tapButton(t('schedule:cancel.title'));
  await captureScreen(phone, 'schedule-cancel');
  await phone.tapButton(t('actions.close'));
  await captureScreen(phone, 'schedule-overview-actions');
  await phone.goBack();

  await phone.selectOption(t('schedule:fields.caregiver'));
  await phone.selectOption(LONG_STAFF_NAME);
  await captureScreen(phone, 'schedule-filtered');
  await phone.tapButton(t('schedule:bulk.title'));
  await phone.selectOption(t('schedule:bulk.ranges.openEnded'));
  await phone
    .getText(t('schedule:bulk.reassign.series', { count: 1 }))
    .waitFor();
  await captureScreen(phone, 'schedule-bulk-change');
  phone.acceptNextDialog();
  await phone.goBack();

  await phone.tapButton(t('schedule:addVisit'));
  await phone.tapButton(t('actions.next'));
  await captureScreen(phone, 'schedule-new-invalid');
  await fillVisitDetails(phone, {
    patientName: patient.name,
    startTime: '16:00',
    endTime: '00:30',
  });
  await captureSection(phone, 'schedule:form.timeSection', 'schedule-new-time');
  await phone.selectOption(t('schedule:repeat.weekly'));
  await phone.getText(t('schedule:repeat.noEndHint')).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'schedule-new-repeat');
  await phone.tapButton(t('actions.next'));
  await phone.selectOption(LONG_STAFF_NAME);
  await captureScreen(phone, 'schedule-new-caregiver');
  await phone.tapButton(t('actions.next'));
  await captureScreen(phone, 'schedule-new-tasks');
});

test('manager schedule states', async ({ phone, agency, server }) => {
  await createDailySeries(agency, { startDate: formatDateFromNow(1) });
  await runSql(
    server.databaseUrl,
    "UPDATE memberships SET status = 'deactivated' WHERE uid = $1",
    [agency.caregiver.uid],
  );
  await phone.signIn(agency.manager, agency);
  await phone.openTab('Schedule');
  await phone.getButton(phone.t('schedule:inactiveAssignee.action')).waitFor();
  await captureScreen(phone, 'schedule-empty');

  const visit = await agency.createVisit({ caregiverUid: agency.manager.uid });
  await phone.tapCard(visit.patientName);
  await captureWithText(
    phone,
    'schedule:overview.work',
    'schedule-overview-own',
  );
});

test('caregiver schedule', async ({ phone, agency }) => {
  const patient = await agency.createPatient(LONG_PATIENT_NAME);
  await createDailySeries(agency, { patientId: patient.id });
  await agency.createVisit();
  await phone.signIn(agency.caregiver, agency);
  await phone.openTab('MySchedule');
  await captureScreen(phone, 'my-schedule');

  await phone.tapButton(phone.t('schedule:week.previous'));
  await captureScreen(phone, 'my-schedule-empty');

  await phone.updateDevice({ isAirplaneMode: true });
  await goToDate(phone, formatDateFromNow(14));
  await captureScreen(phone, 'my-schedule-offline');
});
