import type { Unsubscribe } from '../../src/ports/system';

interface ListenerSet<Value> {
  addListener: (listener: (value: Value) => void) => Unsubscribe;
  callListeners: (value: Value) => void;
  hasListeners: () => boolean;
}

export function createListenerSet<Value = void>(): ListenerSet<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    callListeners: (value) => [...listeners].forEach((listener) => listener(value)),
    hasListeners: () => listeners.size > 0,
  };
}
