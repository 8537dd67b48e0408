// Windows sets none of these, and Intl knows its region.
const locale =
  process.env.LC_ALL || process.env.LC_MESSAGES || process.env.LANG || new Intl.Collator().resolvedOptions().locale;

/** The command speaks Japanese on a Japanese system, and English on any other. */
export const LANGUAGE = /^ja(?![a-z])/.test(locale) ? 'ja' : 'en';

/** The one of `{en, ja}` that the command speaks. */
export const say = (texts) => texts[LANGUAGE];
