import { VISITED_KEY } from '../constants/storage.js';
import { isLine, kindOfBrowser } from './userAgent.js';

export const browserKind = () => kindOfBrowser(navigator);

/** LINE hands an address with this parameter to the real browser. */
const OUTSIDE = 'openExternalBrowser';

function openOutside(path) {
  const address = new URL(path, location.href);
  address.searchParams.set(OUTSIDE, '1');
  location.replace(address);
}

/** A function that opens the app in the real browser, where there is a way. */
export const wayOutOfApp = () => (isLine(navigator) ? () => openOutside('/timeline') : null);

/** Only before anything is stored here, since that would stay behind. */
export function leaveLineAtFirstVisit() {
  if (!isLine(navigator) || location.search.includes(OUTSIDE)) return;
  if (Object.keys(localStorage).every((key) => key.endsWith(VISITED_KEY))) openOutside(location.href);
}
