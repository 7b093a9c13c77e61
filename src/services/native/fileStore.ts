import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  readdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { FileStore } from '../types';

function resolvePath(path: string): string {
  return `${DocumentDirectoryPath}/porchnote/${path}`;
}

export const nativeFileStore: FileStore = {
  readFile: path => readFile(resolvePath(path), 'utf8'),

  async writeFile(path, content) {
    const absolutePath = resolvePath(path);
    await mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')), {
      NSURLIsExcludedFromBackupKey: true,
    });
    await writeFile(absolutePath, content, 'utf8');
  },

  async listDirectory(path) {
    return (await exists(resolvePath(path))) ? readdir(resolvePath(path)) : [];
  },

  async deletePath(path) {
    if (await exists(resolvePath(path))) {
      await unlink(resolvePath(path));
    }
  },
};
