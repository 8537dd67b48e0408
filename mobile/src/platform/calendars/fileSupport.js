const IN_APP = /\bLine\/|FBAN|FBAV|Instagram|MicroMessenger|; wv\)/;
const OTHER_IOS_BROWSER = /CriOS|FxiOS|EdgiOS|OPT\/|GSA\/|YJApp|Ddg\//;

/** False for the browsers inside other apps, and on iOS for all but Safari. They are reported not to open an .ics file. */
export function opensCalendarFiles({ userAgent, maxTouchPoints, standalone }) {
  if (IN_APP.test(userAgent)) return false;
  // An iPad calls itself a Macintosh.
  const isIos = /iPhone|iPad|iPod/.test(userAgent) || (userAgent.includes('Macintosh') && maxTouchPoints > 1);
  return !isIos || Boolean(standalone) || (userAgent.includes('Safari/') && !OTHER_IOS_BROWSER.test(userAgent));
}
