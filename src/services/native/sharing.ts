import {
  appendFile,
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { v4 as createUuid } from 'uuid';
import type { Sharing } from '../types';

/** Private to the app, left out of backups, and inside the paths of react-native-share's FileProvider. */
const SHARED_FILES_DIRECTORY = `${CachesDirectoryPath}/shared-files`;

/**
 * On iOS, `Share.open` resolves after the receiving app has finished with the file. On Android it can resolve
 * as soon as the user picks an app, which reads the file later, and it can report that choice as a dismissal.
 */
const DELETION_DELAY_MS = Platform.OS === 'android' ? 5 * 60_000 : 0;

const WRITE_CHUNK_BYTES = 1024 * 1024;

/** React Native keeps a blob in native memory and encodes it there, off the JavaScript thread. */
function readBase64(content: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => {
      const dataUrl = String(reader.result);
      resolve(dataUrl.slice(dataUrl.indexOf(',') + 1));
    };
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(content);
  });
}

/** Writes in chunks, because each step of the base64 conversion holds its own copy of the data. */
async function writeBlob(path: string, content: Blob): Promise<void> {
  await writeFile(path, '');
  for (let offset = 0; offset < content.size; offset += WRITE_CHUNK_BYTES) {
    const chunk = content.slice(offset, offset + WRITE_CHUNK_BYTES);
    await appendFile(path, await readBase64(chunk), 'base64');
  }
}

async function deleteDirectory(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

export const nativeSharing: Sharing = {
  async shareFile({ fileName, mimeType, content }) {
    const directory = `${SHARED_FILES_DIRECTORY}/${createUuid()}`;
    const path = `${directory}/${fileName}`;
    try {
      await mkdir(directory);
      await writeBlob(path, content);
      await Share.open({
        url: `file://${path}`,
        type: mimeType,
        failOnCancel: false,
      });
    } finally {
      // After a failed deletion, `deleteSharedFiles` tries again at the next start.
      setTimeout(
        () => deleteDirectory(directory).catch(() => undefined),
        DELETION_DELAY_MS,
      );
    }
  },

  deleteSharedFiles: () => deleteDirectory(SHARED_FILES_DIRECTORY),
};
