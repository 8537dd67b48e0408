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

export const mayMarkUrgent = (account) => account?.role === 'staff';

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

export const isCorrected = (notice) => notice.updatedAt !== notice.publishedAt;

const latestFirst = (field) => (a, b) => Date.parse(b[field]) - Date.parse(a[field]);

/** A device's notices, last written first, after a reply to GET /notices. `whole` says that it lists all there are. */
export function mergeNotices(cached, { notices = [], withdrawnIds = [] }, whole = false) {
  const byId = new Map([...(whole ? [] : cached), ...notices].map((notice) => [notice.id, notice]));
  for (const id of withdrawnIds) byId.delete(id);
  return [...byId.values()].sort(latestFirst('updatedAt'));
}

// A notice's `updatedAt` is what a device remembers as read, so every change must raise it.
const nextStamp = (notice, now) => new Date(Math.max(now, Date.parse(notice.updatedAt) + 1)).toISOString();

export function newNotice(account, { id, congressId, title, body, urgent = false }, now) {
  const time = new Date(now).toISOString();
  const sender = { ...senderOf(account), authorUserId: account.id };
  return { id, congressId, ...sender, title, body, urgent, status: 'published', publishedAt: time, updatedAt: time };
}

/** The notice itself if nothing differs, so that a retry makes nothing unread again. */
export function editedNotice(notice, account, { title, body, urgent = Boolean(notice.urgent) }, now) {
  if (title === notice.title && body === notice.body && urgent === Boolean(notice.urgent)) return notice;
  return { ...notice, ...senderOf(account), title, body, urgent, updatedAt: nextStamp(notice, now) };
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
  notices: changed.filter(({ status }) => status === 'published').sort(latestFirst('publishedAt')),
  withdrawnIds: changed.filter(({ status }) => status === 'withdrawn').map(({ id }) => id),
});
