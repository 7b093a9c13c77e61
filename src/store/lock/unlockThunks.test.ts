import {
  INITIAL_PASSWORD,
  LockFixture,
} from '../../../dev/testing/LockFixture';
import { changePin, unlockWithPassword, unlockWithPin } from './unlockThunks';

const PIN = '271828';
const NEW_PASSWORD = 'a brand new password';

let fixture: LockFixture;

const enterPassword = (password = INITIAL_PASSWORD) =>
  fixture.store.dispatch(unlockWithPassword(password));
const enterPin = (pin = PIN) => fixture.store.dispatch(unlockWithPin(pin));

async function restartApp({ isAirplaneMode = true } = {}) {
  fixture.device.updateSettings({ isAirplaneMode });
  await fixture.restartApp();
}

/** Restarts after each attempt, so that only the stored counters can apply. */
async function failAttempts(
  enterSecret: typeof enterPin,
  attemptCount: number,
) {
  for (let index = 0; index < attemptCount; index++) {
    await expect(enterSecret('000000')).rejects.toThrow('Unlock refused');
    await restartApp();
  }
}

beforeEach(async () => {
  fixture = await LockFixture.createSignedIn();
  await restartApp();
});

afterEach(() => fixture.stopApp());

describe('password', () => {
  test('the first offline unlock offers a PIN', async () => {
    await enterPassword();

    expect(fixture.getLockStatus()).toBe('offeringPin');
  });

  test('the second unlock offers no PIN', async () => {
    await enterPassword();
    await restartApp();

    await enterPassword();

    expect(fixture.getLockStatus()).toBe('unlocked');
  });

  test('the tenth attempt still works offline', async () => {
    await failAttempts(enterPassword, 9);

    await expect(enterPassword()).resolves.toBeUndefined();
  });

  test('after ten failures the correct password needs a connection', async () => {
    await failAttempts(enterPassword, 10);

    await expect(enterPassword()).rejects.toMatchObject({
      failure: { code: 'connection_required' },
    });
    await restartApp({ isAirplaneMode: false });
    await expect(enterPassword()).resolves.toBeUndefined();
  });

  test('a password that was changed elsewhere replaces the stored hash', async () => {
    fixture.serverPassword = NEW_PASSWORD;
    await restartApp({ isAirplaneMode: false });
    await enterPassword(NEW_PASSWORD);

    await restartApp();

    await expect(enterPassword(INITIAL_PASSWORD)).rejects.toThrow(
      'Unlock refused',
    );
    await expect(enterPassword(NEW_PASSWORD)).resolves.toBeUndefined();
  });

  test('a corrupt unlock record falls back to the server', async () => {
    fixture.device.storage.setItem('secure:unlock.v1', '{');
    await restartApp({ isAirplaneMode: false });

    await expect(enterPassword()).resolves.toBeUndefined();
  });
});

describe('PIN', () => {
  beforeEach(() =>
    fixture.store.dispatch(changePin({ password: INITIAL_PASSWORD, pin: PIN })),
  );

  test('the fifth attempt still works', async () => {
    await failAttempts(enterPin, 4);

    await enterPin();

    expect(fixture.getLockStatus()).toBe('unlocked');
  });

  test('five failures block the correct PIN', async () => {
    await failAttempts(enterPin, 5);

    await expect(enterPin()).rejects.toThrow('Unlock refused');
  });

  test('the password enables a blocked PIN again', async () => {
    await failAttempts(enterPin, 5);
    await enterPassword();
    await restartApp();

    await expect(enterPin()).resolves.toBeUndefined();
  });

  test('changing the PIN needs the password', async () => {
    const change = fixture.store.dispatch(
      changePin({ password: 'incorrect', pin: '111111' }),
    );

    await expect(change).rejects.toThrow('Unlock refused');
  });

  test('neither secret is stored as text', () => {
    const { storage } = fixture.device;
    const storedText = storage.listKeys().map(storage.getItem).join();

    expect(storedText).not.toMatch(
      new RegExp(`${INITIAL_PASSWORD}|\\b${PIN}\\b`),
    );
  });
});
