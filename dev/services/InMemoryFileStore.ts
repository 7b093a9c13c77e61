import type { FileStore } from '../../src/services/types';
import type { KeyValueStorage } from './keyValueStorage';

const KEY_PREFIX = 'file:';

export class InMemoryFileStore implements FileStore {
  constructor(private readonly storage: KeyValueStorage) {}

  async readFile(path: string): Promise<string> {
    const content = this.storage.getItem(KEY_PREFIX + path);
    if (content === null) {
      throw new Error(`File does not exist: path="${path}"`);
    }
    return content;
  }

  async writeFile(path: string, content: string): Promise<void> {
    this.storage.setItem(KEY_PREFIX + path, content);
  }

  async listDirectory(path: string): Promise<string[]> {
    const prefix = `${KEY_PREFIX}${path}/`;
    const keys = this.storage.listKeys().filter(key => key.startsWith(prefix));
    return [
      ...new Set(keys.map(key => key.slice(prefix.length).replace(/\/.*/, ''))),
    ];
  }

  async deletePath(path: string): Promise<void> {
    const keys = this.storage
      .listKeys()
      .filter(key => `${key}/`.startsWith(`${KEY_PREFIX}${path}/`));
    keys.forEach(key => this.storage.removeItem(key));
  }
}
