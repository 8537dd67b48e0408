/** Calls `listener(event)` when a browser tab is about to close or reload. On a phone it never does. */
export function watchPageClose(listener) {
  globalThis.addEventListener?.('beforeunload', listener);
  return () => globalThis.removeEventListener?.('beforeunload', listener);
}
