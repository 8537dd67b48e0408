import { createSlice } from '@reduxjs/toolkit';
import { restoreUnlock } from './abstracts/restore.js';
import { restoreStars } from './folder/stars.js';
import { programOpened, selectSnapshot } from './program/slice.js';
import { readDeviceSnapshot } from './program/stored.js';
import { checkForUpdate } from './program/update.js';
import { rootReducer } from './rootReducer.js';
import { loadSettings } from './settings.js';

const slice = createSlice({
  name: 'launch',
  // 'reading' the device, 'downloading' a first program, 'failed' to get one, or 'done'.
  initialState: 'reading',
  reducers: { stageChanged: (_, { payload }) => payload },
}).injectInto(rootReducer);

const { stageChanged } = slice.actions;
export const selectLaunchStage = slice.selectSlice;

/** Only what the first timeline needs. Everything else starts after it is drawn: see background.js. */
export const launch = () => async (dispatch, getState) => {
  const [snapshot] = await Promise.all([readDeviceSnapshot(), dispatch(loadSettings())]);
  if (snapshot) {
    dispatch(programOpened(snapshot));
  } else {
    dispatch(stageChanged('downloading'));
    await dispatch(checkForUpdate());
    if (!selectSnapshot(getState())) return dispatch(stageChanged('failed'));
  }
  await Promise.allSettled([dispatch(restoreStars()), dispatch(restoreUnlock())]);
  return dispatch(stageChanged('done'));
};
