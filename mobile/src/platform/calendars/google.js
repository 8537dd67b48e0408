import { applicationId } from 'expo-application';
import { Platform } from 'react-native';
import { readSecret, removeSecret, writeSecret } from '../secrets.js';
import { createGoogleAccount } from './googleAccount.js';
import { createGoogleCalendar } from './googleCalendar.js';

const API_URL = 'https://www.googleapis.com/calendar/v3';
const ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
  revocationEndpoint: 'https://oauth2.googleapis.com/revoke',
};

const vault = {
  read: async () => JSON.parse(await readSecret('google')),
  write: (tokens) => writeSecret('google', JSON.stringify(tokens)),
  erase: () => removeSecret('google'),
};

export function createGoogle(clientId) {
  const isWeb = Platform.OS === 'web';
  const redirectUri = isWeb ? `${location.origin}/oauthredirect` : `${applicationId}:/oauthredirect`;
  const account = createGoogleAccount({ clientId, redirectUri, endpoints: ENDPOINTS, vault, tokenOnly: isWeb });
  return { account, calendar: createGoogleCalendar({ apiUrl: API_URL, account }) };
}
