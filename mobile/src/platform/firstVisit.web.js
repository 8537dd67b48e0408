// The app's side of launch/firstScreen/early.js, which runs only in a page from the server, on a first visit.

/** The text of the program that the page began to download, or null. */
export const programFromPage = async () => window.firstVisit?.program ?? null;

/** Removes the page's drawing of the timeline, and passes on how it was scrolled and what was tapped. */
export function takeOverFromPage() {
  window.firstVisit?.handOver?.();
  delete window.firstVisit;
}
