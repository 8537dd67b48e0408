import { randomUUID } from 'node:crypto';
import { readCursor, writeCursor } from '@congress/core/sync/cursor.js';
import {
  editedNotice,
  listChanges,
  newNotice,
  noticeEpoch,
  POSTS_PER_HOUR,
  undoesAnotherEdit,
  withdrawnNotice,
} from '@congress/core/notices/notices.js';
import { readTransaction, writeTransaction } from '../../../database/transactions.js';
import { AppError } from '../../errors.js';
import { authorizeEdit, authorizeUrgency, authorizeWithdrawal } from '../../policies/noticePolicy.js';
import { countEvent } from '../counters.js';
import { readEdition } from '../program/editions.js';
import { openSequence } from '../sequences.js';

async function selectNotices(db, ...conditions) {
  const rows = await db
    .selectFrom('notices')
    .select('notice')
    .where((where) => where.and(conditions.map((condition) => where(...condition))))
    .orderBy('position', 'desc')
    .execute();
  return rows.map((row) => JSON.parse(row.notice));
}

const publishedCongressId = async (db) => (await readEdition(db))?.congressId ?? '';

const noSuchNotice = () => new AppError('not_found', 'There is no such notice.', { status: 404 });

async function lastPosition(db) {
  const { last } = await db
    .selectFrom('notices')
    .select(({ fn }) => fn.max('position').as('last'))
    .executeTakeFirst();
  return last ?? 0;
}

async function find(trx, id) {
  const [notice] = /^[0-9a-f-]{36}$/.test(id) ? await selectNotices(trx, ['id', '=', id]) : [];
  if (!notice) throw noSuchNotice();
  return notice;
}

/** Write transactions commit one after another, so no reader can pass a position that is still to be filled. */
async function save(trx, notice) {
  const fields = { position: (await lastPosition(trx)) + 1, notice: JSON.stringify(notice) };
  await trx
    .insertInto('notices')
    .values({ id: notice.id, congressId: notice.congressId, authorUserId: notice.authorUserId, ...fields })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(fields))
    .execute();
  await openSequence(trx).mark(fields.position);
  return notice;
}

async function post(trx, account, notice) {
  authorizeUrgency(account, notice);
  const limit = POSTS_PER_HOUR[account.role];
  const { count, retryAfter } = await countEvent(trx, `notice-posts:${account.id}`, { windowMs: 3_600_000 });
  if (count <= limit) return save(trx, notice);
  const message = `An account can publish or edit ${limit} notices an hour.`;
  throw new AppError('too_many_requests', message, { status: 429, retryAfter });
}

async function revise(trx, account, notice, text) {
  if (notice.congressId !== (await publishedCongressId(trx))) throw noSuchNotice();
  authorizeEdit(account, notice);
  if (notice.status === 'withdrawn') throw new AppError('withdrawn', 'This notice was withdrawn.', { status: 409 });
  const edited = editedNotice(notice, account, text, Date.now());
  if (edited === notice) return notice;
  if (undoesAnotherEdit(notice, text)) {
    throw new AppError('edited_meanwhile', 'This notice was edited after the version that you changed.', {
      status: 409,
    });
  }
  return post(trx, account, edited);
}

export const listNotices = (db, since) =>
  readTransaction(db, async (trx) => {
    const congressId = await publishedCongressId(trx);
    const sequence = openSequence(trx);
    const epochAt = async (position) => noticeEpoch(await sequence.epochAt(position), congressId);
    const last = await lastPosition(trx);
    const { position, reset } = await readCursor(since, epochAt, last);
    const changed =
      position < last ? await selectNotices(trx, ['congressId', '=', congressId], ['position', '>', position]) : [];
    return { ...listChanges(changed), cursor: writeCursor(await epochAt(last), last), reset };
  });

/** Gives `{notice, created}`. An id that is taken makes this an edit, which is what a retry needs. */
export const publishNotice = (db, account, { id = randomUUID(), ...text }) =>
  writeTransaction(db, async (trx) => {
    const [earlier] = await selectNotices(trx, ['id', '=', id]);
    if (earlier) return { notice: await revise(trx, account, earlier, text), created: false };
    const notice = newNotice(account, { id, congressId: await publishedCongressId(trx), ...text }, Date.now());
    return { notice: await post(trx, account, notice), created: true };
  });

export const editNotice = (db, account, id, text) =>
  writeTransaction(db, async (trx) => revise(trx, account, await find(trx, id), text));

const withdraw = (trx, notice) =>
  notice.status === 'withdrawn' ? notice : save(trx, withdrawnNotice(notice, Date.now()));

export const withdrawNotice = (db, account, id) =>
  writeTransaction(db, async (trx) => {
    const notice = await find(trx, id);
    authorizeWithdrawal(account, notice);
    return withdraw(trx, notice);
  });

export async function withdrawBoothNotices(trx, accountId) {
  for (const notice of await selectNotices(trx, ['authorUserId', '=', accountId])) {
    if (notice.senderType === 'exhibitor') await withdraw(trx, notice);
  }
}
