// What happens to a browser's page. On a phone no listener is ever called.

/** Each function here returns one that stops it. */
export function watchPage(event, listener) {
  globalThis.addEventListener?.(event, listener);
  return () => globalThis.removeEventListener?.(event, listener);
}

/** Calls `listener(event)` when the tab is about to close or reload. */
export const watchPageClose = (listener) => watchPage('beforeunload', listener);

/** Calls `listener()` when Back brings the page out of the browser's memory, where it heard nothing of other tabs. */
export const watchPageRestore = (listener) => watchPage('pageshow', ({ persisted }) => persisted && listener());
