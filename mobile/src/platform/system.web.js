import { setStringAsync } from 'expo-clipboard';

export const serverAddress = () => location.origin;

export const systemLanguages = () => navigator.languages.map((tag) => tag.split('-')[0]);

// The splash is the empty page's background.
export function hideSplash() {}

export const linkSource = () => ({ prefixes: [] });

/** Resolves to 'shared', or to 'copied' where the link went to the clipboard instead. */
export async function shareLink(title, path) {
  const url = serverAddress() + path;
  if (navigator.share) {
    await navigator.share({ title, url }).catch((error) => {
      if (error.name !== 'AbortError') throw error;
    });
    return 'shared';
  }
  if (!(await setStringAsync(url))) throw new Error('The clipboard refused the link');
  return 'copied';
}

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
