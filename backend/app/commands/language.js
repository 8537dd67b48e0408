/** The command speaks Japanese on a Japanese system (LANG or LC_ALL, or Windows' region), and English on any other. */
export const LANGUAGE = new Intl.Collator().resolvedOptions().locale.startsWith('ja') ? 'ja' : 'en';

/** The one of `{en, ja}` that the command speaks. */
export const say = (texts) => texts[LANGUAGE];
