// A device that says which version it holds is sent only what differs. Nearly all of a hall holds the same one, so
// each patch is made once, from the history, and kept for as long as its version is the published one.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { makePatch, sinceOf } from '@congress/core/program/patch.js';
import { withinMs } from '../../../database/outage.js';
import { parseContent } from './editions.js';
import { readVersion } from './history.js';
import { prepareBody } from './preparedBody.js';

// Past either limit a device gets the whole, which is always right.
const MAX_KEPT_BYTES = 32 * 1024 * 1024;
const PATIENCE_MS = 5000;

const OPEN_KEPT = {
  snapshot: ({ content }) => parseContent(content),
  abstracts: ({ abstracts }) => ({ abstracts: JSON.parse(abstracts) }),
};

/** Gives `bodySince(name, since)`: the best prepared body for a device, of the `wholes` 'snapshot' and 'abstracts'. */
export function createPatches(db, edition, wholes) {
  const bySince = new Map();
  let versions;
  let queue = Promise.resolve();
  let keptBytes = 0;

  async function listVersions() {
    const query = db.selectFrom('versions').select(['version', 'publishedAt']);
    const rows = await query.where('congressId', '=', edition.congressId).execute();
    return new Map(rows.map((row) => [sinceOf(row), row.version]));
  }

  // It pauses between its steps, so that other calls are answered meanwhile.
  async function makeBody(name, kept) {
    const before = OPEN_KEPT[name](kept);
    await nextTurn();
    const after = JSON.parse(wholes[name].bytes);
    await nextTurn();
    const bytes = Buffer.from(JSON.stringify({ since: sinceOf(kept), patch: makePatch(before, after) }));
    if (bytes.length >= wholes[name].bytes.length || keptBytes + bytes.length > MAX_KEPT_BYTES) return wholes[name];
    keptBytes += bytes.length;
    return prepareBody(bytes);
  }

  async function makeBodies(since, version) {
    const kept = await readVersion(db, version);
    if (!kept || sinceOf(kept) !== since) return wholes;
    return { snapshot: await makeBody('snapshot', kept), abstracts: await makeBody('abstracts', kept) };
  }

  async function bodiesSince(since) {
    versions ??= listVersions().catch((error) => ((versions = undefined), Promise.reject(error)));
    const version = (await versions).get(since);
    if (!version) return wholes;
    if (!bySince.has(since)) {
      // One at a time, since each holds two parsed programs in memory.
      const made = queue.then(() => makeBodies(since, version));
      bySince.set(since, made);
      queue = made.catch(() => bySince.delete(since));
    }
    return bySince.get(since);
  }

  return async (name, since) =>
    (since ? await withinMs(PATIENCE_MS, bodiesSince(since)).catch(() => wholes) : wholes)[name];
}
