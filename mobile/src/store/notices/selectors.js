import { createSelector, createSlice } from '@reduxjs/toolkit';
import { selectCongressId } from '../program/slice.js';
import { rootReducer } from '../rootReducer.js';

// `read` holds, by id, the `updatedAt` that the user saw, so that an edited notice is unread again.
const slice = createSlice({
  name: 'notices',
  initialState: { loaded: false, notices: [], cursor: null, read: {} },
  reducers: { noticesChanged: (state, { payload }) => ({ ...state, ...payload }) },
}).injectInto(rootReducer);

export const { noticesChanged } = slice.actions;
export const selectNoticeState = slice.selectSlice;
// The program and the notices arrive apart, so for a while the cache may be of another congress.
export const selectVisibleNotices = createSelector(
  [(state) => slice.selectSlice(state).notices, selectCongressId],
  (notices, congressId) => notices.filter((notice) => notice.congressId === congressId),
);
export const selectIsUnread = (state, notice) => slice.selectSlice(state).read[notice.id] !== notice.updatedAt;
export const selectUnreadCount = (state) =>
  selectVisibleNotices(state).filter((notice) => selectIsUnread(state, notice)).length;
