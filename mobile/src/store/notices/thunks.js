import { mergeNotices } from '@congress/core/notices/notices.js';
import { fetchNotices, sendNotice, sendWithdrawal } from '../../api/notices.js';
import { readValue, writeValue } from '../../platform/keyValue.js';
import { withToken } from '../account/session.js';
import { createTurns } from '../../utils/inTurn.js';
import { perStore } from '../../utils/perStore.js';
import { noticesChanged, selectNoticeState } from './slice.js';

const CACHE_KEY = 'notices/cache';
const READ_KEY = 'notices/read';

// The cache shares its storage with the folder, and must never crowd out a note. Past this size, older notices are
// left out of it, and so is the cursor, so that the next launch fetches them again.
const MAX_CACHE_CHARACTERS = 400_000;

const turnsOf = perStore(createTurns);
const inMarkingTurn = createTurns();

function cacheOf({ notices, cursor }) {
  let size = 0;
  const kept = notices.filter((notice) => (size += JSON.stringify(notice).length) <= MAX_CACHE_CHARACTERS);
  return { notices: kept, cursor: kept.length === notices.length ? cursor : null };
}

async function restore(dispatch) {
  const [cache, read] = await Promise.all([CACHE_KEY, READ_KEY].map((key) => readValue(key).catch(() => null)));
  dispatch(
    noticesChanged({ ...cache, notices: mergeNotices(cache?.notices ?? [], {}), read: read ?? {}, loaded: true }),
  );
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

/** Adds to the marks on disk: another browser tab may have made some, and the cache may lack older notices. */
export const markRead =
  (...notices) =>
  (dispatch, getState) => {
    const mark = Object.fromEntries(notices.map(({ id, updatedAt }) => [id, updatedAt]));
    dispatch(noticesChanged({ read: { ...selectNoticeState(getState()).read, ...mark } }));
    return inMarkingTurn(async () => writeValue(READ_KEY, { ...(await readValue(READ_KEY)), ...mark })).catch(() => {});
  };

/** `draft` is `{id, title, body, urgent, basedOn}`. A retry has the same id, and so makes no second notice. */
export const publishNotice = (draft, isNew) => async (dispatch, getState) => {
  const notice = await dispatch(withToken((token) => sendNotice(token, draft, isNew))).catch(async (error) => {
    // The form shows the other edit.
    if (error.code === 'edited_meanwhile') await dispatch(refreshNotices());
    throw error;
  });
  await turnsOf(getState)(() => dispatch(take({ notices: [notice], withdrawnIds: [] })));
  await dispatch(markRead(notice));
};

export const withdrawNotice = (id) => async (dispatch, getState) => {
  await dispatch(withToken((token) => sendWithdrawal(token, id)));
  await turnsOf(getState)(() => dispatch(take({ notices: [], withdrawnIds: [id] })));
};
