import { createInstance } from 'i18next';

// Apart from its texts, so that it outlives a fast refresh of them. Import it from i18n.js.
export const i18n = createInstance();

i18n.init({
  resources: {},
  fallbackLng: false,
  initAsync: false,
  showSupportNotice: false,
  // Tests fail on this, as when the first script shows a text that only comes later.
  saveMissing: true,
  missingKeyHandler: (languages, namespace, key) => console.error(`There is no text ${key} in ${languages}.`),
  // React never reads text as HTML.
  interpolation: { escapeValue: false },
  react: { bindI18nStore: 'added' },
});
