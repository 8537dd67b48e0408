import { createApp } from '../../app/createApp.js';
import { saveDraft } from '../../app/services/program/drafts.js';
import { publish } from '../../app/services/program/publishing.js';
import { findPasswordOwner, revokeTokens, setPassword } from '../../app/services/unlock/passwords.js';
import { readSettings } from '../../config/settings.js';
import { openDatabase } from '../../database/connection.js';
import { createStorage } from './databases.js';
import { callServer } from './http.js';

/** Makes a request seem to come from the address that the test gave. */
function poseAsAddress({ socket, headers }) {
  Object.defineProperty(socket, 'remoteAddress', { value: headers['x-test-address'], configurable: true });
}

/**
 * The real app in this process, on an empty database.
 * `call(method, url, {body, token, headers, address})` gives `{status, headers, body}`, with JSON parsed.
 */
export async function createTestApp({ kind = 'sqlite', env } = {}) {
  const storage = await createStorage(kind);
  const settings = readSettings({ LOG_LEVEL: 'silent', CONGRESS_WEB_DIR: storage.dataDir, ...storage.env, ...env });
  const db = await openDatabase(settings);
  const app = await createApp({ db, settings });

  // Fastify's inject() requires an ES module, which Jest cannot do, so requests go over a real socket.
  app.server.prependListener('request', poseAsAddress);
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });

  const call = (method, url, { address = '127.0.0.1', headers, ...options } = {}) =>
    callServer(origin, method, url, { ...options, headers: { ...headers, 'x-test-address': address } });

  async function close() {
    await app.close();
    await db.destroy();
    await storage.remove();
  }

  return {
    app,
    db,
    settings,
    dataDir: storage.dataDir,
    env: storage.env,
    call,
    close,
    /** Publishes a snapshot's content under the next version, whatever version it states. */
    async publish(content, abstracts = [], images = []) {
      const { basis } = await saveDraft(db, { content, abstracts, images });
      return publish(db, { confirmed: basis });
    },
    setPassword: async (password, id) => setPassword(db, (await findPasswordOwner(db, id)).congressId, password),
    revokeTokens: () => revokeTokens(db),
  };
}
