import { maybeCompleteAuthSession } from 'expo-web-browser';

/**
 * In a browser, Google sends its consent popup back to this app, which hands the answer to the window that opened it.
 * Call it before navigation rewrites the address.
 */
export function finishGoogleConsent() {
  if (location.pathname === '/oauthredirect') maybeCompleteAuthSession();
}
