import { KINDS } from '@congress/core/folder/records.js';
import { runSync } from '@congress/core/folder/syncDevice.js';
import { sendSync } from '../../api/account.js';
import { selectFolder } from '../folder/folderSlice.js';
import { eraseFolder, loadWholeFolder, rereadRecords, updateFolder } from '../folder/folderThunks.js';
import { createTurns } from '../../utils/inTurn.js';
import { perStore } from '../../utils/perStore.js';
import { accountProblemText } from './problems.js';
import { changeSession, loadSession, withToken } from './session.js';
import { accountChanged, selectSession, selectToken } from './slice.js';

const turnsOf = perStore(createTurns);

class Superseded extends Error {}

const queuedIn = (folder) =>
  KINDS.flatMap((kind) => Object.values(folder[kind]).flatMap(({ id, queued }) => (queued ? { kind, id } : [])));

async function exchange(dispatch, getState) {
  await dispatch(loadSession());
  if (!selectSession(getState()).syncing) return [];
  const token = selectToken(getState());
  await dispatch(loadWholeFolder());
  const { congressId } = selectFolder(getState());
  // A browser tab that slept may still hold the folder of an account that has since left. Only what is on disk is sent.
  await dispatch(rereadRecords(congressId, queuedIn(selectFolder(getState()))));

  // After a sign-out or a change of congress, nothing more may be sent or stored.
  function read() {
    const folder = selectFolder(getState());
    if (selectToken(getState()) !== token || folder.congressId !== congressId) throw new Superseded();
    return folder;
  }
  const advance = (cursor) => (session) =>
    read() && { cursors: { ...session.cursors, [congressId]: cursor }, lastSyncAt: Date.now() };

  return runSync({
    cursor: selectSession(getState()).cursors[congressId] ?? null,
    read,
    update: (change) => dispatch(updateFolder(congressId, () => change(read()))),
    saveCursor: (cursor) => dispatch(changeSession(advance(cursor))),
    async send(body) {
      const reply = await dispatch(withToken(() => sendSync(token, { ...body, congressId })));
      // Another tab may have signed out and erased the folder while the reply was on its way.
      await dispatch(loadSession());
      return reply;
    },
  });
}

/** Never rejects. Gives the key of a text that says what went wrong, or null. */
export const syncNow = () => (dispatch, getState) =>
  turnsOf(getState)(async () => {
    const problem = await exchange(dispatch, getState).then(
      (rejected) => (rejected.length > 0 ? 'account.problems.rejected' : null),
      (error) => (error instanceof Superseded ? null : accountProblemText(error)),
    );
    dispatch(accountChanged({ problem }));
    return problem;
  });

/** With `erase`, what another account left on this device goes first. */
export const startSyncing =
  ({ erase = false } = {}) =>
  async (dispatch) => {
    if (erase) await dispatch(eraseFolder());
    await dispatch(changeSession(({ account }) => account && { syncing: true, cursors: {}, owner: account.email }));
    dispatch(syncNow());
  };
