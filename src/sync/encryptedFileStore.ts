import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { managedNonce, randomBytes } from '@noble/ciphers/utils.js';
import { v4 as createUuid } from 'uuid';
import { createLocalError } from '../api/errors';
import { readSecureItem, writeSecureItem } from '../api/secureItems';
import { decodeBase64, encodeBase64 } from '../domain/base64';
import type { AppServices, FileStore, SecureStorage } from '../services/types';

const KEY_STORAGE_KEY = 'file-key.v1';
const KEY_LENGTH_BYTES = 32;
const ROOT_DIRECTORY = 'encrypted';

/** A file is this format version, then base64 of the nonce and the XChaCha20-Poly1305 ciphertext. */
const FORMAT_PREFIX = 'v1:';

interface StoredKey {
  id: string;
  keyBase64: string;
}

/** `writeFile` is for new paths: after a failed write, the path does not exist. */
export interface EncryptedFileStore extends FileStore {
  /** True if files from an earlier key exist and that key was found missing during this start. */
  isKeyLost: boolean;
}

async function createKey(secureStorage: SecureStorage): Promise<StoredKey> {
  const storedKey = {
    id: createUuid(),
    keyBase64: encodeBase64(randomBytes(KEY_LENGTH_BYTES)),
  };
  await writeSecureItem(secureStorage, KEY_STORAGE_KEY, storedKey);
  return storedKey;
}

/**
 * Rejects if secure storage cannot be read: a new key would orphan every stored file.
 * Each key has its own directory, so files from a lost key are neither read nor deleted.
 */
export async function openEncryptedFileStore({
  files,
  secureStorage,
}: Pick<AppServices, 'files' | 'secureStorage'>): Promise<EncryptedFileStore> {
  const existingKey = await readSecureItem<StoredKey>(
    secureStorage,
    KEY_STORAGE_KEY,
  );
  const isKeyLost =
    !existingKey && (await files.listDirectory(ROOT_DIRECTORY)).length > 0;
  const storedKey = existingKey ?? (await createKey(secureStorage));
  const cipher = managedNonce(xchacha20poly1305)(
    decodeBase64(storedKey.keyBase64),
  );
  const resolvePath = (path: string) =>
    `${ROOT_DIRECTORY}/${storedKey.id}/${path}`;

  return {
    isKeyLost,
    listDirectory: path => files.listDirectory(resolvePath(path)),
    deletePath: path => files.deletePath(resolvePath(path)),

    async readFile(path) {
      const content = await files.readFile(resolvePath(path));
      if (!content.startsWith(FORMAT_PREFIX)) {
        throw new Error(
          `File does not start with the format version: expected="${FORMAT_PREFIX}"`,
        );
      }
      return new TextDecoder().decode(
        cipher.decrypt(decodeBase64(content.slice(FORMAT_PREFIX.length))),
      );
    },

    async writeFile(path, content) {
      const ciphertext = cipher.encrypt(new TextEncoder().encode(content));
      try {
        await files.writeFile(
          resolvePath(path),
          FORMAT_PREFIX + encodeBase64(ciphertext),
        );
      } catch {
        // An incomplete file would count as unreadable work at the next start.
        await files.deletePath(resolvePath(path)).catch(() => undefined);
        throw createLocalError(
          'storage_failed',
          `File write failed: path="${path}"`,
        );
      }
    },
  };
}
