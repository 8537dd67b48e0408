import { createInstance } from 'i18next';
import { systemLanguages } from '../platform/system.js';
import { areas } from './areas.js';

export const LANGUAGES = ['ja', 'en'];

/** The language to show for the setting 'ja', 'en' or 'system'. */
export const resolveLanguage = (setting) =>
  [setting, ...systemLanguages()].find((language) => LANGUAGES.includes(language)) ?? 'en';

const textsIn = (language) => Object.fromEntries(Object.entries(areas).map(([name, area]) => [name, area[language]]));

export const i18n = createInstance();

i18n.init({
  lng: resolveLanguage('system'),
  fallbackLng: false,
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, { translation: textsIn(language) }])),
  initAsync: false,
  showSupportNotice: false,
  // React never reads text as HTML.
  interpolation: { escapeValue: false },
});
