import { withinMs } from '../../../database/outage.js';
import { noProgram, readImage, readPublished, withFields } from './editions.js';
import { FRESH_FOR_MS } from './freshness.js';
import { createPatches } from './patches.js';
import { prepareBody } from './preparedBody.js';

// How long a request waits for the answer before it is served from memory.
const PATIENCE_MS = 1000;
// The server also asks unprompted, so that what it holds when the database fails is no older than this.
const CHECK_EVERY_MS = 250;

function prepare(db, { edition, snapshotJson, abstractsJson }) {
  const images = new Map();
  let unlocked;
  async function image(name) {
    const bytes = images.get(name) ?? (await readImage(db, name));
    if (bytes) images.set(name, bytes);
    return bytes;
  }
  async function loadImages() {
    for (const [, name] of snapshotJson.toString('latin1').matchAll(/"\/images\/([\w.]+)"/g)) await image(name);
  }
  // One that cannot be read now is read when it is asked for.
  loadImages().catch(() => {});
  const wholes = { snapshot: prepareBody(snapshotJson), abstracts: prepareBody(abstractsJson) };
  return {
    edition,
    version: prepareBody(Buffer.from(JSON.stringify(edition))),
    snapshot: wholes.snapshot,
    bodySince: createPatches(db, edition, wholes),
    abstractsWithToken(token) {
      if (unlocked?.token !== token) unlocked = { token, body: prepareBody(withFields({ token }, abstractsJson)) };
      return unlocked.body;
    },
    image,
  };
}

const readHead = (db) =>
  db
    .selectFrom('edition')
    .leftJoin('passwords', 'passwords.congressId', 'edition.congressId')
    .select(['version', 'publishedAt', 'hash', 'tokenKey'])
    .executeTakeFirst();

const isSame = (a, b) => a.version === b?.version && a.publishedAt === b.publishedAt;

/** The program and its password as of one moment, so that no token opens abstracts that it was not given for. */
async function readServed(db, known) {
  const head = await readHead(db);
  if (!head) return null;
  const password = head.hash && { hash: head.hash, tokenKey: head.tokenKey };
  if (isSame(head, known?.edition)) return { ...known, password };
  const published = await readPublished(db);
  return readServed(db, published && prepare(db, published));
}

/**
 * Gives `{current, stop}`. `current()` resolves to the published program, ready to send, and its `password`. All its
 * parts are of one version. While the database fails or stalls, that is the last one that it gave.
 */
export function watchProgram(db) {
  let latest = { askedAt: -Infinity };
  let isFailing = false;
  let check = { startedAt: -Infinity, result: Promise.resolve() };

  async function refresh(askedAt) {
    const program = await readServed(db, latest.program);
    // A stalled check can end after a later one.
    if (askedAt > latest.askedAt) latest = { askedAt, program };
  }

  async function runCheck(own) {
    const refreshed = refresh((own.startedAt = performance.now()));
    try {
      await (latest.program ? withinMs(PATIENCE_MS, refreshed) : refreshed);
      isFailing = false;
    } catch (error) {
      if (!latest.program) throw error;
      isFailing = true;
    }
  }

  function ensureChecked() {
    if (performance.now() - check.startedAt < FRESH_FOR_MS) return check.result;
    // A check waits for the one before, so that a new version loads once. Until it starts, later callers can share it.
    const next = { startedAt: Infinity };
    const start = () => runCheck(next);
    next.result = check.result.then(start, start);
    check = next;
    return next.result;
  }

  const timer = setInterval(() => ensureChecked().catch(() => {}), CHECK_EVERY_MS).unref();
  return {
    async current() {
      if (!isFailing || !latest.program) await ensureChecked();
      if (!latest.program) throw noProgram();
      return latest.program;
    },
    stop: () => clearInterval(timer),
  };
}
