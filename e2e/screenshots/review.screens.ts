import { randomUUID } from 'node:crypto';
import {
  formatTimeFromNow,
  HOME_POSITION,
  requireData,
  SIGNATURE_PATH,
  type TestAgency,
} from '../../dev/testing/TestAgency';
import type { Visit } from '../../src/types/api';
import {
  captureLoadFailures,
  captureScreen,
  captureSection,
  captureWithText,
  LONG_PATIENT_NAME,
  LONG_STAFF_NAME,
} from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { startPastVisit, submitPastVisit } from '../support/reviewSetup';
import {
  addSectionComment,
  attestAdjustment,
  openVisitVerification,
} from '../support/reviewSteps';

const FAR_CLOCK_IN = { lat: 41.7655, lng: -72.6805, accuracyM: 60 };

/** Sends a refused task, a fall with a photo and a staff signature, whether or not the visit accepts them. */
async function sendChartEdits(
  { caregiver: { api } }: TestAgency,
  visit: Visit,
) {
  const path = { visit_id: visit.id };
  const operation = {
    deviceTime: formatTimeFromNow(-30),
    visitVersion: visit.version,
  };
  await api.PUT('/visits/{visit_id}/tasks/{code}', {
    params: { path: { ...path, code: 'bathing' } },
    body: {
      ...operation,
      result: 'refused',
      note: 'Too tired after the fall.',
    },
  });
  await api.POST('/visits/{visit_id}/notes', {
    params: { path },
    body: {
      ...operation,
      id: randomUUID(),
      type: 'fall',
      text: 'Slipped beside the bed. Small bruise on the left arm; her daughter was called.',
      photoIds: [randomUUID()],
    },
  });
  await api.POST('/visits/{visit_id}/signatures', {
    params: { path },
    body: { ...operation, signer: 'staff', svgPath: SIGNATURE_PATH },
  });
}

test.beforeEach(async ({ agency }) => {
  agency.caregiver = await agency.addMember('caregiver', LONG_STAFF_NAME);
});

test('QA review', async ({ phone, agency }) => {
  const visit = await submitPastVisit(
    agency,
    5,
    LONG_PATIENT_NAME,
    FAR_CLOCK_IN,
  );
  const params = { path: { visit_id: visit.id } };
  await requireData(
    agency.manager.api.POST('/visits/{visit_id}/return', {
      params,
      body: { comment: 'Please chart the fall.' },
    }),
  );
  await sendChartEdits(agency, visit);
  await requireData(
    agency.caregiver.api.POST('/visits/{visit_id}/resubmit', {
      params,
      body: { deviceTime: formatTimeFromNow(0), visitVersion: visit.version },
    }),
  );
  await submitPastVisit(agency, 3);
  await phone.signIn(agency.manager, agency);

  await phone.openMenuEntry('QaQueue');
  await captureScreen(phone, 'qa-queue');
  await captureLoadFailures(phone, 'qa-review', () =>
    phone.tapCard(visit.patientName),
  );
  await captureScreen(phone, 'qa-review');
  await captureSection(phone, 'qa:changes.title', 'qa-review-changes');
  await captureSection(phone, 'qa:sections.times', 'qa-review-times');
  await addSectionComment(phone, 'tasks', 'Did you offer a bed bath?');
  await captureSection(phone, 'qa:sections.tasks', 'qa-review-tasks');
  await captureSection(phone, 'qa:sections.notes', 'qa-review-notes');
  await captureSection(phone, 'qa:history.title', 'qa-review-history');
  await phone.tapButton(phone.t('qa:review.return'));
  await captureScreen(phone, 'qa-return');
  await phone.tapButton(phone.t('qa:return.submit'));
  await expect(phone.getText('Eleanor Whitfield').first()).toBeVisible();
  await phone.goBack();
  await phone.getByRole('radio', phone.t('qa:queue.returned.label')).click();
  await captureWithText(phone, 'visitStatus.returned', 'qa-queue-returned');
});

test('exceptions', async ({ phone, agency }) => {
  await submitPastVisit(agency, 8, { lat: null, lng: null });
  const visit = await startPastVisit(
    agency,
    5,
    LONG_PATIENT_NAME,
    FAR_CLOCK_IN,
  );
  await phone.signIn(agency.manager, agency);

  await phone.openMenuEntry('ExceptionList');
  await captureScreen(phone, 'exceptions-list');
  await phone.tapButton(phone.t('exceptions:list.addPaperVisit'));
  await captureScreen(phone, 'exceptions-paper-visit');
  await phone.goBack();
  await captureLoadFailures(phone, 'exceptions-verification', () =>
    phone.tapCard(visit.patientName),
  );
  await captureScreen(phone, 'exceptions-verification');
  await captureSection(
    phone,
    'exceptions:location.title',
    'exceptions-diagram',
  );
  await phone.tapCard(phone.t('exceptions:actions.acknowledgement'));
  await captureScreen(phone, 'exceptions-acknowledgement');
  await phone.goBack();
  await phone.tapCard(phone.t('exceptions:actions.manual_clock_out'));
  await captureScreen(phone, 'exceptions-clock-out');
  await phone.tapButton(phone.t('exceptions:form.submit'));
  await captureSection(
    phone,
    'exceptions:form.reasonSection',
    'exceptions-form-errors',
  );
  await attestAdjustment(
    phone,
    'no_clock_out',
    'The patient confirmed the end time by phone.',
  );
  await captureSection(
    phone,
    'exceptions:verification.adjustments',
    'exceptions-adjustments',
  );
});

test('conflict note', async ({ phone, agency }) => {
  const visit = await agency.createVisit();
  const params = { path: { visit_id: visit.id } };
  await requireData(
    agency.manager.api.POST('/visits/{visit_id}/cancel', {
      params,
      body: { reason: 'Family visit' },
    }),
  );
  const sendClockEvent = (
    type: 'clock_in' | 'clock_out',
    minuteCount: number,
  ) =>
    agency.caregiver.api.POST('/visits/{visit_id}/evv', {
      params,
      body: {
        type,
        ...HOME_POSITION,
        deviceTime: formatTimeFromNow(minuteCount),
        visitVersion: visit.version,
      },
    });
  await sendClockEvent('clock_in', -80);
  await sendChartEdits(agency, visit);
  await sendClockEvent('clock_out', -5);
  await phone.signIn(agency.manager, agency);

  await openVisitVerification(phone, visit.patientName);
  await captureSection(
    phone,
    'exceptions:codes.sync_conflict',
    'exceptions-conflict',
  );
  await phone.tapButton(phone.t('exceptions:actions.conflict_conversion'));
  await captureScreen(phone, 'exceptions-conflict-conversion');
  await attestAdjustment(
    phone,
    'no_connection',
    'The cancellation never reached the phone.',
  );
  await captureSection(
    phone,
    'exceptions:conflict.converted',
    'exceptions-conflict-converted',
  );
});

for (const [name, routeName] of [
  ['qa-queue', 'QaQueue'],
  ['exceptions-list', 'ExceptionList'],
] as const) {
  test(`${name} states`, async ({ phone, agency }) => {
    await phone.signIn(agency.manager, agency);
    await captureLoadFailures(phone, name, () =>
      phone.openMenuEntry(routeName),
    );
    await captureScreen(phone, `${name}-empty`);
  });
}
