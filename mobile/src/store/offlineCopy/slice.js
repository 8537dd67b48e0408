import { createSlice } from '@reduxjs/toolkit';
import { bundledEdition } from '../../platform/bundledProgram.js';
import { selectSetting } from '../settings.js';

export const offlineCopySlice = createSlice({
  name: 'offlineCopy',
  // status is 'saving', 'ready' or 'incomplete'. Without HTTPS, no copy `isPossible`.
  initialState: { status: 'saving', isPossible: true, imagesStored: 0 },
  reducers: {
    statusChanged(state, { payload }) {
      state.status = payload;
    },
    foundImpossible(state) {
      state.isPossible = false;
    },
    imageStored(state) {
      state.imagesStored += 1;
    },
  },
});

export const { statusChanged, foundImpossible, imageStored } = offlineCopySlice.actions;
export const selectOfflineStatus = (state) => offlineCopySlice.selectSlice(state).status;
export const selectImagesStored = (state) => offlineCopySlice.selectSlice(state).imagesStored;

/** 'saving' or 'incomplete' until a device's first copy is whole, and otherwise null. */
export function selectFirstCopyStatus(state) {
  const { status, isPossible } = offlineCopySlice.selectSlice(state);
  return bundledEdition || !isPossible || status === 'ready' || selectSetting(state, 'readyAnnounced') ? null : status;
}
