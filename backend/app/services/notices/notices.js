import { randomUUID } from 'node:crypto';
import { readCursor, writeCursor } from '@congress/core/accounts/cursor.js';
import {
  editedNotice,
  listChanges,
  newNotice,
  POSTS_PER_HOUR,
  withdrawnNotice,
} from '@congress/core/accounts/notices.js';
import { readTransaction, writeTransaction } from '../../../database/transactions.js';
import { AppError } from '../../errors.js';
import { authorizeEdit, authorizeWithdrawal } from '../../policies/noticePolicy.js';
import { countEvent } from '../counters.js';
import { readEpoch } from '../epoch.js';

const selectNotices = async (db, ...condition) =>
  (
    await db
      .selectFrom('notices')
      .select('notice')
      .where(...condition)
      .orderBy('position', 'desc')
      .execute()
  ).map((row) => JSON.parse(row.notice));

async function lastPosition(db) {
  const { last } = await db
    .selectFrom('notices')
    .select(({ fn }) => fn.max('position').as('last'))
    .executeTakeFirst();
  return last ?? 0;
}

async function find(trx, id) {
  const [notice] = /^[0-9a-f-]{36}$/.test(id) ? await selectNotices(trx, 'id', '=', id) : [];
  if (!notice) throw new AppError('not_found', 'There is no such notice.', { status: 404 });
  return notice;
}

/** Write transactions commit one after another, so no reader can pass a position that is still to be filled. */
async function save(trx, notice) {
  const fields = { position: (await lastPosition(trx)) + 1, notice: JSON.stringify(notice) };
  await trx
    .insertInto('notices')
    .values({ id: notice.id, authorUserId: notice.authorUserId, ...fields })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(fields))
    .execute();
  return notice;
}

async function post(trx, account, notice) {
  const limit = POSTS_PER_HOUR[account.role];
  const { count, retryAfter } = await countEvent(trx, `notice-posts:${account.id}`, { windowMs: 3_600_000 });
  if (count <= limit) return save(trx, notice);
  const message = `An account can publish or edit ${limit} notices an hour.`;
  throw new AppError('too_many_requests', message, { status: 429, retryAfter });
}

function revise(trx, account, notice, text) {
  authorizeEdit(account, notice);
  if (notice.status === 'withdrawn') throw new AppError('withdrawn', 'This notice was withdrawn.', { status: 409 });
  const edited = editedNotice(notice, account, text, Date.now());
  return edited === notice ? notice : post(trx, account, edited);
}

export const listNotices = (db, since) =>
  readTransaction(db, async (trx) => {
    const epoch = await readEpoch(trx);
    const last = await lastPosition(trx);
    const { position, reset } = readCursor(since, epoch, last);
    const changed = position < last ? await selectNotices(trx, 'position', '>', position) : [];
    return { ...listChanges(changed), cursor: writeCursor(epoch, last), reset };
  });

/** Gives `{notice, created}`. An id that is taken makes this an edit, which is what a retry needs. */
export const publishNotice = (db, account, { id = randomUUID(), ...text }) =>
  writeTransaction(db, async (trx) => {
    const [earlier] = await selectNotices(trx, 'id', '=', id);
    if (earlier) return { notice: await revise(trx, account, earlier, text), created: false };
    return { notice: await post(trx, account, newNotice(account, { id, ...text }, Date.now())), created: true };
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
  for (const notice of await selectNotices(trx, 'authorUserId', '=', accountId)) {
    if (notice.senderType === 'exhibitor') await withdraw(trx, notice);
  }
}
