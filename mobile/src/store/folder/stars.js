// All that the timeline needs of the folder, and all of it that runs at launch.
import { createSelector } from '@reduxjs/toolkit';
import { selectCongressId } from '../program/slice.js';
import { folderRead, selectFolder } from './folderSlice.js';
import { readRecords } from './stored.js';

export const restoreStars = () => async (dispatch, getState) => {
  const congressId = selectCongressId(getState());
  const favorites = await readRecords(congressId, 'favorites');
  const folder = selectFolder(getState());
  if (!folder.ready && folder.congressId === congressId) dispatch(folderRead({ congressId, favorites }));
};

const selectByTarget = createSelector([(state) => selectFolder(state).favorites], (favorites) => {
  const byTarget = { session: new Map(), talk: new Map() };
  for (const favorite of Object.values(favorites)) {
    if (!favorite.deleted) byTarget[favorite.targetType].set(favorite.targetId, favorite);
  }
  return byTarget;
});

/** Undefined unless the session or talk is starred. */
export const selectFavorite = (state, targetType, targetId) => selectByTarget(state)[targetType].get(targetId);
