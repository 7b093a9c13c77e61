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
  captureScreen,
  LONG_PATIENT_NAME,
  LONG_STAFF_NAME,
} from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { startPastVisit, submitPastVisit } from '../support/reviewSetup';
import {
  addSectionComment,
  attestAdjustment,
  openVisitVerification,
} from '../support/reviewSteps';

const FAR_CLOCK_IN = { lat: 41.7655, lng: -72.6805, accuracyM: 60 };

async function captureSection(phone: Phone, text: string, name: string) {
  await phone
    .getText(text)
    .last()
    .evaluate(element => element.scrollIntoView());
  await captureScreen(phone, name);
}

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
  await phone.tapCard(visit.patientName);
  await captureScreen(phone, 'qa-review');
  await captureSection(phone, phone.t('qa:changes.title'), 'qa-review-changes');
  await addSectionComment(phone, 'tasks', 'Did you offer a bed bath?');
  await captureSection(phone, phone.t('qa:sections.tasks'), 'qa-review-tasks');
  await captureSection(phone, phone.t('qa:sections.notes'), 'qa-review-notes');
  await captureSection(phone, phone.t('qa:history.title'), 'qa-review-history');
  await phone.tapButton(phone.t('qa:review.return'));
  await captureScreen(phone, 'qa-return');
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
  await phone.tapCard(visit.patientName);
  await captureScreen(phone, 'exceptions-verification');
  await captureSection(
    phone,
    phone.t('exceptions:location.title'),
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
    phone.t('exceptions:form.reasonSection'),
    'exceptions-form-errors',
  );
  await attestAdjustment(
    phone,
    'no_clock_out',
    'The patient confirmed the end time by phone.',
  );
  await captureSection(
    phone,
    phone.t('exceptions:verification.adjustments'),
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
    phone.t('exceptions:codes.sync_conflict'),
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
    phone.t('exceptions:conflict.converted'),
    'exceptions-conflict-converted',
  );
});

for (const [name, routeName, url] of [
  ['qa-queue', 'QaQueue', '**/qa-queue*'],
  ['exceptions-list', 'ExceptionList', '**/evv-exceptions*'],
] as const) {
  test(`${name} states`, async ({ phone, agency }) => {
    await phone.signIn(agency.manager, agency);
    await phone.page.route(url, async route =>
      route.fulfill({
        response: await route.fetch(),
        status: 500,
        json: { code: 'server_error', message: 'Failed' },
      }),
    );
    await phone.openMenuEntry(routeName);
    await captureSection(phone, phone.t('loadFailed'), `${name}-error`);

    await phone.page.route(url, route => route.abort());
    await phone.tapButton(phone.t('actions.retry'));
    await captureSection(phone, phone.t('offlineTitle'), `${name}-offline`);

    await phone.page.unroute(url);
    await phone.tapButton(phone.t('actions.retry'));
    await expect(phone.getButton(phone.t('actions.retry'))).toBeHidden();
    await captureScreen(phone, `${name}-empty`);
  });
}
