// Changes to what the user starred, kept until she has read them.
import { addChanges, isSameTarget, kindOfChange } from '@congress/core/folder/starredChanges.js';
import { openProgram } from '@congress/core/program/lookups.js';
import { createSelector } from '@reduxjs/toolkit';
import { readValue, writeValue } from '../../platform/keyValue.js';
import { createTurns } from '../../utils/inTurn.js';
import { perStore } from '../../utils/perStore.js';
import { folderSwitched, selectFolder } from '../folder/folderSlice.js';
import { selectFavorite } from '../folder/stars.js';
import { listen } from '../listen.js';
import { selectCongressId, selectProgram } from './slice.js';
import { starredChangesSet, starredChangesSlice } from './starredChangesSlice.js';

const KEY = 'starredChanges';

const turnsOf = perStore(createTurns);
const selectFavorites = (state) => Object.values(selectFolder(state).favorites);

/** Each has its `favorite`. One that is no longer starred is left out. */
export const selectStarredChanges = createSelector(
  [starredChangesSlice.selectSlice, selectCongressId, (state) => selectFolder(state).favorites],
  (known, congressId, favorites) =>
    (known && known.congressId === congressId ? known.unread : []).flatMap((change) => {
      const favorite = Object.values(favorites).find((one) => !one.deleted && isSameTarget(one, change));
      return favorite ? { ...change, favorite } : [];
    }),
);

/** Never rejects: without room for the list, it lasts until the app closes. */
const changeUnread = (change) => (dispatch, getState) =>
  turnsOf(getState)(async () => {
    const known = starredChangesSlice.selectSlice(getState()) ?? (await readValue(KEY).catch(() => null));
    const congressId = selectCongressId(getState());
    const before = known?.congressId === congressId ? known.unread : [];
    const next = { congressId, unread: change(before) };
    dispatch(starredChangesSet(next));
    if (JSON.stringify(next.unread) !== JSON.stringify(before)) await writeValue(KEY, next).catch(() => {});
  });

const tell = (changes) => changeUnread((unread) => addChanges(unread, changes));

/** For when the program has just replaced the snapshot `before`. */
export const tellStarredChanges = (before) => (dispatch, getState) => {
  const programs = [openProgram(before), selectProgram(getState())];
  const changes = selectFavorites(getState()).flatMap(({ targetType, targetId, deleted }) => {
    const kind = !deleted && kindOfChange(...programs, { targetType, targetId });
    return kind ? { targetType, targetId, kind } : [];
  });
  return dispatch(tell(changes));
};

export const tellCorrectedAbstracts = (talkIds) => (dispatch, getState) => {
  const starred = talkIds.filter((id) => selectFavorite(getState(), 'talk', id));
  return dispatch(tell(starred.map((targetId) => ({ targetType: 'talk', targetId, kind: 'edited' }))));
};

export const readStarredChange = (target) =>
  changeUnread((unread) => unread.filter((change) => !isSameTarget(change, target)));

export const readAllStarredChanges = () => changeUnread(() => []);

export const startStarredChanges = () => (dispatch) => {
  dispatch(changeUnread((unread) => unread));
  // They tell what was starred, so they leave the device with their folder.
  return dispatch(listen([folderSwitched], () => dispatch(readAllStarredChanges())));
};
