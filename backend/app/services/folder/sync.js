import { answerSync, countRecords, MAX_RECORDS_PER_REQUEST } from '@congress/core/folder/syncServer.js';
import { readTransaction, writeTransaction } from '../../../database/transactions.js';
import { AppError } from '../../errors.js';
import { notSignedIn } from '../accounts/tokens.js';
import { noProgram, readEdition } from '../program/editions.js';
import { openSequence } from '../sequences.js';

// Both databases limit the values of one statement.
const ROWS_PER_INSERT = 500;

async function writeRows(trx, folder, rows, folderBytes) {
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    const values = rows.slice(start, start + ROWS_PER_INSERT).map(({ kind, record, position }) => ({
      ...folder,
      kind,
      id: record.id,
      position,
      record: JSON.stringify(record),
    }));
    await trx
      .insertInto('folderRecords')
      .values(values)
      .onConflict((conflict) =>
        conflict
          .columns(['accountId', 'congressId', 'kind', 'id'])
          .doUpdateSet(({ ref }) => ({ position: ref('excluded.position'), record: ref('excluded.record') })),
      )
      .execute();
  }
  await trx
    .updateTable('accounts')
    .set({ folderPosition: rows.at(-1).position, folderBytes })
    .where('id', '=', folder.accountId)
    .execute();
}

async function readRows(query) {
  const rows = await query.select(['kind', 'position', 'record']).execute();
  return rows.map((row) => ({ ...row, record: JSON.parse(row.record) }));
}

const readSizes = (query) => query.select(({ fn }) => ['id', fn('octet_length', ['record']).as('bytes')]).execute();

/** The store that answerSync works on. */
async function openFolder(trx, accountId, congressId) {
  const { folderPosition, folderBytes } = await trx
    .selectFrom('accounts')
    .select(['folderPosition', 'folderBytes'])
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow(notSignedIn);
  const records = trx
    .selectFrom('folderRecords')
    .where('accountId', '=', accountId)
    .where('congressId', '=', congressId);
  const among = (kind, ids) =>
    records.where('kind', '=', kind).$if(Boolean(ids), (query) => query.where('id', 'in', ids));
  const after = (position, limit) => records.where('position', '>', position).orderBy('position').limit(limit);
  const sequence = openSequence(trx, accountId);

  return {
    position: folderPosition,
    epochAt: sequence.epochAt,
    bytes: folderBytes,
    count: async () => Number((await records.select(({ fn }) => fn.countAll().as('count')).executeTakeFirst()).count),
    find: (kind, ids) => readRows(among(kind, ids)),
    after: (position, limit) => readRows(after(position, limit)),
    sizesOf: async (kind, ids) => new Map((await readSizes(among(kind, ids))).map(({ id, bytes }) => [id, bytes])),
    sizesAfter: async (position, limit) => (await readSizes(after(position, limit))).map(({ bytes }) => bytes),
    async write(rows, bytes) {
      await writeRows(trx, { accountId, congressId }, rows, bytes);
      await sequence.mark(rows.at(-1).position);
    },
  };
}

export function syncFolder(db, accountId, request) {
  const count = countRecords(request.changes);
  if (count > MAX_RECORDS_PER_REQUEST) {
    throw new AppError('too_many_records', `Send at most ${MAX_RECORDS_PER_REQUEST} records at a time.`, {
      status: 413,
    });
  }
  // Writers take turns, so positions are committed in order and a cursor never passes a change still to come.
  return (count > 0 ? writeTransaction : readTransaction)(db, async (trx) => {
    const congressId = request.congressId ?? (await readEdition(trx))?.congressId;
    if (!congressId) throw noProgram();
    return answerSync(await openFolder(trx, accountId, congressId), request, Date.now());
  });
}
