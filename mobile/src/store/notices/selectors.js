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
export const selectVisibleNotices = (state) => slice.selectSlice(state).notices;
export const selectIsUnread = (state, notice) => slice.selectSlice(state).read[notice.id] !== notice.updatedAt;
export const selectUnreadCount = (state) =>
  selectVisibleNotices(state).filter((notice) => selectIsUnread(state, notice)).length;
