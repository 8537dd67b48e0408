// Kept versions share their text. It is cut between records, at places that each record decides for itself, so that a
// change to one leaves all other pieces as they were.
import { createHash } from 'node:crypto';
import { crc32 } from 'node:zlib';

const AVERAGE_LENGTH = 8192;
const BETWEEN_RECORDS = '},{"';
const PER_STATEMENT = 100;

const toPiece = (text) => ({ hash: createHash('sha256').update(text).digest('base64url').slice(0, 24), text });

const inBatches = (list) =>
  Array.from({ length: Math.ceil(list.length / PER_STATEMENT) }, (_, at) =>
    list.slice(at * PER_STATEMENT, (at + 1) * PER_STATEMENT),
  );

/** JSON as `{hash, text}` pieces, whose texts add up to it. */
export function cutIntoPieces(json) {
  const pieces = [];
  let start = 0;
  for (let from = 0, to; (to = json.indexOf(BETWEEN_RECORDS, from + 1)) !== -1; from = to) {
    if (crc32(json.slice(from, to)) % AVERAGE_LENGTH >= to - from) continue;
    pieces.push(toPiece(json.slice(start, to)));
    start = to;
  }
  return [...pieces, toPiece(json.slice(start))];
}

const selectPieces = (db, columns, hashes) =>
  db.selectFrom('programPieces').select(columns).where('hash', 'in', hashes).execute();

/** Stores those that are new, and gives the list that `joinPieces` takes. */
export async function storePieces(trx, pieces) {
  const missing = new Map(pieces.map((piece) => [piece.hash, piece]));
  for (const hashes of inBatches([...missing.keys()])) {
    for (const { hash } of await selectPieces(trx, 'hash', hashes)) missing.delete(hash);
  }
  for (const batch of inBatches([...missing.values()])) await trx.insertInto('programPieces').values(batch).execute();
  return pieces.map(({ hash }) => hash).join(' ');
}

export async function joinPieces(db, list) {
  const hashes = list.split(' ');
  const texts = new Map();
  for (const batch of inBatches(hashes)) {
    for (const { hash, text } of await selectPieces(db, ['hash', 'text'], batch)) texts.set(hash, text);
  }
  return hashes.map((hash) => texts.get(hash)).join('');
}
