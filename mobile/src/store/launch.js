import { createSlice } from '@reduxjs/toolkit';
import { VISITED_KEY } from '../constants/storage.js';
import { programFromPage } from '../platform/firstVisit.js';
import { writeValue } from '../platform/keyValue.js';
import { loadSharedScript } from '../platform/scripts.js';
import { restoreUnlock } from './abstracts/restore.js';
import { restoreStars } from './folder/stars.js';
import { programOpened, selectSnapshot } from './program/slice.js';
import { readDeviceSnapshot, storeSnapshotText } from './program/stored.js';
import { loadSettings } from './settings.js';

export const launchSlice = createSlice({
  name: 'launch',
  // 'reading' the device, 'downloading' a first program, 'failed' to get one, or 'done'.
  initialState: 'reading',
  reducers: { stageChanged: (_, { payload }) => payload },
});

const { stageChanged } = launchSlice.actions;
export const selectLaunchStage = launchSlice.selectSlice;

/** The page has checked it by its hash, so it needs neither the network's code nor the schema. */
async function openProgramFromPage(dispatch) {
  const text = await programFromPage();
  if (!text) return false;
  await storeSnapshotText(text);
  dispatch(programOpened(JSON.parse(text)));
  return true;
}

/** For when the page brought none, or there was no room for it. */
async function downloadFirstProgram(dispatch) {
  await loadSharedScript();
  const { checkForUpdate } = await import('./program/update.js');
  await dispatch(checkForUpdate());
}

/** Only what the first timeline needs. Everything else starts after it is drawn: see launch/Launched.js. */
export const launch = () => async (dispatch, getState) => {
  const [snapshot] = await Promise.all([readDeviceSnapshot(), dispatch(loadSettings())]);
  if (snapshot) {
    dispatch(programOpened(snapshot));
  } else {
    dispatch(stageChanged('downloading'));
    const isOpen = await openProgramFromPage(dispatch).catch(() => false);
    if (!isOpen) await downloadFirstProgram(dispatch).catch(() => {});
    if (!selectSnapshot(getState())) return dispatch(stageChanged('failed'));
    writeValue(VISITED_KEY, true).catch(() => {});
  }
  // The timeline is of use without either, and the background work reads both again.
  await Promise.allSettled([dispatch(restoreStars()), dispatch(restoreUnlock())]);
  return dispatch(stageChanged('done'));
};
