import { countQueued } from '@congress/core/folder/syncDevice.js';
import { watchValues } from '../../platform/keyValue.js';
import { cameToForeground, reconnected, wentToBackground } from '../connection.js';
import { recordsStored, selectFolder } from '../folder/folderSlice.js';
import { listen } from '../listen.js';
import { programOpened } from '../program/slice.js';
import { loadSession, refreshRole, SESSION_KEY } from './session.js';
import { selectSession } from './slice.js';
import { syncNow } from './sync.js';

const AFTER_CHANGE_MS = 3000;
const AFTER_FAILURE_MS = 60_000;

export const startAccount = () => (dispatch, getState) => {
  let timer;
  let stopped = false;
  const hasQueue = () => selectSession(getState()).syncing && countQueued(selectFolder(getState())) > 0;

  function syncIn(delay) {
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(sync, delay);
  }
  async function sync() {
    if ((await dispatch(syncNow())) && hasQueue()) syncIn(AFTER_FAILURE_MS);
  }
  async function catchUp() {
    await sync();
    if (!stopped) await dispatch(refreshRole()).catch(() => {});
  }

  const stops = [
    dispatch(listen([reconnected, cameToForeground, programOpened], catchUp)),
    dispatch(listen([recordsStored], () => hasQueue() && syncIn(AFTER_CHANGE_MS))),
    dispatch(listen([wentToBackground], () => hasQueue() && sync())),
    watchValues((key) => key === SESSION_KEY && dispatch(loadSession()).catch(() => {})),
  ];
  catchUp();
  return () => {
    stopped = true;
    clearTimeout(timer);
    stops.forEach((stop) => stop());
  };
};
