import { KINDS } from '@congress/core/folder/records.js';
import { runSync } from '@congress/core/folder/syncDevice.js';
import { sendSync } from '../../api/account.js';
import { createTurns } from '../../utils/inTurn.js';
import { perStore } from '../../utils/perStore.js';
import { isSamePlace, placeOf, selectFolder } from '../folder/folderSlice.js';
import { loadWholeFolder, rereadRecords, updateFolder } from '../folder/folderThunks.js';
import { accountProblemText } from './problems.js';
import { changeSession, loadSession, withToken } from './session.js';
import { accountChanged, selectIsSyncing, selectSession, selectToken } from './slice.js';

const turnsOf = perStore(createTurns);

class Superseded extends Error {}

const queuedIn = (folder) =>
  KINDS.flatMap((kind) => Object.values(folder[kind]).flatMap(({ id, queued }) => (queued ? { kind, id } : [])));

async function exchange(dispatch, getState) {
  await dispatch(loadSession());
  if (!selectIsSyncing(getState())) return [];
  const token = selectToken(getState());
  const place = placeOf(selectFolder(getState()));
  const { congressId } = place;

  // After a sign-out or a change of congress, nothing more may be sent or stored.
  function read() {
    const folder = selectFolder(getState());
    if (selectToken(getState()) !== token || !isSamePlace(folder, place)) throw new Superseded();
    return folder;
  }
  const note = (change) => dispatch(changeSession((session) => read() && change(session)));

  await dispatch(loadWholeFolder());
  // A browser tab that slept may hold changes that another has since sent. Only what is on disk is sent.
  await dispatch(rereadRecords(queuedIn(read())));
  const rejected = await runSync({
    cursor: selectSession(getState()).cursors[congressId] ?? null,
    read,
    update: (change) => dispatch(updateFolder(congressId, () => change(read()))),
    saveCursor: (cursor) => note(({ cursors }) => ({ cursors: { ...cursors, [congressId]: cursor } })),
    async send(body) {
      const reply = await dispatch(withToken(() => sendSync(token, { ...body, congressId })));
      // Another tab may have signed out while the reply was on its way.
      await dispatch(loadSession());
      return reply;
    },
  });
  await note(() => ({ lastSyncAt: Date.now() }));
  return rejected;
}

/** Gives the records that the server refused. */
export const syncOrThrow = () => (dispatch, getState) =>
  turnsOf(getState)(() =>
    exchange(dispatch, getState).catch((error) => (error instanceof Superseded ? [] : Promise.reject(error))),
  );

/** Never rejects. Gives the key of a text that says what went wrong, or null. */
export const syncNow = () => async (dispatch, getState) => {
  const problem = await dispatch(syncOrThrow()).then(
    (rejected) => (rejected.length > 0 ? 'account.problems.rejected' : null),
    accountProblemText,
  );
  dispatch(accountChanged({ problem: selectIsSyncing(getState()) ? problem : null }));
  return problem;
};
