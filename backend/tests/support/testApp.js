import { createApp } from '../../app/createApp.js';
import { saveDraft } from '../../app/services/program/drafts.js';
import { previewPublish, publish } from '../../app/services/program/publishing.js';
import { findPasswordOwner, revokeTokens, setPassword } from '../../app/services/unlock/passwords.js';
import { readSettings } from '../../config/settings.js';
import { openDatabase } from '../../database/connection.js';
import { createStorage } from './databases.js';

export const withBearer = (headers, token) => ({ ...headers, ...(token && { authorization: `Bearer ${token}` }) });

/**
 * The real app in this process, on an empty database.
 * `call(method, url, {body, token, headers, address})` gives `{status, headers, body}`, with JSON parsed.
 */
export async function createTestApp({ kind = 'sqlite', env } = {}) {
  const storage = await createStorage(kind);
  const settings = readSettings({ LOG_LEVEL: 'silent', CONGRESS_WEB_DIR: storage.dataDir, ...storage.env, ...env });
  const db = await openDatabase(settings);
  const app = await createApp({ db, settings });

  async function call(method, url, { body, token, headers, address } = {}) {
    const reply = await app.inject({ method, url, body, headers: withBearer(headers, token), remoteAddress: address });
    const isJson = reply.body && /json/.test(reply.headers['content-type']) && !reply.headers['content-encoding'];
    return { status: reply.statusCode, headers: reply.headers, body: isJson ? reply.json() : reply.rawPayload };
  }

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
      await saveDraft(db, { content, abstracts, images });
      return publish(db, { confirmed: (await previewPublish(db)).basis });
    },
    setPassword: async (password) => setPassword(db, (await findPasswordOwner(db)).congressId, password),
    revokeTokens: () => revokeTokens(db),
  };
}
