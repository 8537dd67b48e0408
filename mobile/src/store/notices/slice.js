import { createSlice } from '@reduxjs/toolkit';

// `read` holds, by id, the `updatedAt` that the user saw, so that an edited notice is unread again.
export const noticesSlice = createSlice({
  name: 'notices',
  initialState: { loaded: false, notices: [], cursor: null, read: {} },
  reducers: { noticesChanged: (state, { payload }) => ({ ...state, ...payload }) },
});

export const { noticesChanged } = noticesSlice.actions;
export const selectNoticeState = noticesSlice.selectSlice;
