export interface KeyedThrottle<Key> {
  requestCall(key: Key): void;
  cancelCalls(): void;
}

/** Calls `callback` at once, then at most once per `intervalMs` and key. The last request is never dropped. */
export function createKeyedThrottle<Key>(
  callback: (key: Key) => void,
  intervalMs: number,
): KeyedThrottle<Key> {
  const timers = new Map<Key, ReturnType<typeof setTimeout>>();
  const pendingKeys = new Set<Key>();

  function endInterval(key: Key): void {
    timers.delete(key);
    if (pendingKeys.delete(key)) {
      requestCall(key);
    }
  }

  function requestCall(key: Key): void {
    if (timers.has(key)) {
      pendingKeys.add(key);
    } else {
      timers.set(
        key,
        setTimeout(() => endInterval(key), intervalMs),
      );
      callback(key);
    }
  }

  return {
    requestCall,
    cancelCalls: () => timers.forEach(timer => clearTimeout(timer)),
  };
}
