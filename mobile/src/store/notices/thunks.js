import { mergeNotices } from '@congress/core/accounts/notices.js';
import { fetchNotices, sendNotice, sendWithdrawal } from '../../api/notices.js';
import { readValue, writeValue } from '../../platform/keyValue.js';
import { withToken } from '../account/session.js';
import { createTurns } from '../folder/inTurn.js';
import { perStore } from '../perStore.js';
import { noticesChanged, selectNoticeState, selectVisibleNotices } from './selectors.js';

const CACHE_KEY = 'notices/cache';
const READ_KEY = 'notices/read';

// The cache shares its storage with the folder, and must never crowd out a note. Past this size, older notices are
// left out of it, and so is the cursor, so that the next launch fetches them again.
const MAX_CACHE_CHARACTERS = 400_000;

const turnsOf = perStore(createTurns);

function cacheOf({ notices, cursor }) {
  let size = 0;
  const kept = notices.filter((notice) => (size += JSON.stringify(notice).length) <= MAX_CACHE_CHARACTERS);
  return { notices: kept, cursor: kept.length === notices.length ? cursor : null };
}

async function restore(dispatch) {
  const [cache, read] = await Promise.all([CACHE_KEY, READ_KEY].map((key) => readValue(key).catch(() => null)));
  dispatch(noticesChanged({ ...cache, read: read ?? {}, loaded: true }));
}

const take = (reply, whole) => async (dispatch, getState) => {
  const known = selectNoticeState(getState());
  const notices = mergeNotices(known.notices, reply, whole);
  dispatch(noticesChanged({ notices, cursor: reply.cursor ?? known.cursor }));
  await writeValue(CACHE_KEY, cacheOf(selectNoticeState(getState()))).catch(() => {});
};

/** Never rejects: says whether the server was reached, and keeps the cache if not. */
export const refreshNotices = () => (dispatch, getState) =>
  turnsOf(getState)(async () => {
    if (!selectNoticeState(getState()).loaded) await restore(dispatch);
    const { cursor } = selectNoticeState(getState());
    const reply = await fetchNotices(cursor ?? undefined).catch(() => null);
    if (reply && (reply.reset || reply.cursor !== cursor)) await dispatch(take(reply, reply.reset || !cursor));
    return Boolean(reply);
  });

export const markRead = (notice) => async (dispatch, getState) => {
  const known = { ...selectNoticeState(getState()).read, [notice.id]: notice.updatedAt };
  const read = Object.fromEntries(selectVisibleNotices(getState()).map(({ id }) => [id, known[id]]));
  dispatch(noticesChanged({ read }));
  await writeValue(READ_KEY, read).catch(() => {});
};

/** `draft` is `{id, title, body}`. A retry has the same id, and so makes no second notice. */
export const publishNotice = (draft, isNew) => async (dispatch, getState) => {
  const notice = await dispatch(withToken((token) => sendNotice(token, draft, isNew)));
  await turnsOf(getState)(() => dispatch(take({ notices: [notice], withdrawnIds: [] })));
  await dispatch(markRead(notice));
};

export const withdrawNotice = (id) => async (dispatch, getState) => {
  await dispatch(withToken((token) => sendWithdrawal(token, id)));
  await turnsOf(getState)(() => dispatch(take({ notices: [], withdrawnIds: [id] })));
};
