import { createSelector } from '@reduxjs/toolkit';
import { selectCongressId } from '../program/slice.js';
import { selectNoticeState } from './slice.js';

// The program and the notices arrive apart, so for a while the cache may be of another congress.
export const selectVisibleNotices = createSelector(
  [(state) => selectNoticeState(state).notices, selectCongressId],
  (notices, congressId) => notices.filter((notice) => notice.congressId === congressId),
);

const isUnread = (read, notice) => read[notice.id] !== notice.updatedAt;

export const selectIsUnread = (state, notice) => isUnread(selectNoticeState(state).read, notice);

export const selectUnread = createSelector(
  [selectVisibleNotices, (state) => selectNoticeState(state).read],
  (notices, read) => notices.filter((notice) => isUnread(read, notice)),
);

export const selectUnreadCount = (state) => selectUnread(state).length;

export const selectUnreadUrgent = createSelector([selectUnread], (unread) => unread.filter(({ urgent }) => urgent));
