/** A signed-in manager's steps. Those that take `patientName` start from a screen with the tab bar. */
import { expect } from './fixtures';
import type { Phone } from './Phone';
import { openPicker } from './scheduleSteps';

export async function openChartReview(phone: Phone, patientName: string) {
  await phone.openMenuEntry('QaQueue');
  await phone.tapCard(patientName);
  await expect(phone.getButton(phone.t('qa:review.approve'))).toBeVisible();
}

/** `section` is a `ChartSection`. */
export async function addSectionComment(
  phone: Phone,
  section: string,
  text: string,
) {
  await phone.tapButton(
    `${phone.t('qa:comment.action')}: ${phone.t(`qa:sections.${section}`)}`,
  );
  await phone.getField(phone.t('qa:comment.label')).fill(text);
  await phone.tapButton(phone.t('qa:comment.submit'));
  await expect(phone.getField(phone.t('qa:comment.label'))).toBeHidden();
  await expect(phone.getText(text)).toBeVisible();
}

export async function returnChart(phone: Phone, comment: string) {
  await phone.tapButton(phone.t('qa:review.return'));
  await phone.getField(phone.t('qa:return.label')).fill(comment);
  await phone.tapButton(phone.t('qa:return.submit'));
  await expect(phone.getField(phone.t('qa:return.label'))).toBeHidden();
}

export async function approveChart(phone: Phone) {
  phone.acceptNextDialog();
  await phone.tapButton(phone.t('qa:review.approve'));
  await expect(phone.getText(phone.t('qa:approval.saved'))).toBeVisible();
}

export async function openVisitVerification(phone: Phone, patientName: string) {
  await phone.openMenuEntry('ExceptionList');
  await phone.tapCard(patientName);
}

/** Completes and saves the open adjustment form. `reasonKey` is a `DefaultReasonKey`. */
export async function attestAdjustment(
  phone: Phone,
  reasonKey: string,
  memo: string,
) {
  await openPicker(phone, 'exceptions:form.reason');
  await phone
    .getByRole('radio', phone.t(`exceptions:reasons.${reasonKey}`))
    .click();
  await phone.getField(phone.t('exceptions:form.memo')).fill(memo);
  await phone
    .getByRole('checkbox', phone.t('exceptions:form.attestation'))
    .click();
  await phone.tapButton(phone.t('exceptions:form.submit'));
  await expect(phone.getText(phone.t('exceptions:form.saved'))).toBeVisible();
}

/** Starts on the visit's verification screen. `end` is in the organisation's time zone. */
export async function closeForgottenClockOut(
  phone: Phone,
  end: { date: string; time: string },
) {
  await phone.tapCard(phone.t('exceptions:actions.manual_clock_out'));
  await phone.pickDateTime(phone.t('exceptions:form.endDate'), end.date);
  await phone.pickDateTime(phone.t('exceptions:form.endTime'), end.time);
  await attestAdjustment(
    phone,
    'no_clock_out',
    'The patient confirmed the end time by phone.',
  );
}
