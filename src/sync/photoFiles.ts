import { createLocalError } from '../api/errors';
import type { FileStore } from '../services/types';

export type PhotoFiles = ReturnType<typeof createPhotoFiles>;

/** The photos that are not uploaded yet: one immutable file each, named `<orgId>/<photoId>` and read on demand. */
export function createPhotoFiles() {
  let currentDirectory: { files: FileStore; path: string } | null = null;

  function requireDirectory(): { files: FileStore; path: string } {
    if (!currentDirectory) {
      throw createLocalError('session_ended', 'The photo directory is closed');
    }
    return currentDirectory;
  }

  return {
    openDirectory(files: FileStore, path: string): void {
      currentDirectory = { files, path };
    },

    closeDirectory(): void {
      currentDirectory = null;
    },

    async listPhotoIds(orgId: string): Promise<string[]> {
      const { files, path } = requireDirectory();
      return files.listDirectory(`${path}/${orgId}`);
    },

    async writePhoto(
      orgId: string,
      photoId: string,
      jpegBase64: string,
    ): Promise<void> {
      const { files, path } = requireDirectory();
      await files.writeFile(`${path}/${orgId}/${photoId}`, jpegBase64);
    },

    /** Returns the JPEG as base64. */
    async readPhoto(orgId: string, photoId: string): Promise<string> {
      const { files, path } = requireDirectory();
      try {
        return await files.readFile(`${path}/${orgId}/${photoId}`);
      } catch {
        throw createLocalError(
          'photo_unreadable',
          `Photo file cannot be read: photoId=${photoId}`,
        );
      }
    },

    async deletePhoto(orgId: string, photoId: string): Promise<void> {
      const { files, path } = requireDirectory();
      await files.deletePath(`${path}/${orgId}/${photoId}`);
    },
  };
}
