import { createSlice } from '@reduxjs/toolkit';
import { afterPaint } from '../platform/afterPaint.js';
import { readLaunchCopy } from '../platform/launchCopy.js';
import { loadSharedScript } from '../platform/scripts.js';
import { restoreUnlock } from './abstracts/restore.js';
import { restoreStars } from './folder/stars.js';
import { applyLaunchCopy } from './launchCopy.js';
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

const readSmallValues = (dispatch) =>
  Promise.allSettled([loadSettings(), restoreStars(), restoreUnlock()].map((read) => dispatch(read)));

/** Only what the first timeline needs. Everything else starts after it is drawn: see background.js. */
export const launch = () => async (dispatch, getState) => {
  const [snapshot, copy] = await Promise.all([readDeviceSnapshot(), readLaunchCopy()]);
  if (snapshot) {
    dispatch(programOpened(snapshot));
  } else {
    await dispatch(loadSettings());
    dispatch(stageChanged('downloading'));
    await downloadFirstProgram(dispatch).catch(() => {});
    if (!selectSnapshot(getState())) return dispatch(stageChanged('failed'));
  }
  if (snapshot && copy) {
    dispatch(applyLaunchCopy(copy));
    afterPaint(() => readSmallValues(dispatch));
  } else {
    await readSmallValues(dispatch);
  }
  return dispatch(stageChanged('done'));
};
