/** What the stand-ins persist to: `localStorage` in the preview, and memory in tests. */
export interface KeyValueStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
  listKeys(): string[];
}

export function createMemoryStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getItem: key => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
    removeItem: key => items.delete(key),
    listKeys: () => [...items.keys()],
  };
}

/** Each `keyPrefix` is the storage of a separate phone. */
export function createBrowserStorage(keyPrefix: string): KeyValueStorage {
  return {
    getItem: key => localStorage.getItem(keyPrefix + key),
    setItem: (key, value) => localStorage.setItem(keyPrefix + key, value),
    removeItem: key => localStorage.removeItem(keyPrefix + key),
    listKeys: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(keyPrefix))
        .map(key => key.slice(keyPrefix.length)),
  };
}
