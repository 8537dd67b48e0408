import { createSelector } from '@reduxjs/toolkit';
import { selectCongressId } from '../program/slice.js';
import { selectNoticeState } from './slice.js';

// The program and the notices arrive apart, so for a while the cache may be of another congress.
export const selectVisibleNotices = createSelector(
  [(state) => selectNoticeState(state).notices, selectCongressId],
  (notices, congressId) => notices.filter((notice) => notice.congressId === congressId),
);

export const selectIsUnread = (state, notice) => selectNoticeState(state).read[notice.id] !== notice.updatedAt;

export const selectUnreadCount = (state) =>
  selectVisibleNotices(state).filter((notice) => selectIsUnread(state, notice)).length;
