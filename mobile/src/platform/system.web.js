export const serverAddress = () => location.origin;

export const systemLanguages = () => navigator.languages.map((tag) => tag.split('-')[0]);

// The splash is the empty page's background.
export function hideSplash() {}

export const linkSource = () => ({ prefixes: [] });

let fontScale;

/** What a font size given in px must be multiplied by, to follow the browser's font size. */
export const browserFontScale = () =>
  (fontScale ??= parseFloat(getComputedStyle(document.documentElement).fontSize) / 16);

export function setPageTitle(title) {
  document.title = title;
}

export function setPageLanguage(language) {
  document.documentElement.lang = language;
}
