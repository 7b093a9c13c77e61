import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { Schemas, Visit } from '../../src/types/api';
import {
  formatTimeFromNow,
  HOME_POSITION,
  requireData,
  SIGNATURE_PATH,
  type TestUser,
} from '../testing/TestAgency';
import {
  assertRefused,
  type ContractAgency,
  testOnBothServers,
} from './testOnBothServers';

function buildOperationFields(visit: Visit) {
  return { deviceTime: formatTimeFromNow(0), visitVersion: visit.version };
}

function buildParams(visit: Visit) {
  return { path: { visit_id: visit.id } };
}

function sendClockEvent(
  user: TestUser,
  visit: Visit,
  fields: Partial<Schemas['EvvEventRequest']> = {},
) {
  return user.api.POST('/visits/{visit_id}/evv', {
    params: buildParams(visit),
    body: {
      ...buildOperationFields(visit),
      ...HOME_POSITION,
      type: 'clock_in',
      ...fields,
    },
  });
}

async function createVisitInProgress(agency: ContractAgency) {
  return agency.sendClockEvent(
    await agency.createVisit({ taskCodes: ['bathing'] }),
    'clock_in',
  );
}

async function createSubmittedVisit(agency: ContractAgency) {
  return agency.submitVisit(await createVisitInProgress(agency));
}

function returnChart(
  { manager }: ContractAgency,
  visit: Visit,
  comment: string,
) {
  return manager.api.POST('/visits/{visit_id}/return', {
    params: buildParams(visit),
    body: { comment },
  });
}

testOnBothServers(test => {
  test("the agenda has the caller's visits in start order", async agency => {
    const laterVisit = await agency.createVisit({
      scheduledStart: formatTimeFromNow(60),
    });
    const earlierVisit = await agency.createVisit();
    await agency.createVisit({ caregiverUid: agency.manager.uid });

    const agenda = await requireData(
      agency.caregiver.api.GET('/visits/agenda'),
    );

    assert.deepEqual(
      agenda.visits.map(({ id }) => id),
      [earlierVisit.id, laterVisit.id],
    );
    assert.equal(agenda.patients.length, 2);
  });

  test('a clock-in at the home starts the visit without an exception', async agency => {
    const visit = await createVisitInProgress(agency);

    assert.equal(visit.status, 'in_progress');
    assert.deepEqual(visit.evvExceptions, []);
  });

  test('a clock-in 2 km away is saved with an exception', async agency => {
    const visit = await agency.createVisit();

    const { data } = await sendClockEvent(agency.caregiver, visit, {
      lat: HOME_POSITION.lat + 0.018,
    });

    assert.deepEqual(data?.evvExceptions, [
      { code: 'outside_geofence', isAcknowledged: false },
    ]);
  });

  test('a clock-in without a position needs a reason', async agency => {
    const visit = await agency.createVisit();

    const result = await sendClockEvent(agency.caregiver, visit, {
      lat: null,
      lng: null,
    });

    assertRefused(result, 422, 'validation_failed');
  });

  test('a clock-in before the window is refused', async agency => {
    const visit = await agency.createVisit({
      scheduledStart: formatTimeFromNow(45),
    });

    assertRefused(
      await sendClockEvent(agency.caregiver, visit),
      422,
      'clock_in_too_early',
    );
  });

  test('only the assigned caregiver can clock in', async agency => {
    const visit = await agency.createVisit();

    assertRefused(
      await sendClockEvent(agency.manager, visit),
      403,
      'forbidden',
    );
  });

  test('the dashboard has the late visits and those in progress', async agency => {
    const lateVisit = await agency.createVisit({
      scheduledStart: formatTimeFromNow(-20),
    });
    const startedVisit = await createVisitInProgress(agency);

    const dashboard = await requireData(agency.manager.api.GET('/dashboard'));

    assert.deepEqual(
      dashboard.lateVisits.map(({ id }) => id),
      [lateVisit.id],
    );
    assert.deepEqual(
      dashboard.inProgressVisits.map(({ id }) => id),
      [startedVisit.id],
    );
  });

  test('a pending task blocks the clock-out', async agency => {
    const visit = await createVisitInProgress(agency);

    const result = await sendClockEvent(agency.caregiver, visit, {
      type: 'clock_out',
    });

    assertRefused(result, 422, 'tasks_incomplete');
  });

  test('a missing signature blocks the clock-out', async agency => {
    const visit = await createVisitInProgress(agency);
    await agency.caregiver.api.PUT('/visits/{visit_id}/tasks/{code}', {
      params: { path: { visit_id: visit.id, code: 'bathing' } },
      body: { ...buildOperationFields(visit), result: 'done' },
    });

    const result = await sendClockEvent(agency.caregiver, visit, {
      type: 'clock_out',
    });

    assertRefused(result, 422, 'signatures_missing');
  });

  test('a repeated idempotency key returns the first record', async agency => {
    const visit = await agency.createVisit();
    const request = {
      params: buildParams(visit),
      headers: { 'Idempotency-Key': randomUUID() },
      body: {
        ...buildOperationFields(visit),
        ...HOME_POSITION,
        type: 'clock_in' as const,
      },
    };
    const first = await requireData(
      agency.caregiver.api.POST('/visits/{visit_id}/evv', request),
    );

    const replay = await agency.caregiver.api.POST(
      '/visits/{visit_id}/evv',
      request,
    );

    assert.equal(replay.response.status, 201);
    assert.deepEqual(replay.data?.evvEvents, first.evvEvents);
  });

  test('a charted diagnosis returns the updated patient', async agency => {
    const visit = await createVisitInProgress(agency);

    const { data } = await agency.caregiver.api.PUT(
      '/visits/{visit_id}/diagnoses/{diagnosis_id}',
      {
        params: { path: { visit_id: visit.id, diagnosis_id: randomUUID() } },
        body: {
          ...buildOperationFields(visit),
          code: 'I10',
          description: 'Hypertension',
        },
      },
    );

    assert.deepEqual(
      data?.patient?.diagnoses.map(({ code, version }) => [code, version]),
      [['I10', 1]],
    );
  });

  test('a submitted chart refuses a note', async agency => {
    const visit = await createSubmittedVisit(agency);

    const result = await agency.caregiver.api.POST('/visits/{visit_id}/notes', {
      params: buildParams(visit),
      body: {
        ...buildOperationFields(visit),
        id: randomUUID(),
        type: 'note',
        text: 'Ate a full lunch.',
      },
    });

    assertRefused(result, 422, 'visit_submitted');
  });

  test('a manager approves a submitted chart', async agency => {
    const visit = await createSubmittedVisit(agency);

    const { data } = await agency.manager.api.POST(
      '/visits/{visit_id}/approve',
      { params: buildParams(visit), body: {} },
    );

    assert.equal(data?.status, 'approved');
  });

  test('a return needs a comment', async agency => {
    const visit = await createSubmittedVisit(agency);

    assertRefused(
      await returnChart(agency, visit, ' '),
      422,
      'validation_failed',
    );
  });

  test('a returned chart is resubmitted with a new staff signature', async agency => {
    const { api } = agency.caregiver;
    const visit = await createSubmittedVisit(agency);
    const params = buildParams(visit);
    await requireData(returnChart(agency, visit, 'Add a note.'));
    await api.POST('/visits/{visit_id}/signatures', {
      params,
      body: {
        ...buildOperationFields(visit),
        signer: 'staff',
        svgPath: SIGNATURE_PATH,
      },
    });

    const { data } = await api.POST('/visits/{visit_id}/resubmit', {
      params,
      body: buildOperationFields(visit),
    });

    assert.equal(data?.status, 'submitted');
    assert.equal(data.submissionCount, 2);
  });
});
