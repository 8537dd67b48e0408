import { createStandIn } from '@congress/core/testing/standIn/index.js';
import { DATABASE_KINDS } from './databases.js';
import { withBearer } from './http.js';
import { createTestApp } from './testApp.js';

function createStandInApi() {
  const standIn = createStandIn();
  return {
    ...standIn,
    standIn,
    call: (method, url, { body, token, headers } = {}) =>
      standIn.handle({ method, url, body, headers: withBearer(headers, token) }),
    close() {},
  };
}

/**
 * Declares `defineTests(api)` once for the stand-in and once for each database. Every test starts empty.
 * All have `api.call`, `api.publish(snapshot, abstracts)`, `api.setPassword` and `api.revokeTokens`.
 * For other arrangements there is `api.standIn`, or else all that `createTestApp` gives.
 */
export function describeContract(title, defineTests) {
  describe.each(['stand-in', ...DATABASE_KINDS])(`${title} (%s)`, (kind) => {
    const api = { kind };
    beforeEach(async () => {
      Object.assign(api, kind === 'stand-in' ? createStandInApi() : await createTestApp({ kind }));
    });
    afterEach(() => api.close());
    defineTests(api);
  });
}
