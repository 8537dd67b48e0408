import { createSlice } from '@reduxjs/toolkit';
import { rootReducer } from '../rootReducer.js';

// `read` holds, by id, the `updatedAt` that the user saw, so that an edited notice is unread again.
const slice = createSlice({
  name: 'notices',
  initialState: { loaded: false, notices: [], cursor: null, read: {} },
  reducers: { noticesChanged: (state, { payload }) => ({ ...state, ...payload }) },
}).injectInto(rootReducer);

export const { noticesChanged } = slice.actions;
export const selectNoticeState = slice.selectSlice;
