import {
  createSyncFixture,
  flushPendingWork,
} from '../../../dev/sync-testing/SyncFixture';
import { waitForMs } from '../../domain/async';
import { formatInstant } from '../../domain/time';
import { enqueueSignatures } from './chartThunks';
import { selectFailedClockAttempt } from './clockAttemptSlice';
import {
  discardClockAttempt,
  finishClockAttempt,
  restoreClockAttempts,
  retryClockAttempt,
  startClockAttempt,
} from './clockThunks';

const CLOCK_IN = { type: 'clock_in', locationType: 'home', signatures: [] };
const FIX_DELAY_MS = 10_000;

/** Returns an offline phone that takes `FIX_DELAY_MS` to find its position. */
async function createPhone() {
  const phone = await createSyncFixture();
  phone.setAirplaneMode(true);
  const { location } = phone.services;
  const { getCurrentPosition } = location;
  location.getCurrentPosition = () =>
    waitForMs(FIX_DELAY_MS).then(getCurrentPosition);
  return phone;
}

function tapClockIn(phone) {
  return phone.store.dispatch(startClockAttempt(phone.getVisit(), CLOCK_IN));
}

function waitForFix() {
  return jest.advanceTimersByTimeAsync(FIX_DELAY_MS);
}

/** Returns the attempt that a newly opened screen asks a reason for. */
function findPromptedAttempt(phone) {
  phone.store.dispatch(restoreClockAttempts());
  return selectFailedClockAttempt(phone.store.getState());
}

test('the event has the time of the tap, not of the fix', async () => {
  const phone = await createPhone();
  const deviceTime = formatInstant(Date.now());

  tapClockIn(phone);
  await waitForFix();

  expect(phone.getVisit().evvEvents).toMatchObject([{ deviceTime }]);
});

test('a tap on another screen while the position is read queues nothing more', async () => {
  const phone = await createPhone();
  tapClockIn(phone);
  await jest.advanceTimersByTimeAsync(FIX_DELAY_MS / 2);

  tapClockIn(phone);
  await waitForFix();

  expect(phone.getPendingCount()).toBe(1);
});

test('a tap after the clock-in queues nothing more', async () => {
  const phone = await createPhone();
  tapClockIn(phone);
  await waitForFix();

  tapClockIn(phone);
  await waitForFix();

  expect(phone.getPendingCount()).toBe(1);
});

test('the time of the tap survives a kill while the position is read', async () => {
  const phone = await createPhone();
  const deviceTime = formatInstant(Date.now());
  tapClockIn(phone);
  await flushPendingWork();

  await phone.restartApp();
  await phone.store.dispatch(
    finishClockAttempt(findPromptedAttempt(phone), {
      locationMissingReason: 'Phone problem',
    }),
  );

  expect(phone.getVisit().evvEvents).toMatchObject([{ deviceTime, lat: null }]);
});

test('a retry takes a new time with its new position', async () => {
  const phone = await createPhone();
  phone.device.updateSettings({ location: 'denied' });
  await tapClockIn(phone);
  await jest.advanceTimersByTimeAsync(40 * 60_000);
  phone.device.updateSettings({ location: { lat: 41, lng: -72 } });
  const deviceTime = formatInstant(Date.now());

  phone.store.dispatch(retryClockAttempt(findPromptedAttempt(phone)));
  await waitForFix();

  expect(phone.getVisit().evvEvents).toMatchObject([{ deviceTime, lat: 41 }]);
});

test('a cancelled attempt does not come back after a restart', async () => {
  const phone = await createPhone();
  phone.device.updateSettings({ location: 'denied' });
  await tapClockIn(phone);

  await phone.store.dispatch(discardClockAttempt(phone.getVisit().id));
  await phone.restartApp();

  expect(findPromptedAttempt(phone)).toBeUndefined();
});

test("the next user neither sees nor sends the previous user's attempt", async () => {
  const phone = await createPhone();
  tapClockIn(phone);
  await flushPendingWork();

  await phone.engine.signOut();
  phone.setAirplaneMode(false);
  await phone.signIn('user-2');
  phone.setAirplaneMode(true);
  await waitForFix();

  expect(findPromptedAttempt(phone)).toBeUndefined();
  expect(phone.getPendingCount()).toBe(0);
});

test('a clock-in that a full disk refused can be repeated', async () => {
  const phone = await createPhone();
  phone.isDiskFull = true;
  await expect(tapClockIn(phone)).rejects.toMatchObject({
    failure: { code: 'storage_failed' },
  });

  phone.isDiskFull = false;
  tapClockIn(phone);
  await waitForFix();

  expect(phone.getVisit().status).toBe('in_progress');
});

test('a repeated submission queues each signature once', async () => {
  const phone = await createPhone();
  const signature = {
    body: { signer: 'staff', svgPath: 'M0 0L100 100' },
    time: { deviceTime: formatInstant(Date.now()), clockOffsetMs: 0 },
  };

  await phone.store.dispatch(enqueueSignatures(phone.getVisit(), [signature]));
  await phone.store.dispatch(enqueueSignatures(phone.getVisit(), [signature]));

  expect(phone.getPendingCount()).toBe(1);
});
