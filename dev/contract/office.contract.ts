import assert from 'node:assert/strict';
import {
  createTestUser,
  formatTimeFromNow,
  requireData,
  TEST_PASSWORD,
  TestAgency,
} from '../testing/TestAgency';
import {
  assertRefused,
  type ContractAgency,
  testOnBothServers,
} from './testOnBothServers';

function signIn({ caregiver }: ContractAgency, password = TEST_PASSWORD) {
  return caregiver.api.POST('/auth/login', {
    body: { email: caregiver.email, password },
  });
}

async function createReferral({ manager }: ContractAgency) {
  const body = {
    firstName: 'Agnes',
    lastName: 'Lund',
    dob: '1941-05-02',
    addressLine1: '3 Elm Street',
    city: 'Hartford',
    state: 'CT',
    postalCode: '06106',
    source: 'Hospital discharge',
  };
  const { id } = await requireData(manager.api.POST('/referrals', { body }));
  return { path: { referral_id: id } };
}

testOnBothServers(test => {
  test('a wrong password gets 401', async agency => {
    assertRefused(
      await signIn(agency, 'not the password'),
      401,
      'credentials_invalid',
    );
  });

  test('an error response has the server time', async agency => {
    const { response } = await signIn(agency, 'not the password');

    assert.ok(Number(response.headers.get('X-Server-Time')) > 0);
  });

  test('a refresh token returns a session', async agency => {
    const { refreshToken } = await requireData(signIn(agency));

    const { data } = await agency.caregiver.api.POST('/auth/refresh', {
      body: { refreshToken },
    });

    assert.equal(data?.user.uid, agency.caregiver.uid);
  });

  test('sign-out revokes the refresh token', async agency => {
    const { api } = agency.caregiver;
    const { refreshToken } = await requireData(signIn(agency));
    const body = { refreshToken };

    await requireData(api.POST('/auth/logout', { body }));

    assertRefused(
      await api.POST('/auth/refresh', { body }),
      401,
      'session_ended',
    );
  });

  test('an accepted invitation is an active membership', async agency => {
    const { api, email } = await createTestUser(agency.server, 'Dana Reyes');
    await requireData(
      agency.admin.api.POST('/staff', { body: { email, role: 'manager' } }),
    );

    await api.POST('/orgs/{org_id}/accept-invitation', {
      params: { path: { org_id: agency.id } },
    });

    const { items } = await requireData(api.GET('/orgs'));
    assert.deepEqual(
      items.map(({ name, role, status }) => [name, role, status]),
      [[agency.name, 'manager', 'active']],
    );
  });

  test('a deactivated member gets 403', async ({ admin, caregiver }) => {
    const { items } = await requireData(admin.api.GET('/staff'));
    const membership = items.find(({ uid }) => uid === caregiver.uid)!;

    await admin.api.PATCH('/staff/{membership_id}', {
      params: { path: { membership_id: membership.id } },
      body: { status: 'deactivated' },
    });

    assertRefused(await caregiver.api.GET('/visits/agenda'), 403, 'forbidden');
  });

  test("another organisation's patient gets 403", async agency => {
    const otherAgency = await TestAgency.create(agency.server);
    const patient = await otherAgency.createPatient();

    const result = await agency.manager.api.GET('/patients/{patient_id}', {
      params: { path: { patient_id: patient.id } },
    });

    assertRefused(result, 403, 'forbidden');
  });

  test('accepting a referral creates and links a patient', async agency => {
    const { api } = agency.manager;
    const params = await createReferral(agency);

    const referral = await requireData(
      api.POST('/referrals/{referral_id}/accept', { params, body: {} }),
    );

    const { items } = await requireData(api.GET('/patients'));
    assert.deepEqual(
      items.map(({ id, name, address }) => [id, name, address]),
      [[referral.patientId, 'Agnes Lund', '3 Elm Street, Hartford, CT 06106']],
    );
  });

  test('a declined referral keeps its reason', async agency => {
    const params = await createReferral(agency);

    const { data } = await agency.manager.api.POST(
      '/referrals/{referral_id}/decline',
      {
        params,
        body: { declineReason: 'Outside our area' },
      },
    );

    assert.equal(data?.status, 'declined');
    assert.equal(data.declineReason, 'Outside our area');
  });

  test('an assignee completes an agency task', async ({
    manager,
    caregiver,
  }) => {
    const task = await requireData(
      manager.api.POST('/tasks', {
        body: {
          title: 'Renew CPR card',
          assigneeUid: caregiver.uid,
          dueAt: formatTimeFromNow(60),
        },
      }),
    );

    await caregiver.api.POST('/tasks/{task_id}/complete', {
      params: { path: { task_id: task.id } },
      body: { deviceTime: formatTimeFromNow(0) },
    });

    const { items } = await requireData(
      caregiver.api.GET('/tasks', { params: { query: { status: 'done' } } }),
    );
    assert.deepEqual(
      items.map(({ id }) => id),
      [task.id],
    );
  });

  test("the audit log has a caregiver's sign-in, clock events and submission", async agency => {
    const visit = await agency.createVisit();
    await agency.sendClockEvent(visit, 'clock_in');
    await agency.submitVisit(visit);

    const { items } = await requireData(
      agency.admin.api.GET('/audit', {
        params: { query: { uid: agency.caregiver.uid } },
      }),
    );

    assert.deepEqual([...new Set(items.map(({ action }) => action))].sort(), [
      'chart_submitted',
      'clocked_in',
      'clocked_out',
      'signature_recorded',
      'signed_in',
      'task_result_recorded',
    ]);
  });
});
