import { createSelector } from '@reduxjs/toolkit';
import { selectProgram } from '../program/slice.js';
import { selectFolder } from './folderSlice.js';

/** For each session that is starred or holds starred talks, the number of those talks. */
const selectTalkCounts = createSelector(
  [selectProgram, (state) => selectFolder(state).favorites],
  (program, favorites) => {
    const counts = new Map();
    const add = (sessionId, talks) => counts.set(sessionId, (counts.get(sessionId) ?? 0) + talks);
    for (const { deleted, targetType, targetId } of Object.values(favorites)) {
      const record = !deleted && program[targetType](targetId);
      if (record && targetType === 'session') add(targetId, 0);
      else if (record && !record.withdrawn) add(record.sessionId, 1);
    }
    return counts;
  },
);

export const selectStarredTalkCount = (state, sessionId) => selectTalkCounts(state).get(sessionId) ?? 0;

export const selectHasStars = (state) => selectTalkCounts(state).size > 0;
