/** A signed-in caregiver's steps. */
import { expect } from './fixtures';
import type { Phone } from './Phone';

type Signer = 'patient' | 'staff';

/** Points of a signature, as fractions of the pad's width and height. */
const SIGNATURE_POINTS = [
  [0.2, 0.2],
  [0.25, 0.75],
  [0.38, 0.4],
  [0.45, 0.7],
  [0.58, 0.45],
  [0.88, 0.6],
] as const;

/** Starts on Today or Visit detail, and ends on the chart. */
export async function clockIn(phone: Phone) {
  await phone.getButton(phone.t('charting:clock.clockIn')).first().click();
  await expect(
    phone.getButton(phone.t('charting:chart.complete')),
  ).toBeVisible();
}

export async function openChartTab(
  phone: Phone,
  name: 'Overview' | 'Tasks' | 'Diagnoses' | 'Medications' | 'Notes',
) {
  const label = phone.t(`charting:chart.tabs.Chart${name}`);
  await phone.getByRole('tab', new RegExp(`^${label}`)).click();
}

/** Leaves the note's sheet open. */
export async function writeNoteDraft(
  phone: Phone,
  text: string,
  type = 'note',
) {
  await openChartTab(phone, 'Notes');
  await phone.tapButton(phone.t('charting:notes.add'));
  await phone.getByRole('radio', phone.t(`noteTypes.${type}`)).click();
  await phone.getField(phone.t('charting:notes.text')).fill(text);
}

/** Starts on the note's sheet, and waits for the thumbnail of photo `number`. */
export async function addPhoto(phone: Phone, number: number) {
  await phone.tapButton(phone.t('sync:photos.add'));
  await expect(
    phone.getButton(phone.t('sync:photos.position', { number, total: number })),
  ).toBeVisible();
}

export async function saveNoteDraft(phone: Phone) {
  await phone.tapButton(phone.t('charting:notes.save'));
  await expect(phone.getField(phone.t('charting:notes.text'))).toBeHidden();
}

export async function addNote(phone: Phone, text: string, type = 'note') {
  await writeNoteDraft(phone, text, type);
  await saveNoteDraft(phone);
}

export function getSignaturePad(phone: Phone, signer: Signer) {
  return phone.page.getByTestId(`signature-pad-${signer}`);
}

export async function drawSignature(phone: Phone, signer: Signer) {
  const { mouse } = phone.page;
  const pad = getSignaturePad(phone, signer);
  await pad.evaluate(element => element.scrollIntoView({ block: 'nearest' }));
  await pad.hover({ position: { x: 30, y: 110 } });
  const { x, y, width, height } = (await pad.boundingBox())!;
  await mouse.down();
  for (const [widthFraction, heightFraction] of SIGNATURE_POINTS) {
    await mouse.move(x + width * widthFraction, y + height * heightFraction);
  }
  await mouse.up();
}

async function markRemainingTasksDone(phone: Phone) {
  const button = phone.getButton(phone.t('charting:tasks.markRemainingDone'));
  await button.click();
  await expect(button).toBeDisabled();
}

/** Starts on the chart's task tab with a task pending, and ends on the patient's step. */
export async function startSignOff(phone: Phone) {
  await markRemainingTasksDone(phone);
  await phone.tapButton(phone.t('charting:chart.complete'));
}

/** Starts on the patient's step, and ends before the tap that clocks out. */
export async function collectSignatures(phone: Phone) {
  await drawSignature(phone, 'patient');
  await phone.tapButton(phone.t('actions.next'));
  await drawSignature(phone, 'staff');
}

async function submitChart(phone: Phone, buttonKey: string) {
  await phone.tapButton(phone.t(buttonKey));
  await expect(
    phone.getText(phone.t('charting:visit.submittedTitle')),
  ).toBeVisible();
}

export function clockOut(phone: Phone) {
  return submitChart(phone, 'charting:signOff.submit');
}

/** Starts on the chart's task tab with a task pending, and ends on the read-only visit. */
export async function finishVisit(phone: Phone) {
  await startSignOff(phone);
  await collectSignatures(phone);
  await clockOut(phone);
}

/** Starts on a returned chart, and ends on the read-only visit. */
export async function resubmitChart(phone: Phone) {
  await phone.tapButton(phone.t('charting:chart.signAndResubmit'));
  await drawSignature(phone, 'staff');
  await submitChart(phone, 'charting:signOff.resubmit');
}
