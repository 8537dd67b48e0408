import { countQueued } from '@congress/core/folder/syncDevice.js';
import { watchValues } from '../../platform/keyValue.js';
import { watchPageRestore } from '../../platform/pageClose.js';
import { cameToForeground, reconnected, wentToBackground } from '../connection.js';
import { recordsStored, selectFolder } from '../folder/folderSlice.js';
import { listen } from '../listen.js';
import { programOpened } from '../program/slice.js';
import { refreshOffer } from './joining.js';
import { finishLeaving, revokeRetiredTokens } from './leaving.js';
import { loadSession, refreshRole } from './session.js';
import { selectIsSyncing } from './slice.js';
import { SESSION_KEY } from './stored.js';
import { syncNow } from './sync.js';

const AFTER_CHANGE_MS = 3000;
const AFTER_FAILURE_MS = 60_000;

export const startAccount = () => (dispatch, getState) => {
  let timer;
  let stopped = false;
  const hasQueue = () => selectIsSyncing(getState()) && countQueued(selectFolder(getState())) > 0;

  function syncIn(delay) {
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(sync, delay);
  }
  async function sync() {
    if ((await dispatch(syncNow())) && hasQueue()) syncIn(AFTER_FAILURE_MS);
  }
  // What fails here is tried again the next time.
  const attempt = (thunk) => dispatch(thunk).catch(() => {});
  async function catchUp() {
    attempt(revokeRetiredTokens());
    await attempt(finishLeaving());
    await attempt(refreshOffer());
    await sync();
    if (!stopped) await attempt(refreshRole());
  }
  async function followOtherTabs() {
    await attempt(loadSession());
    await attempt(refreshOffer());
  }

  const stops = [
    dispatch(listen([reconnected, cameToForeground, programOpened], catchUp)),
    dispatch(listen([recordsStored], () => hasQueue() && syncIn(AFTER_CHANGE_MS))),
    dispatch(listen([wentToBackground], () => hasQueue() && sync())),
    watchValues((key) => key === SESSION_KEY && followOtherTabs()),
    watchPageRestore(followOtherTabs),
  ];
  catchUp();
  return () => {
    stopped = true;
    clearTimeout(timer);
    stops.forEach((stop) => stop());
  };
};
