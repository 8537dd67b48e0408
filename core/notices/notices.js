import { lengthOf } from '../folder/records.js';

export const NOTICE_LIMITS = { title: 80, body: 2000 };

/** Publishing and editing both count, since both mark a notice unread for everyone. */
export const POSTS_PER_HOUR = { exhibitor: 20, staff: 200 };

/** 'empty', 'tooLong' or undefined, for the 'title' or the 'body' of a notice. */
export function checkNoticeField(field, text) {
  const length = lengthOf(text.trim());
  if (length === 0) return 'empty';
  return length > NOTICE_LIMITS[field] ? 'tooLong' : undefined;
}

// The server enforces these rights. The app reads them only to choose which buttons to show.

export const mayPost = (account) => account?.role === 'staff' || account?.role === 'exhibitor';

export function mayEdit(account, notice) {
  if (notice.senderType === 'organizer') return account?.role === 'staff';
  return account?.role === 'exhibitor' && notice.authorUserId === account.id;
}

export const mayWithdraw = (account, notice) => account?.role === 'staff' || mayEdit(account, notice);

/** Each congress has its own sequence of notices, so a cursor from another congress resets the device's cache. */
export const noticeEpoch = (epoch, congressId) => `${epoch}:${congressId}`;

const senderOf = (account) =>
  account.role === 'staff'
    ? { senderType: 'organizer', senderName: 'Organizer' }
    : { senderType: 'exhibitor', senderName: account.booth };

/** A device's notices, newest first, after a reply to GET /notices. `whole` says that the reply lists all there are. */
export function mergeNotices(cached, { notices, withdrawnIds }, whole = false) {
  const byId = new Map([...(whole ? [] : cached), ...notices].map((notice) => [notice.id, notice]));
  for (const id of withdrawnIds) byId.delete(id);
  return [...byId.values()].sort((a, b) => Date.parse(b.publishedAt) - Date.parse(a.publishedAt));
}

// A notice's `updatedAt` is what a device remembers as read, so every change must raise it.
const nextStamp = (notice, now) => new Date(Math.max(now, Date.parse(notice.updatedAt) + 1)).toISOString();

export function newNotice(account, { id, congressId, title, body }, now) {
  const time = new Date(now).toISOString();
  const sender = { ...senderOf(account), authorUserId: account.id };
  return { id, congressId, ...sender, title, body, status: 'published', publishedAt: time, updatedAt: time };
}

/** The notice itself if the text is the same, so that a retry makes nothing unread again. */
export function editedNotice(notice, account, { title, body }, now) {
  if (title === notice.title && body === notice.body) return notice;
  return { ...notice, ...senderOf(account), title, body, updatedAt: nextStamp(notice, now) };
}

/** Whether an edit was made on an older version, `basedOn`, and would undo what has been written since. */
export const undoesAnotherEdit = (notice, { basedOn }) =>
  basedOn !== undefined && (basedOn ?? notice.publishedAt) !== notice.updatedAt;

/** The text is erased, not hidden, so nothing can send it again. */
export const withdrawnNotice = (notice, now) => ({
  ...notice,
  title: '',
  body: '',
  status: 'withdrawn',
  updatedAt: nextStamp(notice, now),
});

/** The `notices` and `withdrawnIds` of a reply, from the notices that changed. */
export const listChanges = (changed) => ({
  notices: mergeNotices([], { notices: changed.filter(({ status }) => status === 'published'), withdrawnIds: [] }),
  withdrawnIds: changed.filter(({ status }) => status === 'withdrawn').map(({ id }) => id),
});
