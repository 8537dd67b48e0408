import { systemLanguages } from '../platform/system.js';
import { areas } from './areas.js';
import { i18n } from './instance.js';

export { i18n };

export const LANGUAGES = ['ja', 'en'];

/** The language to show for the setting 'ja', 'en' or 'system'. */
export const resolveLanguage = (setting) =>
  [setting, ...systemLanguages()].find((language) => LANGUAGES.includes(language)) ?? 'en';

const textsIn = (language) => Object.fromEntries(Object.entries(areas).map(([name, area]) => [name, area[language]]));

for (const language of LANGUAGES) i18n.addResourceBundle(language, 'translation', textsIn(language));
if (!i18n.language) i18n.changeLanguage(resolveLanguage('system'));

// In development, an edited text shows without a reload.
module.hot?.accept();
