import { startGoogleServer } from '@congress/core/testing/googleServer.js';
import { test as base } from './support/test.js';

export const CLIENT_ID = 'test-client.apps.example';

// A client id is fixed when the app is built. To spare a second build, it is written into the script on its way.
const CLIENT_ID_FUNCTION = /("googleClientId",[^;]*?return (\w+)\}.*?\b\2=\(\)=>)(\{\}|"[^"]*")/;

async function withClientId(route) {
  const response = await route.fetch();
  const body = (await response.text()).replace(CLIENT_ID_FUNCTION, `$1"${CLIENT_ID}"`);
  await route.fulfill({ contentType: 'text/javascript', body });
}

function consentPage(google, url) {
  const query = new URL(url).searchParams;
  const denied = `${query.get('redirect_uri')}#state=${query.get('state')}&error=access_denied`;
  return `<a href="${google.consent(url)}">Allow</a> <a href="${denied}">Deny</a>`;
}

export const test = base.extend({
  /** The local stand-in, answering at Google's addresses. A request for any other host is refused. */
  google: async ({ context }, provide) => {
    const google = await startGoogleServer();
    const { origin } = new URL(google.apiUrl);
    const relay = async (route) => {
      const { pathname, search } = new URL(route.request().url());
      const response = await route.fetch({ url: origin + pathname + search });
      await route.fulfill({ response, headers: { 'access-control-allow-origin': '*' } });
    };

    // The last route that matches is the one that answers.
    await context.route(
      ({ hostname }) => hostname !== '127.0.0.1',
      (route) => route.abort(),
    );
    await context.route('http://127.0.0.1:*/_expo/**/*.js', withClientId);
    await context.route(/^https:\/\/(www|oauth2)\.googleapis\.com\//, relay);
    await context.route(/^https:\/\/accounts\.google\.com\//, (route) =>
      route.fulfill({ contentType: 'text/html', body: consentPage(google, route.request().url()) }),
    );
    await provide(google);
    await context.unrouteAll({ behavior: 'ignoreErrors' });
    await google.close();
  },
});
