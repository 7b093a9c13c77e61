/** Reads and writes the unlock record, and mirrors its PIN status into the store. */
import { createLocalError } from '../../api/errors';
import { hashSecret } from '../../domain/secretHash';
import type { AppThunk } from '../rootReducer';
import { selectUser } from '../session/sessionSlice';
import { updateLockState } from './lockSlice';
import {
  getPinStatus,
  NO_FAILED_ATTEMPTS,
  readUnlockRecord,
  type UnlockRecord,
  writeUnlockRecord,
} from './unlockRecord';

/** An unreadable record counts as missing, so that the user can still unlock online. */
export function loadUnlockRecord(
  uid: string,
): AppThunk<Promise<UnlockRecord | null>> {
  return async (dispatch, _getState, { services }) => {
    const record = await readUnlockRecord(services.secureStorage, uid).catch(
      error => {
        services.crashReporter.reportError(error);
        return null;
      },
    );
    dispatch(updateLockState({ pinStatus: getPinStatus(record) }));
    return record;
  };
}

export function saveUnlockRecord(record: UnlockRecord | null): AppThunk {
  return async (dispatch, _getState, { services }) => {
    await writeUnlockRecord(services.secureStorage, record);
    dispatch(updateLockState({ pinStatus: getPinStatus(record) }));
  };
}

function updateUnlockRecord(changes: Partial<UnlockRecord>): AppThunk {
  return async (dispatch, getState) => {
    const uid = selectUser(getState())?.uid;
    const record = uid && (await dispatch(loadUnlockRecord(uid)));
    if (!record) {
      throw createLocalError('storage_failed', `No unlock record: uid=${uid}`);
    }
    await dispatch(saveUnlockRecord({ ...record, ...changes }));
  };
}

/** Stores the hash of a `password` that the server has accepted. */
export function saveUnlockPassword(uid: string, password: string): AppThunk {
  return async dispatch => {
    const previousRecord = await dispatch(loadUnlockRecord(uid));
    await dispatch(
      saveUnlockRecord({
        uid,
        pinHash: null,
        wasPinOffered: false,
        ...previousRecord,
        ...NO_FAILED_ATTEMPTS,
        passwordHash: await hashSecret(password),
      }),
    );
  };
}

/** `pin=null` removes the PIN. */
export function saveUnlockPin(pin: string | null): AppThunk {
  return async dispatch => {
    const pinHash = pin === null ? null : await hashSecret(pin);
    await dispatch(
      updateUnlockRecord({ pinHash, failedPinCount: 0, wasPinOffered: true }),
    );
  };
}
