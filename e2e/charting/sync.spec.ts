import { MAX_NOTE_LENGTH } from '../../src/domain/limits';
import { addNote, clockIn, finishVisit } from '../support/chartingSteps';
import { corruptRequests } from '../support/failRequests';
import { openAlerts } from '../support/liveSteps';
import { expect, test } from './fixtures';

test.describe('a visit that is reassigned after an offline clock-in', () => {
  test.beforeEach(async ({ phone, agency, scheduledVisit }) => {
    await phone.updateDevice({ isAirplaneMode: true });
    await clockIn(phone);
    await agency.updateVisit(scheduledVisit, {
      caregiverUid: agency.admin.uid,
    });
  });

  test('stays reassigned, and the caregiver is told that the work became one note', async ({
    phone,
    agency,
    scheduledVisit,
  }) => {
    await finishVisit(phone);

    await phone.updateDevice({ isAirplaneMode: false });

    await expect(phone.getText('Your work was kept as a note')).toBeVisible();
    await expect(
      phone.getText('This visit was given to another caregiver.'),
    ).toBeVisible();
    await expect(phone.getText('You finished')).toBeVisible();
    const visit = await agency.getVisit(scheduledVisit.id);
    expect(visit).toMatchObject({
      status: 'scheduled',
      caregiverUid: agency.admin.uid,
      notes: [{ isConflict: true }],
    });
    // Two clock events, three tasks and two signatures.
    expect(visit.notes[0]!.refusedOperations).toHaveLength(7);
  });

  test("alerts the manager, who reads the caregiver's work", async ({
    phone,
    openPhone,
    agency,
  }) => {
    await finishVisit(phone);
    const managerPhone = await openPhone();
    await managerPhone.signIn(agency.manager, agency);
    await openAlerts(managerPhone);

    await phone.updateDevice({ isAirplaneMode: false });

    await managerPhone.tapCard('Offline work to review');
    await expect(
      managerPhone.getText(`Kept from ${agency.caregiver.displayName}'s phone`),
    ).toBeVisible();
    await expect(managerPhone.getText('Staff signature')).toBeVisible();
  });

  test('still lets the caregiver record the end time', async ({
    phone,
    agency,
    scheduledVisit,
  }) => {
    await phone.updateDevice({ isAirplaneMode: false });

    phone.acceptNextDialog();
    await phone.tapButton('Record end time');

    await expect(phone.getText('You finished')).toBeVisible();
    const { notes } = await agency.getVisit(scheduledVisit.id);
    expect(notes[0]!.refusedOperations).toMatchObject([
      { body: { type: 'clock_in' } },
      { body: { type: 'clock_out' } },
    ]);
  });
});

test('the sync screen explains a rejected note and sends it on a retry', async ({
  phone,
  agency,
  openVisit,
}) => {
  await corruptRequests(phone, '**/notes', {
    text: 'x'.repeat(MAX_NOTE_LENGTH + 1),
  });
  await addNote(phone, 'Ate a full lunch.');
  await phone.tapCard("1 item couldn't be sent");
  await expect(phone.getText(/10000 characters or fewer/)).toBeVisible();
  await expect(phone.getText('Ate a full lunch.')).toBeVisible();
  await phone.page.unrouteAll();

  await phone.tapButton('Try again');

  await expect(phone.getText('Nothing is waiting to be sent')).toBeVisible();
  expect((await agency.getVisit(openVisit.id)).notes).toMatchObject([
    { text: 'Ate a full lunch.' },
  ]);
});
