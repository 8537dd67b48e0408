import { isInApp, isIos } from '../userAgent.js';

const OTHER_IOS_BROWSER = /CriOS|FxiOS|EdgiOS|OPT\/|GSA\/|YJApp|Ddg\//;

/** False for the browsers inside other apps, and on iOS for all but Safari. They are reported not to open an .ics file. */
export const opensCalendarFiles = (browser) =>
  !isInApp(browser) && !(isIos(browser) && OTHER_IOS_BROWSER.test(browser.userAgent));
