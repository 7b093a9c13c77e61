import { stallRequests } from '../support/stallRequests';
import { expect, test } from './fixtures';

test('a tap on a task shows its result while the request is unanswered', async ({
  phone,
  openVisit,
}) => {
  const taskName = phone.t(`taskCodes.${openVisit.tasks[0]!.code}`);
  const doneOption = phone.getByRole('radio', `${taskName}: Done`);
  const abandonedUrls = await stallRequests(phone);

  await doneOption.click();

  await expect(doneOption).toBeChecked();
  expect(abandonedUrls).toEqual([]);
});

test('a cold start shows Today while every request is unanswered', async ({
  phone,
  scheduledVisit,
}) => {
  const abandonedUrls = await stallRequests(phone);

  await phone.restartApp();
  await phone.unlockApp();

  await expect(phone.getText(scheduledVisit.patientName)).toBeVisible();
  expect(abandonedUrls).toEqual([]);
});
