import {
  formatTimeFromNow,
  requireData,
  type TestAgency,
} from '../../dev/testing/TestAgency';
import { expect, test } from '../support/fixtures';
import { createAgencyTask } from '../support/liveSteps';

async function listTasks(agency: TestAgency) {
  return (await requireData(agency.manager.api.GET('/tasks'))).items;
}

test('a task that was completed offline reaches the office after reconnecting', async ({
  agency,
  phone,
}) => {
  const task = await createAgencyTask(agency);
  await phone.signIn(agency.caregiver, agency);
  await phone.openTab('MyTasks');
  const checkbox = phone.getByRole('checkbox', task.title);
  await expect(checkbox).toBeVisible();
  await phone.updateDevice({ isAirplaneMode: true });

  phone.acceptNextDialog();
  await checkbox.click();

  await expect(phone.getText('Done, waiting to send')).toBeVisible();
  expect(await listTasks(agency)).toMatchObject([{ status: 'open' }]);

  await phone.updateDevice({ isAirplaneMode: false });

  await expect
    .poll(() => listTasks(agency))
    .toMatchObject([{ status: 'done' }]);
});

test('a caregiver finds a completed task under Done', async ({
  agency,
  phone,
}) => {
  const task = await createAgencyTask(agency);
  await requireData(
    agency.caregiver.api.POST('/tasks/{task_id}/complete', {
      params: { path: { task_id: task.id } },
      body: { deviceTime: formatTimeFromNow(0) },
    }),
  );
  await phone.signIn(agency.caregiver, agency);
  await phone.openTab('MyTasks');

  await phone.selectOption('Done');

  await expect(phone.getByRole('checkbox', task.title)).toBeChecked();
});

test("Today's overdue count opens only the overdue tasks", async ({
  agency,
  phone,
}) => {
  await createAgencyTask(agency, {
    title: 'Due later',
    dueAt: formatTimeFromNow(60),
  });
  await createAgencyTask(agency, {
    title: 'Due earlier',
    dueAt: formatTimeFromNow(-60),
  });
  await phone.signIn(agency.caregiver, agency);

  await phone.tapCard('Overdue task');

  await expect(phone.getText(/^Due (earlier|later)$/)).toHaveText([
    'Due earlier',
  ]);
});

test('a manager assigns a task about a visit', async ({ agency, phone }) => {
  const visit = await agency.createVisit();
  await phone.signIn(agency.manager, agency);
  await phone.openMenuEntry('TaskList');
  await phone.tapButton('New task');

  await phone.getField('What needs doing').fill('Bring the new care plan');
  await phone.tapButton(/^Assigned to/);
  await phone.getByRole('radio', /Carla Jiménez/).click();
  await phone.tapButton(/^Related visit/);
  await phone.getByRole('radio', /Eleanor Whitfield/).click();
  await phone.tapButton('Save task');

  await expect(
    phone.getByRole('checkbox', 'Bring the new care plan'),
  ).toBeVisible();
  expect(await listTasks(agency)).toMatchObject([
    { assigneeUid: agency.caregiver.uid, visitId: visit.id },
  ]);
});
