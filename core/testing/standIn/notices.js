import { v4 as randomId } from 'uuid';
import { readCursor, writeCursor } from '../../sync/cursor.js';
import {
  editedNotice,
  listChanges,
  mayEdit,
  mayMarkUrgent,
  mayWithdraw,
  newNotice,
  noticeEpoch,
  POSTS_PER_HOUR,
  undoesAnotherEdit,
  withdrawnNotice,
} from '../../notices/notices.js';
import { newNoticeSchema, noticeEditSchema } from '../../notices/schema.js';
import { ok, refuse } from './replies.js';
import { taking } from './signIn.js';

export function createNotices({ signedIn, epoch, congressId }) {
  // Every version of every notice, in order.
  const log = [];
  const posts = new Map();
  const latest = (versions) => new Map(versions.map((notice) => [notice.id, notice]));
  const find = (id) => latest(log).get(id);

  function post(account, notice, status = 200) {
    if (notice.urgent && !mayMarkUrgent(account)) return refuse(403, 'forbidden');
    posts.set(account.id, (posts.get(account.id) ?? 0) + 1);
    if (posts.get(account.id) > POSTS_PER_HOUR[account.role])
      return refuse(429, 'too_many_requests', { 'retry-after': '3600' });
    log.push(notice);
    return { ...ok(notice), status };
  }

  function edit(account, notice, text) {
    if (notice?.congressId !== congressId()) return refuse(404, 'not_found');
    if (!mayEdit(account, notice)) return refuse(403, 'forbidden');
    if (notice.status === 'withdrawn') return refuse(409, 'withdrawn');
    const edited = editedNotice(notice, account, text, Date.now());
    if (edited === notice) return ok(notice);
    return undoesAnotherEdit(notice, text) ? refuse(409, 'edited_meanwhile') : post(account, edited);
  }

  const publish = ({ account, input: { id = randomId(), ...text } }) =>
    find(id)
      ? edit(account, find(id), text)
      : post(account, newNotice(account, { id, congressId: congressId(), ...text }, Date.now()), 201);

  function withdraw(notice) {
    if (notice.status !== 'withdrawn') log.push(withdrawnNotice(notice, Date.now()));
    return ok(find(notice.id));
  }

  const senders = (handler) => signedIn(handler, ['staff', 'exhibitor']);

  return {
    withdrawBoothNotices: ({ id }) =>
      [...latest(log).values()]
        .filter((notice) => notice.authorUserId === id && notice.senderType === 'exhibitor')
        .forEach(withdraw),
    routes: {
      'GET /notices': async ({ query }) => {
        const sequence = noticeEpoch(epoch, congressId());
        const { position, reset } = await readCursor(query.since, () => sequence, log.length);
        const changed = [...latest(log.slice(position)).values()]
          .filter((notice) => notice.congressId === congressId())
          .reverse();
        return ok({ ...listChanges(changed), cursor: writeCursor(sequence, log.length), reset });
      },
      'POST /notices': senders(taking(newNoticeSchema, publish)),
      'PUT /notices/:id': senders(
        taking(noticeEditSchema, ({ account, params, input }) => edit(account, find(params.id), input)),
      ),
      'POST /notices/:id/withdraw': senders(({ account, params }) => {
        const notice = find(params.id);
        if (!notice) return refuse(404, 'not_found');
        return mayWithdraw(account, notice) ? withdraw(notice) : refuse(403, 'forbidden');
      }),
    },
  };
}
