import { isInApp, isIos, isLine } from './userAgent.js';

/**
 * Which kind this is of the browsers that keep a site's data apart, or not for long: 'inApp' inside another app,
 * 'ios' for a browser's tab on an iPhone or iPad, and 'homeScreen' for the site added from there. Otherwise null.
 */
export function browserKind() {
  if (isInApp(navigator)) return 'inApp';
  if (!isIos(navigator)) return null;
  return navigator.standalone ? 'homeScreen' : 'ios';
}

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
  if (isLine(navigator) && localStorage.length === 0 && !location.search.includes(OUTSIDE)) openOutside(location.href);
}
