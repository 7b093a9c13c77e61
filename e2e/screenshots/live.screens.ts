import { randomUUID } from 'node:crypto';
import {
  formatTimeFromNow,
  requireData,
  type TestAgency,
} from '../../dev/testing/TestAgency';
import type { Visit } from '../../src/types/api';
import {
  captureLoadFailures,
  captureScreen,
  LONG_PATIENT_NAME,
  LONG_STAFF_NAME,
} from '../support/captureScreen';
import { failRequests } from '../support/failRequests';
import { expect, test } from '../support/fixtures';
import {
  addPhoneNumber,
  createAgencyTask,
  openAlerts,
  POSITION_2_KM_FROM_HOME,
} from '../support/liveSteps';
import type { Phone } from '../support/Phone';

const LONG_TASK_TITLE =
  'Bring the signed care plan and the new medication list back to the office';

async function scrollToSection(phone: Phone, titleKey: string) {
  await phone
    .getByRole('heading', new RegExp(`^${phone.t(`dashboard:${titleKey}`)}`))
    .evaluate(heading => heading.scrollIntoView());
}

async function openFullList(phone: Phone, listName: string) {
  const title = phone.t(`dashboard:lists.${listName}.title`);
  await phone.tapButton(new RegExp(`^${phone.t('actions.seeAll')}: ${title}`));
}

function reportEvent(
  agency: TestAgency,
  visit: Visit,
  type: 'fall' | 'incident',
) {
  return requireData(
    agency.caregiver.api.POST('/visits/{visit_id}/notes', {
      params: { path: { visit_id: visit.id } },
      body: {
        id: randomUUID(),
        type,
        text: 'Slipped beside the bed.',
        photoIds: [],
        deviceTime: formatTimeFromNow(0),
        visitVersion: visit.version,
      },
    }),
  );
}

test('dashboard', async ({ phone, agency }) => {
  const member = await agency.addMember('caregiver', LONG_STAFF_NAME);
  await addPhoneNumber(agency, member);
  await addPhoneNumber(agency, agency.caregiver);
  const patient = await agency.createPatient(LONG_PATIENT_NAME);
  const longNames = { patientId: patient.id, caregiverUid: member.uid };
  const scheduledStart = formatTimeFromNow(-80);
  const clockInTime = { deviceTime: scheduledStart };
  const finishedVisit = await agency.createVisit({ scheduledStart });
  await agency.sendClockEvent(finishedVisit, 'clock_in', clockInTime);
  await agency.submitVisit(finishedVisit);
  const flaggedVisit = await agency.createVisit({
    scheduledStart,
    ...longNames,
  });
  await agency.sendClockEvent(
    flaggedVisit,
    'clock_in',
    { ...clockInTime, ...POSITION_2_KM_FROM_HOME },
    member,
  );
  const openVisit = await agency.createVisit();
  await agency.sendClockEvent(openVisit, 'clock_in');
  for (const type of ['fall', 'incident', 'incident', 'fall'] as const) {
    await reportEvent(agency, openVisit, type);
  }
  await agency.createVisit({ scheduledStart, ...longNames });
  for (const minuteCount of [-40, -30, -20]) {
    await agency.createVisit({
      scheduledStart: formatTimeFromNow(minuteCount),
    });
  }
  await agency.createVisit({ caregiverUid: agency.admin.uid });
  await createAgencyTask(agency, { dueAt: scheduledStart });

  await phone.signIn(agency.admin, agency);
  await captureScreen(phone, 'dashboard');
  for (const listName of ['late', 'incidents', 'in_progress']) {
    await scrollToSection(phone, `lists.${listName}.title`);
    await captureScreen(phone, `dashboard-${listName}`);
  }
  await scrollToSection(phone, 'verification.title');
  await captureScreen(phone, 'dashboard-verification');
  for (const listName of ['late', 'incidents']) {
    await captureLoadFailures(phone, `dashboard-${listName}`, () =>
      openFullList(phone, listName),
    );
    await captureScreen(phone, `dashboard-${listName}-all`);
    await phone.goBack();
  }
  await openAlerts(phone);
  await captureScreen(phone, 'alerts-manager');
});

test('empty states', async ({ phone, agency }) => {
  await captureLoadFailures(
    phone,
    'dashboard',
    async () => {
      await phone.signIn(agency.admin, agency);
      // Meanwhile the WebSocket connects, which refetches the dashboard.
      await openAlerts(phone);
      await captureScreen(phone, 'alerts-empty');
      await phone.goBack();
    },
    '**/api/dashboard',
  );
  await captureScreen(phone, 'dashboard-setup');
  await scrollToSection(phone, 'lists.in_progress.title');
  await captureScreen(phone, 'dashboard-empty');
  await phone.openMenuEntry('TaskList');
  await captureScreen(phone, 'tasks-empty');
});

test('error and offline states', async ({ phone, agency }) => {
  await failRequests(phone, /\/api\/tasks/);
  await phone.signIn(agency.manager, agency);
  await phone.openMenuEntry('TaskList');
  await captureScreen(phone, 'tasks-error');
  await phone.goBack();
  await phone.openTab('Dashboard');
  await phone.updateDevice({ isAirplaneMode: true });
  await openAlerts(phone);
  await captureScreen(phone, 'alerts-offline');
});

test("a manager's tasks", async ({ phone, agency }) => {
  const member = await agency.addMember('caregiver', LONG_STAFF_NAME);
  const patient = await agency.createPatient(LONG_PATIENT_NAME);
  const visit = await agency.createVisit({
    patientId: patient.id,
    caregiverUid: member.uid,
  });
  await createAgencyTask(agency);
  await createAgencyTask(agency, {
    title: LONG_TASK_TITLE,
    assigneeUid: member.uid,
    dueAt: formatTimeFromNow(-60),
    visitId: visit.id,
  });

  await phone.signIn(agency.manager, agency);
  await phone.openMenuEntry('TaskList');
  await captureScreen(phone, 'tasks');
  await phone.tapButton(phone.t('tasks:form.createTitle'));
  await phone.tapButton(phone.t('tasks:form.submit'));
  await captureScreen(phone, 'tasks-form-errors');
  await phone.goBack();
  await phone.tapCard(LONG_TASK_TITLE);
  await captureScreen(phone, 'tasks-detail');
  await phone.tapButton(phone.t('tasks:form.editTitle'));
  await captureScreen(phone, 'tasks-edit');
  await phone.tapButton(new RegExp(`^${phone.t('tasks:fields.visit')}`));
  await captureScreen(phone, 'tasks-visit-picker');
});

test("a caregiver's tasks and banner", async ({ phone, agency }) => {
  await phone.signIn(agency.caregiver, agency);
  await phone.openTab('MyTasks');
  await captureScreen(phone, 'tasks-own-empty');

  const visit = await agency.createVisit();
  const task = await createAgencyTask(agency);
  await createAgencyTask(agency, {
    title: LONG_TASK_TITLE,
    dueAt: formatTimeFromNow(-60),
    visitId: visit.id,
  });
  await expect(phone.getText(LONG_TASK_TITLE)).toBeVisible();
  await captureScreen(phone, 'alerts-banner');

  await expect(phone.getButton(phone.t('alerts:dismiss'))).toBeHidden();
  await phone.updateDevice({ isAirplaneMode: true });
  phone.acceptNextDialog();
  await phone.getByRole('checkbox', task.title).click();
  await expect(phone.getText(phone.t('tasks:status.pending'))).toBeVisible();
  await captureScreen(phone, 'tasks-own-offline');
});
