import { createSlice } from '@reduxjs/toolkit';
import { loadSharedScript } from '../platform/scripts.js';
import { restoreUnlock } from './abstracts/restore.js';
import { restoreStars } from './folder/stars.js';
import { programOpened, selectSnapshot } from './program/slice.js';
import { readDeviceSnapshot } from './program/stored.js';
import { loadSettings } from './settings.js';

export const launchSlice = createSlice({
  name: 'launch',
  // 'reading' the device, 'downloading' a first program, 'failed' to get one, or 'done'.
  initialState: 'reading',
  reducers: { stageChanged: (_, { payload }) => payload },
});

const { stageChanged } = launchSlice.actions;
export const selectLaunchStage = launchSlice.selectSlice;

/** Only a browser's first visit needs the network's code before its first screen. */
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
    await downloadFirstProgram(dispatch).catch(() => {});
    if (!selectSnapshot(getState())) return dispatch(stageChanged('failed'));
  }
  // The timeline is of use without either, and the background work reads both again.
  await Promise.allSettled([dispatch(restoreStars()), dispatch(restoreUnlock())]);
  return dispatch(stageChanged('done'));
};
