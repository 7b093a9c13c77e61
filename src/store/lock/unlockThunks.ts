import {
  AppError,
  convertToFailure,
  isConnectionFailure,
} from '../../api/errors';
import { verifySecret } from '../../domain/secretHash';
import type { AppThunk } from '../rootReducer';
import { requireUser, signIn } from '../session/sessionThunks';
import { unlockApp } from './idleThunks';
import { selectLockStatus } from './lockSlice';
import {
  getPinStatus,
  MAX_PASSWORD_ATTEMPTS,
  MAX_PIN_ATTEMPTS,
  NO_FAILED_ATTEMPTS,
  writeUnlockRecord,
} from './unlockRecord';
import {
  loadUnlockRecord,
  saveUnlockPin,
  saveUnlockRecord,
} from './unlockRecordThunks';

/** Returns an error that a form shows under `field`. */
function createUnlockError(
  field: 'password' | 'pin',
  code:
    | 'password_incorrect'
    | 'password_incorrect_offline'
    | 'connection_required'
    | 'pin_incorrect',
  remainingAttemptCount: number | null = null,
): AppError {
  return new AppError({
    status: null,
    code,
    message: `Unlock refused: field=${field}, remainingAttemptCount=${remainingAttemptCount}`,
    details: { fields: [{ field, code, limit: remainingAttemptCount }] },
  });
}

/** The attempt is counted before the comparison, so that killing the app does not undo it. */
function verifyPasswordOffline(
  password: string,
): AppThunk<Promise<{ isCorrect: boolean; remainingAttemptCount: number }>> {
  return async (dispatch, getState) => {
    const record = await dispatch(
      loadUnlockRecord(requireUser(getState()).uid),
    );
    if (!record || record.failedPasswordCount >= MAX_PASSWORD_ATTEMPTS) {
      return { isCorrect: false, remainingAttemptCount: 0 };
    }
    const failedPasswordCount = record.failedPasswordCount + 1;
    await dispatch(saveUnlockRecord({ ...record, failedPasswordCount }));
    const isCorrect = await verifySecret(password, record.passwordHash);
    if (isCorrect) {
      await dispatch(saveUnlockRecord({ ...record, ...NO_FAILED_ATTEMPTS }));
    }
    return {
      isCorrect,
      remainingAttemptCount: MAX_PASSWORD_ATTEMPTS - failedPasswordCount,
    };
  };
}

/**
 * Rejects unless `password` is the signed-in user's. If the stored hash does not accept it, the server decides:
 * the password can have been changed on another device.
 */
function verifyPassword(password: string): AppThunk {
  return async (dispatch, getState, { engine }) => {
    const { email } = requireUser(getState());
    const { isCorrect, remainingAttemptCount } = await dispatch(
      verifyPasswordOffline(password),
    );
    if (isCorrect) {
      return;
    }
    const canRetryOffline = remainingAttemptCount > 0;
    const offlineError = createUnlockError(
      'password',
      canRetryOffline ? 'password_incorrect_offline' : 'connection_required',
      remainingAttemptCount,
    );
    // Without a signal, each typo would otherwise wait for the request timeout.
    if (canRetryOffline && !engine.isReachable.getValue()) {
      throw offlineError;
    }
    try {
      await dispatch(signIn({ email, password }));
    } catch (error) {
      const failure = convertToFailure(error);
      if (failure.code === 'credentials_invalid') {
        throw createUnlockError('password', 'password_incorrect');
      }
      throw isConnectionFailure(failure) ? offlineError : error;
    }
  };
}

export function unlockWithPassword(password: string): AppThunk {
  return async (dispatch, getState) => {
    const { uid } = requireUser(getState());
    await dispatch(verifyPassword(password));
    const record = await dispatch(loadUnlockRecord(uid));
    if (record && !record.wasPinOffered) {
      await dispatch(saveUnlockRecord({ ...record, wasPinOffered: true }));
      dispatch(unlockApp('offeringPin'));
    } else {
      dispatch(unlockApp());
    }
  };
}

export function unlockWithPin(pin: string): AppThunk {
  return async (dispatch, getState, { services }) => {
    const { uid } = requireUser(getState());
    const record = await dispatch(loadUnlockRecord(uid));
    if (!record?.pinHash || getPinStatus(record) === 'blocked') {
      throw createUnlockError('pin', 'pin_incorrect', 0);
    }
    // The attempt is stored before the comparison, and reaches the screen only after it.
    const failedPinCount = record.failedPinCount + 1;
    await writeUnlockRecord(services.secureStorage, {
      ...record,
      failedPinCount,
    });
    if (!(await verifySecret(pin, record.pinHash))) {
      await dispatch(loadUnlockRecord(uid));
      const remainingAttemptCount = MAX_PIN_ATTEMPTS - failedPinCount;
      throw createUnlockError('pin', 'pin_incorrect', remainingAttemptCount);
    }
    await dispatch(saveUnlockRecord({ ...record, ...NO_FAILED_ATTEMPTS }));
    dispatch(unlockApp());
  };
}

/** Needs the password, so that someone holding an unlocked phone cannot give themselves lasting access. */
export function changePin(values: { password: string; pin: string }): AppThunk {
  return async dispatch => {
    await dispatch(verifyPassword(values.password));
    await dispatch(saveUnlockPin(values.pin));
  };
}

/** Does nothing if the app has locked again since the offer appeared. */
export function closePinOffer(): AppThunk<void> {
  return (dispatch, getState) => {
    if (selectLockStatus(getState()) === 'offeringPin') {
      dispatch(unlockApp());
    }
  };
}
