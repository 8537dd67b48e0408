import { createSlice } from '@reduxjs/toolkit';

export const offlineCopySlice = createSlice({
  name: 'offlineCopy',
  // status is 'saving', 'ready' or 'incomplete'.
  initialState: { status: 'saving', imagesStored: 0 },
  reducers: {
    statusChanged(state, { payload }) {
      state.status = payload;
    },
    imageStored(state) {
      state.imagesStored += 1;
    },
  },
});

export const { statusChanged, imageStored } = offlineCopySlice.actions;
export const selectOfflineStatus = (state) => offlineCopySlice.selectSlice(state).status;
export const selectImagesStored = (state) => offlineCopySlice.selectSlice(state).imagesStored;
