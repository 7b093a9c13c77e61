export interface Emitter<Value> {
  emit(value: Value): void;
  /** Returns a function that removes `listener`. */
  subscribe(listener: (value: Value) => void): () => void;
}

export function createEmitter<Value = void>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: value => listeners.forEach(listener => listener(value)),
    subscribe: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

export interface ReadonlyObservable<Value> {
  getValue(): Value;
  subscribe: Emitter<Value>['subscribe'];
}

export interface Observable<Value> extends ReadonlyObservable<Value> {
  setValue(value: Value): void;
}

/** Returns a value that notifies its subscribers when it is replaced by a different one. */
export function createObservable<Value>(
  initialValue: Value,
): Observable<Value> {
  const changes = createEmitter<Value>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue: value => {
      if (value !== currentValue) {
        currentValue = value;
        changes.emit(value);
      }
    },
    subscribe: changes.subscribe,
  };
}
