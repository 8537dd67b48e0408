import { answerSync, countRecords, MAX_RECORDS_PER_REQUEST } from '@congress/core/folder/syncServer.js';
import { readTransaction, writeTransaction } from '../../../database/transactions.js';
import { AppError } from '../../errors.js';
import { notSignedIn } from '../accounts/tokens.js';
import { readEpoch } from '../epoch.js';
import { noProgram, readEdition } from '../program/editions.js';

// Both databases limit the values of one statement.
const ROWS_PER_INSERT = 500;

async function writeRows(trx, folder, rows, folderCount) {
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
    .set({ folderPosition: rows.at(-1).position, folderCount })
    .where('id', '=', folder.accountId)
    .execute();
}

/** The store that answerSync works on. */
async function openFolder(trx, accountId, congressId) {
  const { folderPosition, folderCount } = await trx
    .selectFrom('accounts')
    .select(['folderPosition', 'folderCount'])
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow(notSignedIn);
  const records = trx
    .selectFrom('folderRecords')
    .select(['kind', 'position', 'record'])
    .where('accountId', '=', accountId)
    .where('congressId', '=', congressId);
  const read = async (query) => (await query.execute()).map((row) => ({ ...row, record: JSON.parse(row.record) }));

  return {
    epoch: await readEpoch(trx),
    position: folderPosition,
    count: folderCount,
    find: (kind, ids) =>
      read(records.where('kind', '=', kind).$if(Boolean(ids), (query) => query.where('id', 'in', ids))),
    after: (position, limit) => read(records.where('position', '>', position).orderBy('position').limit(limit)),
    write: (rows, count) => writeRows(trx, { accountId, congressId }, rows, count),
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
