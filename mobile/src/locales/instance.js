import { createInstance } from 'i18next';

// Apart from its texts, so that it outlives a fast refresh of them. Import it from i18n.js.
export const i18n = createInstance();

i18n.init({
  resources: {},
  fallbackLng: false,
  initAsync: false,
  showSupportNotice: false,
  // React never reads text as HTML.
  interpolation: { escapeValue: false },
  react: { bindI18nStore: 'added' },
});
