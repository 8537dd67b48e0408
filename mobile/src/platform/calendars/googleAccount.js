import { AuthRequest, exchangeCodeAsync, refreshAsync, ResponseType } from 'expo-auth-session';
import { CalendarError } from './CalendarError.js';

const SCOPE = 'https://www.googleapis.com/auth/calendar.events.owned';
const TIMEOUT_MS = 15_000;

// expo-auth-session's requests have no time-out of their own.
function inTime(request) {
  let timer;
  const timeout = new Promise((_resolve, reject) => {
    timer = setTimeout(() => reject(new Error('Google did not answer')), TIMEOUT_MS);
  });
  return Promise.race([request, timeout])
    .catch((error) => {
      throw new CalendarError(error.code === 'invalid_grant' ? 'signIn' : 'unavailable', error);
    })
    .finally(() => clearTimeout(timer));
}

/**
 * The user's consent to write to their Google calendar. `vault` is `{read, write}` for the tokens.
 * A phone trades a code for a refresh token, with PKCE. A browser cannot do that without a client secret, so with
 * `tokenOnly` it gets an access token alone, and asks again when that runs out.
 */
export function createGoogleAccount({ clientId, redirectUri, endpoints, vault, tokenOnly }) {
  async function askConsent() {
    const request = new AuthRequest({
      clientId,
      redirectUri,
      scopes: [SCOPE],
      responseType: tokenOnly ? ResponseType.Token : ResponseType.Code,
      usePKCE: !tokenOnly,
    });
    const result = await request.promptAsync(endpoints);
    if (result.type === 'error' && result.error?.code !== 'access_denied') {
      throw new CalendarError('unavailable', result.error);
    }
    if (result.type !== 'success') return null;
    if (tokenOnly) return result.authentication;
    const extraParams = { code_verifier: request.codeVerifier };
    return inTime(exchangeCodeAsync({ clientId, redirectUri, code: result.params.code, extraParams }, endpoints));
  }

  async function storedTokens() {
    const tokens = await vault.read();
    if (!tokens) throw new CalendarError('signIn');
    return tokens;
  }

  return {
    /** False if the user closes the consent page, or declines the calendar there. */
    async connect() {
      const granted = await askConsent();
      if (!granted || (granted.scope && !granted.scope.split(' ').includes(SCOPE))) return false;
      await vault.write({ accessToken: granted.accessToken, refreshToken: granted.refreshToken });
      return true;
    },

    accessToken: async () => (await storedTokens()).accessToken,

    async renewToken() {
      const { refreshToken } = await storedTokens();
      if (!refreshToken) throw new CalendarError('signIn');
      const renewed = await inTime(refreshAsync({ clientId, refreshToken }, endpoints));
      // The user may have disconnected while Google answered.
      if ((await storedTokens()).refreshToken !== refreshToken) throw new CalendarError('signIn');
      await vault.write({ accessToken: renewed.accessToken, refreshToken: renewed.refreshToken ?? refreshToken });
      return renewed.accessToken;
    },
  };
}
