// A device that says which version it holds is sent only what differs. Nearly all of a hall holds the same one, so
// each patch is made once, from the history, and kept for as long as its version is the published one.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { makePatch, sinceOf } from '@congress/core/program/patch.js';
import { withinMs } from '../../../database/outage.js';
import { readTransaction } from '../../../database/transactions.js';
import { parseContent } from './editions.js';
import { joinPieces } from './pieces.js';
import { prepareBody } from './preparedBody.js';

// Past either limit a device gets the whole, which is always right.
const MAX_KEPT_BYTES = 32 * 1024 * 1024;
const PATIENCE_MS = 5000;

// The column of the history that keeps each body, how to open that, and what the body has besides.
const KEPT = {
  snapshot: {
    column: 'content',
    open: parseContent,
    stampOf: ({ version, publishedAt }) => ({ version, publishedAt }),
  },
  abstracts: { column: 'abstracts', open: (json) => ({ abstracts: JSON.parse(json) }), stampOf: (edition) => edition },
};

/** `{json}` of one column of the `held` version, `{isSame}` if the `edition` has the same, or undefined if it is gone. */
const readHeld = (db, column, held, edition) =>
  readTransaction(db, async (trx) => {
    const piecesOf = async ({ version, publishedAt }) => {
      const query = trx.selectFrom('versions').select(column);
      return (await query.where((where) => where.and({ version, publishedAt })).executeTakeFirst())?.[column];
    };
    const pieces = await piecesOf(held);
    if (!pieces) return undefined;
    return pieces === (await piecesOf(edition)) ? { isSame: true } : { json: await joinPieces(trx, pieces) };
  });

/** Gives `bodySince(name, since)`: the best prepared body for a device, of the `wholes` 'snapshot' and 'abstracts'. */
export function createPatches(db, edition, wholes) {
  const bodies = new Map();
  let versions;
  let queue = Promise.resolve();
  let keptBytes = 0;

  async function listVersions() {
    const query = db.selectFrom('versions').select(['version', 'publishedAt']);
    const rows = await query.where('congressId', '=', edition.congressId).execute();
    return new Map(rows.map((row) => [sinceOf(row), row]));
  }

  // It pauses between its steps, so that other calls are answered meanwhile.
  async function compare(name, json) {
    await nextTurn();
    const before = KEPT[name].open(json);
    await nextTurn();
    const after = JSON.parse(wholes[name].bytes);
    await nextTurn();
    return makePatch(before, after);
  }

  async function makeBody(name, held) {
    const kept = await readHeld(db, KEPT[name].column, held, edition);
    if (!kept) return wholes[name];
    // Most edits leave one of the two bodies as it was.
    const patch = kept.isSame ? makePatch({}, KEPT[name].stampOf(edition)) : await compare(name, kept.json);
    const bytes = Buffer.from(JSON.stringify({ since: sinceOf(held), patch }));
    if (bytes.length >= wholes[name].bytes.length || keptBytes + bytes.length > MAX_KEPT_BYTES) return wholes[name];
    keptBytes += bytes.length;
    return prepareBody(bytes);
  }

  async function bodySince(name, since) {
    versions ??= listVersions().catch((error) => ((versions = undefined), Promise.reject(error)));
    const held = (await versions).get(since);
    if (!held) return wholes[name];
    const key = `${name} ${since}`;
    if (!bodies.has(key)) {
      // One at a time, since each holds two parsed programs in memory.
      const made = queue.then(() => makeBody(name, held));
      bodies.set(key, made);
      queue = made.catch(() => bodies.delete(key));
    }
    return bodies.get(key);
  }

  return async (name, since) =>
    since ? withinMs(PATIENCE_MS, bodySince(name, since)).catch(() => wholes[name]) : wholes[name];
}
