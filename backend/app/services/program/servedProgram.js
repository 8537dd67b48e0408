import { setTimeout as sleep } from 'node:timers/promises';
import { noProgram, readEdition, readImage, readPublished, withFields } from './editions.js';
import { prepareBody } from './preparedBody.js';

// How long a server answers from memory before it asks the database whether another process has published.
const FRESH_FOR_MS = 50;

/** Whoever changes the edition waits for this, so that by the time they report success every server shows it. */
export const waitForServers = () => sleep(FRESH_FOR_MS + 2);

function prepare(db, { edition, snapshotJson, abstractsJson }) {
  const images = new Map();
  let unlocked;
  return {
    edition,
    version: prepareBody(Buffer.from(JSON.stringify(edition))),
    snapshot: prepareBody(snapshotJson),
    abstracts: prepareBody(abstractsJson),
    abstractsWithToken(token) {
      if (unlocked?.token !== token) unlocked = { token, body: prepareBody(withFields({ token }, abstractsJson)) };
      return unlocked.body;
    },
    async image(name) {
      const bytes = images.get(name) ?? (await readImage(db, name));
      if (bytes) images.set(name, bytes);
      return bytes;
    },
  };
}

/** Gives a function that resolves to the published program, ready to send. All its parts are of one version. */
export function watchProgram(db) {
  let served;
  let check = { startedAt: -Infinity, result: Promise.resolve() };

  async function refresh() {
    const edition = await readEdition(db);
    if (!edition) throw noProgram();
    if (edition.version !== served?.edition.version || edition.publishedAt !== served.edition.publishedAt) {
      served = prepare(db, await readPublished(db));
    }
    return served;
  }

  return function currentProgram() {
    const now = performance.now();
    if (now - check.startedAt < FRESH_FOR_MS) return check.result;
    // A check waits for the one before, so that a new version loads once. Until it starts, later callers can share it.
    const next = { startedAt: Infinity };
    const start = () => {
      next.startedAt = performance.now();
      return refresh();
    };
    next.result = check.result.then(start, start);
    check = next;
    return next.result;
  };
}
