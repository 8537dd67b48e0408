import { addEventListener, createURL, getInitialURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { hide } from 'expo-splash-screen';

/** Null in a build that was given no server. */
export const serverAddress = () => process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '') || null;

export const systemLanguages = () => getLocales().map((locale) => locale.languageCode);

export const hideSplash = () => hide();

export const linkSource = () => ({
  prefixes: [createURL('/'), serverAddress()].filter(Boolean),
  getInitialURL,
  subscribe(listener) {
    const subscription = addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  // The OAuth library takes Google's redirect, which is no screen.
  filter: (url) => !url.includes('oauthredirect'),
});

/** What a font size given in px must be multiplied by. A phone scales text by itself. */
export const browserFontScale = () => 1;

// Only a browser has a page.
export function setPageTitle() {}
export function setPageLanguage() {}
