import { createRequire } from 'node:module';
import { createInstance } from 'i18next';

// Playwright takes the app's files for CommonJS, and compiles them only when they are required.
const texts = (file) => createRequire(import.meta.url)(`../../mobile/src/locales/${file}.js`);
const areas = { ...texts('areas').areas, staff: texts('staff').default };

/** A page's controls, by the keys of their texts. */
export function controls(page, language) {
  const translation = Object.fromEntries(Object.entries(areas).map(([name, area]) => [name, area[language]]));
  const i18n = createInstance();
  i18n.init({ lng: language, resources: { [language]: { translation } }, showSupportNotice: false });
  const named = (role) => (key, values) => page.getByRole(role, { name: i18n.t(key, values), exact: true }).last();
  const text = (key, values) => page.getByText(i18n.t(key, values)).filter({ visible: true }).last();
  return {
    page,
    t: i18n.t,
    named,
    text,
    press: (key, values) => named('button')(key, values).click(),
    choose: (key) => named('radio')(key).click(),
    tab: (name) => named('tab')(`shell.tabs.${name}`).click(),
    type: (key, value, values) => page.getByLabel(i18n.t(key, values), { exact: true }).last().fill(value),
    async more(title) {
      await named('tab')('shell.tabs.More').click();
      await text(title).click();
    },
  };
}
