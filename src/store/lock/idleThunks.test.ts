import { LockFixture } from '../../../dev/testing/LockFixture';
import { recordActivity } from './idleThunks';
import { selectIsContentHidden } from './lockSlice';

let fixture: LockFixture;

beforeEach(async () => {
  jest.useFakeTimers({
    doNotFake: [
      'setTimeout',
      'clearTimeout',
      'setImmediate',
      'nextTick',
      'queueMicrotask',
    ],
  });
  fixture = await LockFixture.createSignedIn();
});

afterEach(() => {
  fixture.stopApp();
  jest.useRealTimers();
});

function advanceIdleTime(wallMinutes: number, monotonicMinutes?: number) {
  fixture.advanceClocks(wallMinutes, monotonicMinutes);
  jest.runOnlyPendingTimers();
}

test.each([
  [14.9, 'unlocked'],
  [15, 'locked'],
])('after %s idle minutes the app is %s', (minuteCount, expectedStatus) => {
  advanceIdleTime(minuteCount);

  expect(fixture.getLockStatus()).toBe(expectedStatus);
});

test('activity restarts the timeout', () => {
  advanceIdleTime(14);

  fixture.store.dispatch(recordActivity());
  advanceIdleTime(14);

  expect(fixture.getLockStatus()).toBe('unlocked');
});

test('activity after the timeout locks before the timer fires', () => {
  fixture.advanceClocks(16);

  fixture.store.dispatch(recordActivity());

  expect(fixture.getLockStatus()).toBe('locked');
});

test('a clock rollback in the foreground does not extend the timeout', () => {
  advanceIdleTime(-60, 15);

  expect(fixture.getLockStatus()).toBe('locked');
});

test.each([
  ['5 minutes asleep', 'unlocked', 5, 0],
  ['15 minutes asleep', 'locked', 15, 0],
  ['a rollback of an hour', 'locked', -59, 1],
  ['a rollback that hides 9 of 10 minutes', 'locked', 1, 10],
])(
  'after %s in the background the app is %s',
  (_, expectedStatus, wallMinutes, monotonicMinutes) => {
    fixture.device.activityChanges.emit(false);
    fixture.advanceClocks(wallMinutes, monotonicMinutes);

    fixture.device.activityChanges.emit(true);

    expect(fixture.getLockStatus()).toBe(expectedStatus);
  },
);

test('content is hidden while the app is inactive', () => {
  fixture.device.activityChanges.emit(false);

  expect(selectIsContentHidden(fixture.store.getState())).toBe(true);
});

test('a cold start is locked', async () => {
  await fixture.restartApp();

  expect(fixture.getLockStatus()).toBe('locked');
});
