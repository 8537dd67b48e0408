// What a browser's `navigator` tells of it.

/** An iPad calls itself a Macintosh. */
export const isIos = ({ userAgent, maxTouchPoints }) =>
  /iPhone|iPad|iPod/.test(userAgent) || (userAgent.includes('Macintosh') && maxTouchPoints > 1);

export const isLine = ({ userAgent }) => /\bLine\//.test(userAgent);

/** Whether it is the browser inside another app. On iOS only real browsers call themselves Safari. */
export const isInApp = (browser) =>
  isLine(browser) ||
  /FBAN|FBAV|Instagram|MicroMessenger|; wv\)/.test(browser.userAgent) ||
  (isIos(browser) && !browser.standalone && !browser.userAgent.includes('Safari/'));

/**
 * Which kind it is of the browsers that keep a site's data apart, or not for long: 'inApp' inside another app,
 * 'ios' for a browser's tab on an iPhone or iPad, and 'homeScreen' for the site added from there. Otherwise null.
 */
export function kindOfBrowser(browser) {
  if (isInApp(browser)) return 'inApp';
  if (!isIos(browser)) return null;
  return browser.standalone ? 'homeScreen' : 'ios';
}
