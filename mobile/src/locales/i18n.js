import { systemLanguages } from '../platform/system.js';
import { i18n } from './instance.js';
import { launchAreas } from './launchAreas.js';

export { i18n };

export const LANGUAGES = ['ja', 'en'];

/** The language to show for the setting 'ja', 'en' or 'system'. */
export const resolveLanguage = (setting) =>
  [setting, ...systemLanguages()].find((language) => LANGUAGES.includes(language)) ?? 'en';

/** `areas` are `{ja, en}` by name. Only a fast refresh changes a text on screen, so only that draws the app again. */
export function addTexts(areas) {
  for (const language of LANGUAGES) {
    const texts = Object.fromEntries(Object.entries(areas).map(([name, area]) => [name, area[language]]));
    i18n.addResourceBundle(language, 'translation', texts, false, true, { silent: !__DEV__, skipCopy: true });
  }
}

addTexts(launchAreas);
if (!i18n.language) i18n.changeLanguage(resolveLanguage('system'));

// In development, an edited text shows without a reload.
module.hot?.accept();
