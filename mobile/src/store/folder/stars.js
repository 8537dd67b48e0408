// All that the timeline needs of the folder, and all of it that runs at launch.
import { createSelector } from '@reduxjs/toolkit';
import { readSession, shownShelf } from '../account/stored.js';
import { folderRead, folderSwitched, placeOf, selectFolder } from './folderSlice.js';
import { readRecords } from './stored.js';

/** Gives the place of the folder to show. The first call finds out whose that is. */
export const findFolder = () => async (dispatch, getState) => {
  if (!selectFolder(getState()).shelf) {
    const shelf = shownShelf(await readSession());
    if (!selectFolder(getState()).shelf) dispatch(folderSwitched(shelf));
  }
  return placeOf(selectFolder(getState()));
};

export const restoreStars = () => async (dispatch, getState) => {
  const place = await dispatch(findFolder());
  const favorites = await readRecords(place, 'favorites');
  if (!selectFolder(getState()).ready) dispatch(folderRead({ place, favorites }));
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
