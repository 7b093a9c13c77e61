import { readSecureItem, writeSecureItem } from '../../api/secureItems';
import type { SecretHash } from '../../domain/secretHash';
import type { SecureStorage } from '../../services/types';

const STORAGE_KEY = 'unlock.v1';

export const MAX_PIN_ATTEMPTS = 5;
export const MAX_PASSWORD_ATTEMPTS = 10;

/** What the phone keeps in secure storage to unlock without a connection. */
export interface UnlockRecord {
  uid: string;
  passwordHash: SecretHash;
  pinHash: SecretHash | null;
  failedPasswordCount: number;
  failedPinCount: number;
  wasPinOffered: boolean;
}

export const NO_FAILED_ATTEMPTS = { failedPasswordCount: 0, failedPinCount: 0 };

export type PinStatus = 'unset' | 'enabled' | 'blocked';

export function getPinStatus(record: UnlockRecord | null): PinStatus {
  if (!record?.pinHash) {
    return 'unset';
  }
  return record.failedPinCount < MAX_PIN_ATTEMPTS &&
    record.failedPasswordCount < MAX_PASSWORD_ATTEMPTS
    ? 'enabled'
    : 'blocked';
}

/** Returns null unless the stored record belongs to `uid`. */
export async function readUnlockRecord(
  secureStorage: SecureStorage,
  uid: string,
): Promise<UnlockRecord | null> {
  const record = await readSecureItem<UnlockRecord>(secureStorage, STORAGE_KEY);
  return record?.uid === uid ? record : null;
}

export function writeUnlockRecord(
  secureStorage: SecureStorage,
  record: UnlockRecord | null,
): Promise<void> {
  return writeSecureItem(secureStorage, STORAGE_KEY, record);
}
