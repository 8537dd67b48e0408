// On the first page of a visit, Back leaves the site, and no script hears of it. So that it can close a sheet there,
// that page gets a second entry in the history. Browsers without the Navigation API go without.

let floor;

export function ensureBackStep() {
  const current = window.navigation?.currentEntry;
  if (!current || window.navigation.entries()[current.index - 1]?.sameDocument) return;
  floor = current.key;
  history.pushState(history.state, '');
}

/** With no sheet to close, a step back onto the first of those two entries is a step out of the app. */
export function passBackStep() {
  if (floor && window.navigation.currentEntry.key === floor) history.back();
}
