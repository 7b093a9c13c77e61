import { FakePush } from '../../../dev/services/FakePush';
import { createEmitter, createObservable } from '../../services/emitter';
import {
  type PushFailureReason,
  PushRegistrationError,
  type RecordChange,
} from '../../services/push';
import type { Role } from '../../types/api';
import type { Tag } from '../api/tags';
import type { RootState } from '../rootReducer';
import type { StoreDependencies } from '../types';
import { LIST_REFETCH_INTERVAL_MS, startLiveUpdates } from './liveUpdates';

const MAX_FIRST_RETRY_DELAY_MS = 1_500;

async function startFixture(role: Role, failureReason?: PushFailureReason) {
  const push = new FakePush();
  const register = jest.spyOn(push, 'register');
  if (failureReason) {
    register.mockRejectedValue(new PushRegistrationError(failureReason));
  }
  const session = {
    accessToken: 'first-token',
    user: { uid: 'user-1' },
    organisation: { id: 'org-1', role },
  };
  const engine = {
    session: createObservable(session),
    isReachable: createObservable(true),
    cache: { metadata: createObservable({}) },
    refreshAgenda: jest.fn(async () => {}),
    api: {
      refreshTokens: async () => {
        session.accessToken = 'second-token';
      },
    },
  };
  const lifecycle = createEmitter<boolean>();
  const dispatch = jest.fn();
  const stopUpdates = startLiveUpdates()(
    dispatch,
    () => ({ session, sync: { patients: {} } }) as unknown as RootState,
    { engine, services: { push, lifecycle } } as unknown as StoreDependencies,
  );
  await jest.advanceTimersByTimeAsync(0);

  async function emitChange(fields: Partial<RecordChange> = {}) {
    const change = { entity: 'Visit', entityId: 'visit-1', isRecipient: false };
    push.emitMessage({ kind: 'changes', changes: [{ ...change, ...fields }] });
    await jest.advanceTimersByTimeAsync(0);
  }
  const listInvalidatedTags = () =>
    dispatch.mock.calls
      .flatMap(([action]): Tag[] => action.payload)
      .map(({ type, id }) => (id ? `${type}/${id}` : type));
  return {
    push,
    register,
    session,
    engine,
    lifecycle,
    stopUpdates,
    emitChange,
    listInvalidatedTags,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('changes', () => {
  test("refetch a manager's dashboard, the named visit and the lists", async () => {
    const { emitChange, listInvalidatedTags } = await startFixture('manager');

    await emitChange();

    expect(listInvalidatedTags()).toEqual([
      'Visit/DASHBOARD',
      'Visit/visit-1',
      'Visit/LIST',
    ]);
  });

  test('do not refetch a visit that a caregiver may no longer read', async () => {
    const { emitChange, listInvalidatedTags } = await startFixture('caregiver');

    await emitChange({ isRecipient: true });

    expect(listInvalidatedTags()).toEqual(['Visit/LIST']);
  });

  test('in a burst refetch the lists at its start and its end', async () => {
    const { emitChange, listInvalidatedTags } = await startFixture('caregiver');

    for (let index = 0; index < 20; index += 1) {
      await emitChange();
    }
    await jest.advanceTimersByTimeAsync(5 * LIST_REFETCH_INTERVAL_MS);

    expect(listInvalidatedTags()).toEqual(['Visit/LIST', 'Visit/LIST']);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])(
    'with isRecipient=%s refresh the agenda %i times',
    async (isRecipient, expectedCount) => {
      const { emitChange, engine } = await startFixture('manager');

      await emitChange({ isRecipient });

      expect(engine.refreshAgenda).toHaveBeenCalledTimes(expectedCount);
    },
  );

  test('refetch nothing once they reveal a demotion', async () => {
    const fixture = await startFixture('manager');
    fixture.engine.refreshAgenda.mockImplementation(async () => {
      fixture.session.organisation.role = 'caregiver';
    });

    await fixture.emitChange({ entity: 'Membership' });

    expect(fixture.listInvalidatedTags()).toEqual([]);
  });
});

test('a resync refreshes the agenda and the queries', async () => {
  const { push, engine, listInvalidatedTags } = await startFixture('manager');

  push.emitMessage({ kind: 'resync' });
  await jest.advanceTimersByTimeAsync(0);

  expect(engine.refreshAgenda).toHaveBeenCalledTimes(1);
  expect(listInvalidatedTags()).toContain('Visit');
});

describe('registration', () => {
  test('is repeated after a disconnection', async () => {
    const { push, register } = await startFixture('caregiver');

    push.emitMessage({ kind: 'disconnection' });
    await jest.advanceTimersByTimeAsync(MAX_FIRST_RETRY_DELAY_MS);

    expect(register).toHaveBeenCalledTimes(2);
  });

  test('backs off while the server is unreachable', async () => {
    const { register } = await startFixture('caregiver', 'unreachable');

    await jest.advanceTimersByTimeAsync(30_000);

    expect([5, 6]).toContain(register.mock.calls.length);
  });

  test('is repeated with a new token after an expired one', async () => {
    const { register } = await startFixture('caregiver', 'unauthenticated');

    await jest.advanceTimersByTimeAsync(MAX_FIRST_RETRY_DELAY_MS);

    expect(register).toHaveBeenLastCalledWith({
      accessToken: 'second-token',
      orgId: 'org-1',
    });
  });

  test('that failed makes an agenda refresh poll the alerts', async () => {
    const fixture = await startFixture('caregiver', 'unreachable');

    fixture.engine.cache.metadata.setValue({ fetchedAtMs: 1 });

    expect(fixture.listInvalidatedTags()).toContain('Notification');
  });

  test('is not retried in the background', async () => {
    const fixture = await startFixture('caregiver', 'unreachable');

    fixture.lifecycle.emit(false);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(fixture.register).toHaveBeenCalledTimes(1);
  });

  test('leaves no timer after it is stopped', async () => {
    const { stopUpdates } = await startFixture('caregiver', 'unreachable');

    stopUpdates();

    expect(jest.getTimerCount()).toBe(0);
  });
});
