import {
  clockIn,
  clockOut,
  collectSignatures,
  drawSignature,
  finishVisit,
  getSignaturePad,
  startSignOff,
} from '../support/chartingSteps';
import type { Phone } from '../support/Phone';
import { expect, test, waitForStatus } from './fixtures';

function getPatientStrokes(phone: Phone) {
  return getSignaturePad(phone, 'patient').locator('path');
}

test('a routine visit takes five taps and two signatures from Today', async ({
  phone,
  agency,
  scheduledVisit,
}) => {
  const touchCounts = await phone.page.evaluateHandle(() => {
    const counts = { taps: 0, signatures: 0 };
    document.addEventListener(
      'pointerdown',
      ({ target }) => {
        const isOnPad = (target as Element).closest(
          '[data-testid^="signature-pad"]',
        );
        counts[isOnPad ? 'signatures' : 'taps'] += 1;
      },
      { capture: true },
    );
    return counts;
  });

  await clockIn(phone);
  await finishVisit(phone);

  await waitForStatus(agency, scheduledVisit, 'submitted');
  expect(await touchCounts.jsonValue()).toEqual({ taps: 5, signatures: 2 });
});

test('acceptance check 5: "unable to sign" keeps Submit disabled until there is a reason', async ({
  phone,
  agency,
  openVisit,
}) => {
  await startSignOff(phone);

  await phone.getByRole('checkbox', 'Patient unable to sign').click();
  await expect(phone.getButton('Submit reason')).toBeDisabled();
  await phone.getField('Reason').fill('  ');
  await expect(phone.getButton('Submit reason')).toBeDisabled();
  await phone.getByRole('radio', 'Asleep').click();
  await phone.tapButton('Submit reason');
  await drawSignature(phone, 'staff');
  await clockOut(phone);

  const { signatures } = await waitForStatus(agency, openVisit, 'submitted');
  expect(signatures).toMatchObject([
    { signer: 'patient', svgPath: null, unableReason: 'Asleep' },
    { signer: 'staff' },
  ]);
});

test('a single tap is not a signature', async ({ phone, openVisit }) => {
  await startSignOff(phone);

  await getSignaturePad(phone, 'patient').click();
  await phone.tapButton('Next');

  await expect(phone.getText(/too small for a signature/)).toBeVisible();
  await expect(
    phone.getText(`Step 1/2 · ${openVisit.patientName}`),
  ).toBeVisible();
});

test('the strokes survive resizing the pad', async ({
  phone,
  agency,
  openVisit,
}) => {
  await startSignOff(phone);
  await drawSignature(phone, 'patient');
  const svgPath = await getPatientStrokes(phone).getAttribute('d');

  await phone.page.setViewportSize({ width: 844, height: 600 });
  await expect(getPatientStrokes(phone)).toBeVisible();
  await phone.tapButton('Next');
  await drawSignature(phone, 'staff');
  await clockOut(phone);

  const { signatures } = await waitForStatus(agency, openVisit, 'submitted');
  expect(signatures[0]).toMatchObject({ signer: 'patient', svgPath });
});

test('a signature survives a restart', async ({ phone, openVisit }) => {
  await startSignOff(phone);
  await drawSignature(phone, 'patient');
  const svgPath = await getPatientStrokes(phone).getAttribute('d');

  await phone.restartApp();
  await phone.unlockApp();
  await phone.tapCard(openVisit.patientName);
  await phone.tapButton('Complete');

  await expect(getPatientStrokes(phone)).toHaveAttribute('d', svgPath!);
});

test('the patient signs again after a task has changed', async ({
  phone,
  openVisit,
}) => {
  await startSignOff(phone);
  await drawSignature(phone, 'patient');
  await phone.goBack();

  await phone.getByRole('radio', 'Bathing: Not done').click();
  await phone.getByRole('radio', 'Ran out of time').click();
  await phone.tapButton('Save');
  await phone.tapButton('Complete');
  await phone.tapButton('Next');

  await expect(
    phone.getText(`Step 1/2 · ${openVisit.patientName}`),
  ).toBeVisible();
  await expect(phone.getText(/changed after it was signed/)).toBeVisible();
  await expect(getPatientStrokes(phone)).toHaveCount(0);
});

test('the patient signs again when the clock-out is an hour later', async ({
  phone,
  openVisit,
}) => {
  await startSignOff(phone);
  await drawSignature(phone, 'patient');

  await phone.updateDevice({ isAirplaneMode: true, clockErrorMs: 60 * 60_000 });
  await phone.restartApp();
  await phone.unlockApp();
  await phone.tapCard(openVisit.patientName);
  await phone.tapButton('Complete');

  await expect(phone.getText(/changed after it was signed/)).toBeVisible();
  await expect(getPatientStrokes(phone)).toHaveCount(0);
});

test('a clock-out without a position is submitted with a reason', async ({
  phone,
  agency,
  openVisit,
}) => {
  await startSignOff(phone);
  await collectSignatures(phone);
  await phone.updateDevice({ location: 'unavailable' });

  await phone.tapButton('Clock out and submit');
  await phone.getByRole('radio', 'Location is off').click();
  await phone.tapButton('Save clock-out');

  await expect(phone.getText('Visit complete')).toBeVisible();
  const { evvEvents } = await waitForStatus(agency, openVisit, 'submitted');
  expect(evvEvents[1]).toMatchObject({
    type: 'clock_out',
    locationMissingReason: 'Location is off',
  });
});
