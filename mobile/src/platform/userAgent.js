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
