/** JSON values in secure storage. Null stands for an item that does not exist. */
import { waitForMs } from '../domain/async';
import type { SecureStorage } from '../services/types';
import { createLocalError } from './errors';

/** Each item is part of the stored format, which every later release must read. */
type SecureItemKey = 'file-key.v1' | 'language.v1' | 'session.v1' | 'unlock.v1';

/** The iOS keychain rejects reads at random. */
const READ_RETRY_DELAYS_MS = [50, 200, 800];

async function readWithRetries(
  secureStorage: SecureStorage,
  key: SecureItemKey,
): Promise<string | null> {
  for (const delayMs of READ_RETRY_DELAYS_MS) {
    try {
      return await secureStorage.getItem(key);
    } catch {
      await waitForMs(delayMs);
    }
  }
  return secureStorage.getItem(key);
}

export async function readSecureItem<Value>(
  secureStorage: SecureStorage,
  key: SecureItemKey,
): Promise<Value | null> {
  const json = await readWithRetries(secureStorage, key);
  return json === null ? null : JSON.parse(json);
}

export async function writeSecureItem(
  secureStorage: SecureStorage,
  key: SecureItemKey,
  value: unknown,
): Promise<void> {
  try {
    await (value === null
      ? secureStorage.removeItem(key)
      : secureStorage.setItem(key, JSON.stringify(value)));
  } catch {
    throw createLocalError(
      'storage_failed',
      `Secure storage write failed: key="${key}"`,
    );
  }
}
