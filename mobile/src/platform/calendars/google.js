import { applicationId } from 'expo-application';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';
import { createGoogleAccount } from './googleAccount.js';
import { createGoogleApi } from './googleApi.js';
import { createGoogleCalendar } from './googleCalendar.js';
import { googleVault as vault } from './googleVault.js';

const API_URL = 'https://www.googleapis.com/calendar/v3';
const ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

export function createGoogle(clientId) {
  const isWeb = Platform.OS === 'web';
  const redirectUri = isWeb ? `${location.origin}/oauthredirect` : `${applicationId}:/oauthredirect`;
  const account = createGoogleAccount({ clientId, redirectUri, endpoints: ENDPOINTS, vault, tokenOnly: isWeb });
  return { account, calendar: createGoogleCalendar(createGoogleApi({ apiUrl: API_URL, account })) };
}

/** In a browser, Google sends its consent popup back to this app, which hands the answer to the window that opened it. */
export const finishConsent = () => maybeCompleteAuthSession();
